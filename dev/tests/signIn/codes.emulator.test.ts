import { computeSha256, HOUR_MS, MINUTE_MS } from '@alun/core';
import { removeSignInRecords } from '@alun/functions/src/signIn/expiringRecords';
import { error as logError } from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';
import { createSignInServer, getOutcome, getTokenUserId } from './signInServer';
import { createIncorrectCode } from './testInputs';

vi.mock('firebase-functions/logger', () => ({ error: vi.fn() }));

const EMAIL = { channel: 'email', address: 'surfer@alun.test' };
const PHONE = { channel: 'phone', address: '+6280012345678' };

const runConcurrently = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, () => getOutcome(sendRequest())));
const countOutcomes = (outcomes, expected) =>
  outcomes.filter((outcome) => outcome === expected).length;

async function readRootDocuments({ firestore }) {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map((snapshot) => ({ path: snapshot.ref.path, ...snapshot.data() })),
  );
}

describe.concurrent.each([EMAIL, PHONE])('codes by $channel', (recipient) => {
  it('creates an account once and accepts each code once', async () => {
    const server = createSignInServer();
    const code = await server.requestCode(recipient);
    const userId = getTokenUserId(await server.verifyCode(recipient, code));

    expect(server.messages[0].recipient).toBe(recipient.address);
    expect(await server.context.auth.getUser(userId)).toMatchObject(
      recipient === EMAIL
        ? { email: EMAIL.address, emailVerified: true }
        : { phoneNumber: PHONE.address },
    );
    expect(await getOutcome(server.verifyCode(recipient, code))).toBe('codeExpired');
    expect(getTokenUserId(await server.signInWithCode(recipient))).toBe(userId);
  });

  it('writes the message in the requested language', async () => {
    const server = createSignInServer();
    await server.requestCode(recipient, { language: 'en' });
    await server.requestCode(recipient, { language: 'id' });
    expect(server.messages[0].text).toContain('10 minutes');
    expect(server.messages[1].text).toContain('10 menit');
  });

  it('stores only expiring documents without the address, the client or the code', async () => {
    const server = createSignInServer();
    const clientAddress = '192.0.2.7';
    const code = await server.requestCode(recipient, { clientAddress });
    await server.callOperation('startPasskeySignIn', {}, { clientAddress });
    const documents = await readRootDocuments(server.context);

    expect(documents).toHaveLength(6);
    for (const { schemaVersion, expiresAt } of documents) {
      expect(schemaVersion).toBe(1);
      expect(expiresAt.toMillis() - server.context.clock.now).toBeLessThanOrEqual(24 * HOUR_MS);
    }
    const plaintexts = [recipient.address, clientAddress, `"${code}"`];
    for (const text of [
      ...plaintexts,
      ...[recipient.address, clientAddress, code].map(computeSha256),
    ])
      expect(JSON.stringify(documents)).not.toContain(text);
  });

  it('neither switches nor creates an account for a signed-in caller', async () => {
    const server = createSignInServer();
    const caller = await server.createCaller({ email: 'other@alun.test' });
    expect(await getOutcome(server.signInWithCode(recipient, { caller }))).toBe('userMismatch');
    expect((await server.context.auth.listUsers()).users).toHaveLength(1);

    const userId = getTokenUserId(await server.signInWithCode(recipient));
    expect(await getOutcome(server.signInWithCode(recipient, { caller }))).toBe('userMismatch');
    expect(
      getTokenUserId(await server.signInWithCode(recipient, { caller: { ...caller, userId } })),
    ).toBe(userId);
  });
});

describe.concurrent('code limits', () => {
  it.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'codeExpired'],
  ])('after %i ms the outcome is %s', async (ageMs, expected) => {
    const server = createSignInServer();
    const code = await server.requestCode(EMAIL);
    server.context.clock.now += ageMs;
    expect(await getOutcome(server.verifyCode(EMAIL, code))).toBe(expected);
  });

  it.each([
    [4, 'accepted'],
    [5, 'codeExpired'],
  ])('after %i incorrect attempts the correct code is %s', async (attemptCount, expected) => {
    const server = createSignInServer();
    const code = await server.requestCode(EMAIL);
    for (let index = 0; index < attemptCount; index += 1)
      await getOutcome(server.verifyCode(EMAIL, createIncorrectCode(code)));
    expect(await getOutcome(server.verifyCode(EMAIL, code))).toBe(expected);
  });

  it('compares only 5 of 7 concurrent attempts', async () => {
    const server = createSignInServer();
    const code = await server.requestCode(EMAIL);
    const outcomes = await runConcurrently(7, () =>
      server.verifyCode(EMAIL, createIncorrectCode(code)),
    );
    expect(countOutcomes(outcomes, 'codeIncorrect')).toBe(4);
    expect(countOutcomes(outcomes, 'codeAttemptsExceeded')).toBe(1);
    expect(await getOutcome(server.verifyCode(EMAIL, code))).toBe('codeExpired');
  });

  it('accepts one of 3 concurrent uses of the correct code', async () => {
    const server = createSignInServer();
    const code = await server.requestCode(EMAIL);
    expect(
      countOutcomes(await runConcurrently(3, () => server.verifyCode(EMAIL, code)), 'accepted'),
    ).toBe(1);
  });

  it('sends an address 5 codes an hour and 10 a day, from any client and in any letter case', async () => {
    const server = createSignInServer();
    const messageCounts = [];
    for (const elapsedHours of [0, 1, 1, 22]) {
      server.context.clock.now += elapsedHours * HOUR_MS;
      for (let index = 0; index < 5; index += 1) await getOutcome(server.requestCode(EMAIL));
      expect(await getOutcome(server.requestCode({ ...EMAIL, address: 'Surfer@Alun.test' }))).toBe(
        'rateLimited',
      );
      messageCounts.push(server.messages.length);
    }
    expect(messageCounts).toEqual([5, 10, 10, 15]);
  });

  it.each([
    ['192.0.2.1', '192.0.2.1', '192.0.2.2'],
    ['2001:db8:1:2::1', '2001:db8:1:2:a:b:c:d', '2001:db8:1:3::1'],
  ])(
    'sends 60 codes an hour for the network of %s',
    async (firstAddress, sameNetworkAddress, otherAddress) => {
      const server = createSignInServer();
      await server.requestCode(PHONE, { clientAddress: firstAddress });
      for (const reference of await server.context.firestore
        .collection('rateLimits')
        .listDocuments())
        await reference.update({ count: 59 });
      const outcomes = [];
      for (const clientAddress of [firstAddress, sameNetworkAddress, otherAddress])
        outcomes.push(await getOutcome(server.requestCode(EMAIL, { clientAddress })));
      expect(outcomes).toEqual(['accepted', 'rateLimited', 'accepted']);
    },
  );
});

describe.concurrent('code privacy and delivery', () => {
  it('reads no account before a correct code, so no response can depend on one', async () => {
    const server = createSignInServer({ auth: null });
    const code = await server.requestCode(EMAIL);
    expect(await getOutcome(server.verifyCode(EMAIL, createIncorrectCode(code)))).toBe(
      'codeIncorrect',
    );
  });

  it('disables phone sign-in when smsSender is null', async () => {
    const server = createSignInServer({ smsSender: null });
    expect(await server.callOperation('getSignInOptions')).toEqual({
      isPhoneEnabled: false,
      isPasskeyEnabled: true,
    });
    expect(await getOutcome(server.requestCode(PHONE))).toBe('signInMethodUnavailable');
    expect(await readRootDocuments(server.context)).toEqual([]);
  });

  it('reports a failed delivery without logging the address', async () => {
    const error = Object.assign(new Error(`550 <${EMAIL.address}> unknown`), {
      code: 'EENVELOPE',
      responseCode: 550,
      rejected: [EMAIL.address],
    });
    const server = createSignInServer({ mailSender: { sendMail: () => Promise.reject(error) } });
    expect(await getOutcome(server.requestCode(EMAIL))).toBe('codeDeliveryFailed');
    expect(logError.mock.calls).toEqual([
      ['message delivery failed', { code: 'EENVELOPE', responseCode: 550 }],
    ]);
  });

  it('removes the codes and counters of a deleted user', async () => {
    const server = createSignInServer();
    for (const recipient of [EMAIL, PHONE])
      await server.requestCode(recipient, { clientAddress: '192.0.2.7' });
    await removeSignInRecords(server.context, { email: EMAIL.address, phoneNumber: PHONE.address });
    const clientCounter = { path: expect.stringMatching(/^rateLimits\//), count: 2 };
    expect(await readRootDocuments(server.context)).toMatchObject([clientCounter]);
  });
});
