import { encodeWatchSessionFile } from '@alun/core';
import { describe, expect, it } from 'vitest';
import { moveGuestData } from '@/storage/moveGuestData';
import { deleteSession, updateReview } from '@/storage/sessions/editSession';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { createWatchFixture } from './watchFixture';

/** Transfers the guest's session "a" again, and expects an acknowledgement and no new session. */
async function expectRepeatIgnored(fixture) {
  fixture.setConnection('paired');
  const recording = createSyntheticRecording({ id: 'a', startedAt: Date.UTC(2026, 6, 1) });
  await fixture.link.transferFile('a.2.json', encodeWatchSessionFile(null, recording));
  expect(await fixture.watchSync.scanFiles()).toEqual({ newSessions: [], failedFiles: [] });
  expect(fixture.link.state.getState().pendingAcknowledgedIds).toEqual(['a']);
}

describe('watch transfer', () => {
  it('stores, acknowledges and deletes a file', async () => {
    const fixture = await createWatchFixture();
    await fixture.queueSession('a');
    expect((await fixture.transferSessions()).newSessions).toEqual([
      { userId: null, waveCount: 2 },
    ]);
    expect(await fixture.phone.readSessions()).toMatchObject([
      { id: 'a', source: 'watch', spotId: 'uluwatu' },
    ]);
    expect(fixture.getSyncStates()).toEqual({ a: 'onPhone' });
    expect(await fixture.link.listFileNames()).toEqual([]);
  });

  it('stores a session under its userId while another account is active', async () => {
    const fixture = await createWatchFixture();
    await fixture.phone.manager.activateAccount('other');
    await fixture.queueSession('a', { userId: 'owner' });
    await fixture.transferSessions();
    expect(await fixture.phone.listSessionIds()).toEqual([]);
    await fixture.restartDevices();
    await fixture.phone.manager.activateAccount('owner');
    expect(await fixture.phone.listSessionIds()).toEqual(['a']);
  });

  it('keeps 15 sessions while disconnected, and the newest 10 once acknowledged', async () => {
    const fixture = await createWatchFixture();
    fixture.setConnection('paired');
    const ids = Array.from({ length: 15 }, (_, index) => `day-${index + 1}`);
    for (const [index, id] of ids.entries())
      await fixture.queueSession(id, { dayOfMonth: index + 1 });
    await fixture.restartDevices();
    await fixture.transferSessions();
    expect(Object.values(fixture.getSyncStates())).toEqual(Array(15).fill('watchOnly'));

    fixture.setConnection('reachable');
    expect((await fixture.transferSessions()).newSessions).toHaveLength(15);
    expect(fixture.getSyncStates()).toEqual(
      Object.fromEntries(ids.slice(5).map((id) => [id, 'onPhone'])),
    );
  });
});

describe('a repeated transfer', () => {
  async function createFixtureWithSession() {
    const fixture = await createWatchFixture();
    await fixture.queueSession('a');
    await fixture.transferSessions();
    return fixture;
  }

  it('keeps an edit', async () => {
    const fixture = await createFixtureWithSession();
    await updateReview(fixture.phone.storage, 'a', { rating: 4 });
    await expectRepeatIgnored(fixture);
    expect(await fixture.phone.readSessions()).toMatchObject([{ id: 'a', rating: 4 }]);
  });

  it('does not restore a deleted session that the transfer log lacks', async () => {
    const fixture = await createWatchFixture();
    await deleteSession(fixture.phone.storage, 'a');
    await expectRepeatIgnored(fixture);
    expect(await fixture.phone.listSessionIds()).toEqual([]);
  });

  it('does not restore a guest session that moved to an account', async () => {
    const fixture = await createFixtureWithSession();
    await moveGuestData(
      fixture.phone.storage,
      await fixture.phone.manager.getAccountStorage('owner'),
    );
    await fixture.restartDevices();
    await expectRepeatIgnored(fixture);
    expect(await fixture.phone.listSessionIds()).toEqual([]);
  });

  it('writes no second workout for a pruned session', async () => {
    const fixture = await createFixtureWithSession();
    for (let dayOfMonth = 2; dayOfMonth <= 11; dayOfMonth += 1)
      await fixture.queueSession(`day-${dayOfMonth}`, { dayOfMonth });
    await fixture.transferSessions();
    await fixture.phone.syncAccount();
    await expectRepeatIgnored(fixture);
    await fixture.phone.syncAccount();
    expect(fixture.phone.health.workouts).toHaveLength(11);
  });
});

describe('a failed transfer', () => {
  it.each(['/sessionDetails/', '/session/', '/watchTransfers'])(
    'is not acknowledged when the write of %s fails, and succeeds on the next scan',
    async (keyPart) => {
      let isStorageFull = true;
      const fixture = await createWatchFixture((key) => {
        if (isStorageFull && key.includes(keyPart)) throw new Error('disk is full');
      });
      await fixture.queueSession('a');
      expect((await fixture.transferSessions()).failedFiles).toMatchObject([
        { error: { reason: 'storageWriteFailed' } },
      ]);
      expect(fixture.getSyncStates()).toEqual({ a: 'watchOnly' });

      isStorageFull = false;
      await fixture.transferSessions();
      expect(fixture.getSyncStates()).toEqual({ a: 'onPhone' });
      expect(await fixture.phone.listSessionIds()).toEqual(['a']);
    },
  );

  it.each([
    ['truncated', 'watchFileCorrupt'],
    ['newerVersion', 'watchFileVersionUnsupported'],
  ])(
    'of a %s file is reported once, blocks no other, and yields to an intact attempt',
    async (transferFault, reason) => {
      const fixture = await createWatchFixture();
      fixture.link.state.setState({ transferFault });
      await fixture.queueSession('a');
      expect((await fixture.transferSessions()).failedFiles).toMatchObject([
        { sessionId: 'a', error: { reason } },
      ]);
      fixture.reconnectWatch();
      expect((await fixture.transferSessions()).failedFiles).toEqual([]);

      fixture.link.state.setState({ transferFault: 'none' });
      await fixture.queueSession('b', { dayOfMonth: 2 });
      await fixture.transferSessions();
      expect(fixture.getSyncStates()).toEqual({ a: 'watchOnly', b: 'onPhone' });
      expect(await fixture.link.listFileNames()).toHaveLength(1);

      fixture.reconnectWatch();
      await fixture.transferSessions();
      expect(await fixture.phone.listSessionIds()).toEqual(['b', 'a']);
      expect(fixture.watchSync.failedFiles.getState()).toEqual([]);
      expect(await fixture.link.listFileNames()).toEqual([]);
    },
  );

  it('stays on the watch after the phone discards its files', async () => {
    const fixture = await createWatchFixture();
    fixture.link.state.setState({ transferFault: 'truncated' });
    await fixture.queueSession('a');
    await fixture.transferSessions();
    await fixture.watchSync.discardFiles('a');
    await fixture.transferSessions();
    expect(await fixture.link.listFileNames()).toEqual([]);
    expect(fixture.getSyncStates()).toEqual({ a: 'watchOnly' });
  });
});
