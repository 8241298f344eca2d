import { ApiError, DAY_MS, eraseSessionDataContract, HOUR_MS } from '@alun/core';
import { describe, expect, it } from 'vitest';
import { addFavourite } from '@/storage/favourites';
import { updateReview } from '@/storage/sessions/editSession';
import { requestErasure } from '@/storage/sessions/erasure';
import { createSyncFixture } from '../support/syncFixture';

const NETWORK_ERROR = new ApiError('unavailable', 'unreachable', 'dropped');

async function createSkewedPhone(skewMs, plan = 'pro') {
  const fixture = await createSyncFixture({ plan });
  const phoneClock = { skewMs, getTime: () => fixture.clock.now + phoneClock.skewMs };
  return { ...fixture, phoneClock, phone: await fixture.createPhone({ clock: phoneClock }) };
}

describe('an erasure from a phone with a wrong clock', () => {
  it('keeps its first clamped cutoff on each later page or repeat', async () => {
    const { api, clock, uploadSession, readServerSessions } = await createSyncFixture();
    const erasure = { kind: 'reviews', cutoff: clock.now + DAY_MS };
    await api.callOperation(eraseSessionDataContract, erasure);
    await uploadSession('a', { note: 'Kept', updatedAt: (clock.now += HOUR_MS) });
    clock.now += HOUR_MS;
    await api.callOperation(eraseSessionDataContract, erasure);
    expect(await readServerSessions()).toMatchObject([{ note: 'Kept' }]);
  });

  it('spares a later session when its first request fails', async () => {
    const { phone, clock, transport, readServerDetails } = await createSkewedPhone(DAY_MS);
    phone.transport = (callable, envelope) =>
      envelope.operation === 'eraseSessionData'
        ? Promise.reject(NETWORK_ERROR)
        : transport(callable, envelope);
    await requestErasure(phone.storage, 'tracks');
    await phone.recordSession({ id: 'later', startedAt: DAY_MS });
    await phone.syncAccount();
    clock.now += HOUR_MS;
    phone.transport = transport;
    await phone.syncAccount();
    expect((await readServerDetails('later')).track).not.toBe('');
  });

  it('loses no edit after the clock is corrected', async () => {
    const { phone, phoneClock, clock, readServerSessions } = await createSkewedPhone(DAY_MS);
    await phone.recordSession({ id: 'a', startedAt: DAY_MS });
    await requestErasure(phone.storage, 'tracks');
    await phone.syncAccount();
    phoneClock.skewMs = 0;
    for (const note of ['First', 'Second']) {
      clock.now += HOUR_MS;
      await updateReview(phone.storage, 'a', { note });
      await phone.syncAccount();
    }
    expect(await readServerSessions()).toMatchObject([{ note: 'Second' }]);
  });

  it('covers the sessions that the free plan does not download', async () => {
    const { phone, clock, uploadSession, readServerDetails } = await createSkewedPhone(
      -DAY_MS,
      'free',
    );
    for (let index = 10; index >= 0; index -= 1) {
      clock.now += 1000;
      await uploadSession(`s${index}`, { startedAt: index * DAY_MS });
    }
    clock.now += 1000;
    await phone.syncAccount();
    await requestErasure(phone.storage, 'tracks');
    await phone.syncAccount();
    expect((await readServerDetails('s0')).track).toBe('');
  });
});

it('downloads no unchanged session when a download precedes the renewal check', async () => {
  const { phone, clock, transport, uploadSession, userReference } = await createSkewedPhone(0);
  await uploadSession('a');
  await phone.syncAccount();
  const downloadedSessions = [];
  phone.transport = async (...request) => {
    const response = await transport(...request);
    downloadedSessions.push(...(response.sessions ?? []));
    return response;
  };
  clock.now += 31 * DAY_MS;
  await phone.account.syncTask.runNow();
  await userReference.update({ planExpiresAt: clock.now + DAY_MS });
  await phone.syncAccount();
  expect(downloadedSessions).toHaveLength(0);
  expect(phone.storage.sync.getState().hasFullHistory).toBe(true);
});

it('reports a refused favourite whose first response was lost', async () => {
  const { createPhone, transport } = await createSyncFixture();
  const [phone, otherPhone] = [await createPhone(), await createPhone()];
  for (const spotId of ['a', 'b', 'c']) await addFavourite(otherPhone.storage, spotId);
  await otherPhone.syncAccount();
  phone.transport = async (...request) => {
    phone.transport = transport;
    await transport(...request);
    throw NETWORK_ERROR;
  };
  await addFavourite(phone.storage, 'd');
  await phone.account.syncTask.runNow();
  await phone.syncAccount();
  expect(phone.storage.favourites.getState().rejectedSpotIds).toEqual(['d']);
});
