import { describe, expect, it, vi } from 'vitest';
import { deleteSession } from '@/storage/sessions/editSession';
import { requestErasure } from '@/storage/sessions/erasure';
import { updateSettings } from '@/storage/settings';
import guestContext from '../../../core/test-vectors/watch/guestContext.json';
import { createWatchFixture, START_TIME } from './watchFixture';

describe('watch context', () => {
  it('omits userId for the guest, and follows the active account and its settings', async () => {
    const fixture = await createWatchFixture();
    await fixture.sendContext();
    expect(fixture.queue.state.getState().context).toStrictEqual({
      ...guestContext,
      sentAt: START_TIME,
    });

    await fixture.phone.manager.activateAccount('owner');
    await updateSettings(fixture.phone.storage, { speedUnit: 'kn', lastWaveSeconds: 15 });
    await fixture.sendContext();
    expect(fixture.queue.state.getState().context).toMatchObject({
      userId: 'owner',
      speedUnit: 'kn',
      lastWaveSeconds: 15,
    });
  });

  it('is sent once while unchanged, and again after the watch app is reinstalled', async () => {
    const fixture = await createWatchFixture();
    const spy = vi.spyOn(fixture.link, 'sendContext');
    const callCounts = [];
    for (const connection of ['paired', 'paired', 'appNotInstalled', 'paired']) {
      fixture.setConnection(connection);
      await fixture.sendContext();
      callCounts.push(spy.mock.calls.length);
    }
    expect(callCounts).toEqual([1, 1, 1, 2]);
  });

  it.each([
    ['a session deletion', (phone) => deleteSession(phone.storage, 'a'), { b: 'onPhone' }],
    ['a track erasure', (phone) => requestErasure(phone.storage, 'tracks'), {}],
    ['an account deletion', (phone) => phone.manager.eraseAccount('owner'), {}],
  ])(
    'applies %s to acknowledged sessions only, also after a sign-out',
    async (_name, eraseData, expected) => {
      const fixture = await createWatchFixture();
      await fixture.phone.manager.activateAccount('owner');
      for (const id of ['a', 'b']) await fixture.queueSession(id, { userId: 'owner' });
      await fixture.transferSessions();
      fixture.setConnection('paired');
      await fixture.queueSession('c', { userId: 'owner' });

      await eraseData(fixture.phone);
      await fixture.sendContext();
      await fixture.phone.manager.activateAccount(null);
      await fixture.restartDevices();
      await fixture.sendContext();
      fixture.setConnection('reachable');
      await fixture.queue.exchangeMessages();
      expect(fixture.getSyncStates()).toEqual({ ...expected, c: 'watchOnly' });

      vi.setSystemTime(Date.UTC(2026, 6, 22));
      await fixture.queueSession('later', { dayOfMonth: 21 });
      await fixture.transferSessions();
      await fixture.sendContext();
      expect(fixture.getSyncStates().later).toBe('onPhone');
    },
  );
});
