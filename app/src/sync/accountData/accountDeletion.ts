import {
  ApiError,
  deleteAccountContract,
  getErrorReason,
  resumeAccountDeletionContract,
} from '@alun/core';
import { Mutex } from 'async-mutex';
import type { AccountManager } from '@/runtime/accountManager';
import type { KeyValueStore } from '@/services/keyValueStore';
import { listStoredUserIds } from '@/storage/accountStorage';
import { runAllSteps } from '../runAllSteps';
import { TRANSFER_TIMEOUT_MS } from '../syncContext';

/** Exists from before the request is sent until its outcome is known. */
const REQUEST_RECORD_NAME = 'accountDeletion';
/** The failures that prove that the server started no deletion. */
const REFUSAL_REASONS = ['offline', 'recentSignInRequired'];

interface DeletionDependencies {
  accounts: AccountManager;
  keyValueStore: KeyValueStore;
  /** Called once the phone's copy of the account that was active is erased. */
  onActiveAccountErased(): void;
}

/** The phone's side of account deletion. Its operations run one at a time. */
export class AccountDeletion {
  private readonly dependencies: DeletionDependencies;
  private readonly mutex = new Mutex();

  constructor(dependencies: DeletionDependencies) {
    this.dependencies = dependencies;
  }

  /** The phone's copy is erased only after the server has confirmed the deletion. */
  async deleteActiveAccount(): Promise<void> {
    const { userId, storage, api } = this.dependencies.accounts.activeAccount.getState();
    if (userId === null)
      throw new ApiError('unauthenticated', 'signInRequired', 'the guest is active');
    await this.mutex.runExclusive(async () => {
      const wasRequested = storage.records.hasRecord(REQUEST_RECORD_NAME);
      // Full storage must not block a deletion. Without the record, it resumes after the sign-out.
      await storage.records
        .writeRecord(REQUEST_RECORD_NAME, { requestedAt: storage.clock.getTime() })
        .catch(() => undefined);
      try {
        await api.callOperation(deleteAccountContract, {}, TRANSFER_TIMEOUT_MS);
      } catch (error) {
        const isRefused = !wasRequested && REFUSAL_REASONS.includes(getErrorReason(error) ?? '');
        if (isRefused) await storage.records.removeRecords([REQUEST_RECORD_NAME]);
        if (isRefused || !(await this.checkDeletion(userId).catch(() => false))) throw error;
      }
      await this.eraseAccount(userId);
    });
  }

  /**
   * Finishes an interrupted deletion, and erases each signed-out account that was deleted from
   * another phone. It sends no request when there is neither.
   */
  resumeDeletions(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const userIds = listStoredUserIds(await this.dependencies.keyValueStore.getAllKeys());
      await runAllSteps(userIds.map((userId) => () => this.resumeDeletion(userId)));
    });
  }

  private async resumeDeletion(userId: string): Promise<void> {
    const { records } = await this.dependencies.accounts.getAccountStorage(userId);
    if (this.isActive(userId) && !records.hasRecord(REQUEST_RECORD_NAME)) return;
    if (await this.checkDeletion(userId)) await this.eraseAccount(userId);
    else await records.removeRecords([REQUEST_RECORD_NAME]);
  }

  private async checkDeletion(userId: string): Promise<boolean> {
    const account = this.dependencies.accounts.activeAccount.getState();
    try {
      return (await account.api.callOperation(resumeAccountDeletionContract, { userId })).isDeleted;
    } catch (error) {
      if (account.userId === userId && getErrorReason(error) === 'accountDeleted') return true;
      throw error;
    }
  }

  private async eraseAccount(userId: string): Promise<void> {
    const wasActive = this.isActive(userId);
    await this.dependencies.accounts.eraseAccount(userId);
    if (wasActive) this.dependencies.onActiveAccountErased();
  }

  private isActive(userId: string): boolean {
    return this.dependencies.accounts.activeAccount.getState().userId === userId;
  }
}
