import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  getEffectivePlan,
  purchaseSchema,
  type BillingStatus,
  type Entitlement,
  type Purchase,
} from '@alun/core';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type { BaseContext } from '../common/context';
import type { Caller } from '../common/operation';
import { getUserReference, readUserForWrite } from '../common/users';

/** `purchases/{SHA-256 of subscriptionId}`. The id makes a subscription belong to one account. */
export interface PurchaseDocument extends Purchase {
  schemaVersion: 1;
  userId: string;
  receipt: string;
}

export interface PurchaseUpdate {
  documentId: string;
  receipt: string;
  purchase: Purchase;
}

export function queryPurchases(firestore: Firestore, userId: string): Query {
  return firestore.collection('purchases').where('userId', '==', userId);
}

/** Without purchases the stored entitlement, which an operator may have granted, runs to its end. */
function computeEntitlement(
  stored: Entitlement,
  purchases: readonly Purchase[],
  now: number,
): Entitlement {
  const candidate: Entitlement =
    purchases.length === 0
      ? stored
      : { plan: 'pro', planExpiresAt: Math.max(...purchases.map(({ expiresAt }) => expiresAt)) };
  return { plan: getEffectivePlan(candidate, now), planExpiresAt: candidate.planExpiresAt };
}

/** Stores verified purchases and derives the account's plan from all of its purchases. */
export function storePurchases(
  context: BaseContext,
  caller: Caller,
  updates: readonly PurchaseUpdate[],
): Promise<BillingStatus> {
  const { firestore, clock } = context;
  const { userId } = caller;
  const collection = firestore.collection('purchases');
  return firestore.runTransaction(async (transaction) => {
    const references = updates.map(({ documentId }) => collection.doc(documentId));
    const { user, isStored, snapshots } = await readUserForWrite(
      context,
      transaction,
      caller,
      ...references,
    );
    if (snapshots.some((snapshot) => snapshot.exists && snapshot.get('userId') !== userId)) {
      throw new ApiError(
        'already-exists',
        'receiptInUse',
        'the subscription belongs to another account',
      );
    }
    const stored = await transaction.get(queryPurchases(firestore, userId));
    const purchasesById = new Map(
      stored.docs.map((snapshot) => [snapshot.id, purchaseSchema.parse(snapshot.data())]),
    );
    updates.forEach(({ documentId, receipt, purchase: verified }, index) => {
      const purchase = purchaseSchema.parse(verified);
      const document: PurchaseDocument = { schemaVersion: 1, userId, receipt, ...purchase };
      purchasesById.set(documentId, purchase);
      if (!isDeepStrictEqual(document, snapshots[index]?.data()))
        transaction.set(collection.doc(documentId), document);
    });
    const purchases = [...purchasesById.values()].sort(
      (left, right) => right.purchasedAt - left.purchasedAt,
    );
    const entitlement = computeEntitlement(user, purchases, clock.getTime());
    if (!isStored || !isDeepStrictEqual(user, { ...user, ...entitlement })) {
      transaction.set(
        getUserReference(firestore, userId),
        { ...user, ...entitlement },
        { merge: true },
      );
    }
    return { entitlement, purchases };
  });
}
