import { DAY_MS, HOUR_MS } from '@alun/core';
import { expect, it } from 'vitest';
import { createAccountFixture } from './accountFixture';
import { exportPhoneData } from './phoneExport';

/**
 * A Pro user records 3 sessions a day for 11 days offline and restarts the app daily.
 * `planExpiresAt` passes on day 5. Returns after the first sync back online.
 */
async function completeTrip({ willRenew }) {
  const fixture = await createAccountFixture();
  const { billing, clock, context } = fixture;
  const phone = await fixture.createPhone();
  await phone.account.purchases.purchasePlan('monthly');
  const [receipt] = await billing.restore();
  if (!willRenew) await context.receiptVerifier.handleRequest({ event: 'cancel', receipt });
  const tripStartTime = phone.storage.profile.getState().entitlement.planExpiresAt - 4.5 * DAY_MS;
  clock.now = tripStartTime;
  await phone.syncAccount();
  phone.setOnline(false);

  const sessionIds = [];
  for (let dayIndex = 0; dayIndex < 11; dayIndex += 1) {
    await phone.restartApp();
    await phone.syncAccount();
    for (const hour of [6, 11, 16]) {
      const id = `day${dayIndex + 1}-hour${hour}`;
      const startedAt = tripStartTime + dayIndex * DAY_MS + hour * HOUR_MS;
      clock.now = startedAt + 2 * HOUR_MS;
      await phone.recordSession({ id, startedAt });
      sessionIds.unshift(id);
    }
  }
  expect(await phone.listSessionIds()).toEqual(sessionIds.slice(0, 10));
  expect(await fixture.readServerSessions()).toEqual([]);

  phone.setOnline(true);
  await phone.syncAccount();
  expect(await fixture.callOperation('countAccountData')).toEqual({
    sessionCount: 33,
    trackCount: 33,
  });
  expect((await fixture.readServerSessions()).map(({ id }) => id)).toEqual(sessionIds);
  return { ...fixture, phone, sessionIds };
}

it('uploads and lists all 33 sessions of an offline trip when the plan renewed', async () => {
  const { phone, sessionIds } = await completeTrip({ willRenew: true });
  expect(await phone.listSessionIds()).toEqual(sessionIds);
  expect(await phone.readSessions()).toMatchObject(
    sessionIds.map(() => ({ syncState: 'uploaded' })),
  );
});

it('uploads 33, lists 10, and shows 33 in the export and after an upgrade when the plan expired', async () => {
  const { createPhone, phone, sessionIds } = await completeTrip({ willRenew: false });
  const phones = [phone, await createPhone()];
  for (const device of phones) {
    expect(await device.listSessionIds()).toEqual(sessionIds.slice(0, 10));
    const archive = await exportPhoneData(device);
    expect(
      archive
        .readSessions('health')
        .map(({ id }) => id)
        .reverse(),
    ).toEqual(sessionIds);
    for (const id of sessionIds) expect(archive.readGpx(id).trackCount).toBe(2);
  }

  await phone.account.purchases.purchasePlan('yearly');
  for (const device of phones) {
    await device.syncAccount();
    expect(await device.listSessionIds()).toEqual(sessionIds);
  }
});
