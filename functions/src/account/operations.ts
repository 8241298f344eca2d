import type { Operation } from '../common/operation';
import type { SignInContext } from '../signIn/dependencies';
import { deleteAccount, resumeAccountDeletion } from './deletion';
import { countAccountData, exportRecords } from './exportRecords';
import { exportSessions } from './exportSessions';

export const accountOperations: Operation<SignInContext>[] = [
  countAccountData,
  exportRecords,
  exportSessions,
  deleteAccount,
  resumeAccountDeletion,
];
