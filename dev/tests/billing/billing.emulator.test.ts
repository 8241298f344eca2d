import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, recordPurchaseContract, refreshEntitlementContract } from '@alun/core';
import { describe, expect, it, vi } from 'vitest';
import { createSyncFixture } from '../support/syncFixture';

const recordPurchase = ({ api }, receipt, extraFields = {}) =>
  api.callOperation(recordPurchaseContract, { receipt, ...extraFields });
const refreshEntitlement = async ({ api }) =>
  (await api.callOperation(refreshEntitlementContract, {})).entitlement;
const readPlan = async ({ userReference }) => (await userReference.get()).get('plan');
const buyWeeklyPlan = ({ context }) =>
  context.receiptVerifier.handleRequest({ event: 'purchase', planId: 'weekly', isTrial: false });

describe('server', () => {
  it('takes the plan and its expiry from the verifier alone', async () => {
    const fixture = await createSyncFixture();
    const status = await recordPurchase(fixture, await buyWeeklyPlan(fixture), {
      planId: 'yearly',
      planExpiresAt: 9e12,
      now: 9e12,
    });
    expect(status.entitlement).toEqual({
      plan: 'pro',
      planExpiresAt: fixture.clock.now + 7 * DAY_MS,
    });
    expect(status.purchases).toMatchObject([{ planId: 'weekly', willRenew: true }]);
  });

  it('refuses a forged receipt', async () => {
    const fixture = await createSyncFixture();
    for (const receipt of [randomUUID(), '{"plan":"pro","expiresAt":9000000000000}']) {
      await expect(recordPurchase(fixture, receipt)).rejects.toMatchObject({
        reason: 'receiptInvalid',
      });
    }
    expect(await readPlan(fixture)).toBe('free');
  });

  it('refuses the receipt of another account', async () => {
    const owner = await createSyncFixture();
    const other = await createSyncFixture({ context: owner.context });
    const receipt = await buyWeeklyPlan(owner);
    await recordPurchase(owner, receipt);
    await expect(recordPurchase(other, receipt)).rejects.toMatchObject({ reason: 'receiptInUse' });
    expect([await readPlan(owner), await readPlan(other)]).toEqual(['pro', 'free']);
  });

  it('neither extends nor revives a plan on a replayed receipt', async () => {
    const fixture = await createSyncFixture();
    const receipt = await buyWeeklyPlan(fixture);
    const { planExpiresAt } = (await recordPurchase(fixture, receipt)).entitlement;
    await fixture.context.receiptVerifier.handleRequest({ event: 'cancel', receipt });
    fixture.clock.now = planExpiresAt - 1;
    expect((await recordPurchase(fixture, receipt)).entitlement).toEqual({
      plan: 'pro',
      planExpiresAt,
    });
    fixture.clock.now = planExpiresAt;
    expect((await recordPurchase(fixture, receipt)).entitlement).toEqual({
      plan: 'free',
      planExpiresAt,
    });
  });

  it('keeps the plan during a store outage, and ends it when the store revokes the receipt', async () => {
    const fixture = await createSyncFixture();
    await recordPurchase(fixture, await buyWeeklyPlan(fixture));
    const verifyReceipt = vi.spyOn(fixture.context.receiptVerifier, 'verifyReceipt');
    verifyReceipt.mockRejectedValueOnce(new Error('store outage')).mockResolvedValueOnce(null);
    await expect(refreshEntitlement(fixture)).rejects.toThrow('store outage');
    expect(await readPlan(fixture)).toBe('pro');
    expect((await refreshEntitlement(fixture)).plan).toBe('free');
  });
});

describe('phone', () => {
  it('does not regain Pro by setting its clock back', async () => {
    const fixture = await createSyncFixture({ plan: 'pro' });
    const initialTime = fixture.clock.now;
    for (let index = 0; index < 11; index += 1)
      await fixture.uploadSession(`s${index}`, { startedAt: index * DAY_MS });
    fixture.clock.now += 31 * DAY_MS;
    const phone = await fixture.createPhone({ clock: { getTime: () => initialTime } });
    expect(phone.storage.profile.getState().entitlement.plan).toBe('free');
    expect(await phone.readSessions()).toHaveLength(10);
  });

  it('retries an unrecorded purchase after a restart, then uploads what is on the phone', async () => {
    const fixture = await createSyncFixture();
    const phone = await fixture.createPhone();
    await phone.recordSession({ id: 'a', startedAt: fixture.clock.now - 2 * HOUR_MS });
    phone.setOnline(false);
    expect(await phone.account.purchases.purchasePlan('monthly')).toBe('pending');
    await phone.restartApp();
    phone.setOnline(true);
    await phone.syncAccount();
    expect(await readPlan(fixture)).toBe('pro');
    expect(phone.storage.billing.getState().pendingReceipts).toEqual([]);
    expect(await fixture.readServerSessions()).toMatchObject([{ id: 'a' }]);
  });

  it('recovers a purchase when the app is killed before the store returns the receipt', async () => {
    const fixture = await createSyncFixture();
    const purchaseWithoutReturning = (planId) =>
      fixture.billing.purchase(planId).then(() => new Promise(() => {}));
    const phone = await fixture.createPhone({
      billing: { ...fixture.billing, purchase: purchaseWithoutReturning },
    });
    void phone.account.purchases.purchasePlan('weekly');
    await vi.waitUntil(() => fixture.billing.state.getState().receipt, { timeout: 30_000 });
    await phone.restartApp();
    await phone.syncAccount();
    expect(await readPlan(fixture)).toBe('pro');
  });
});
