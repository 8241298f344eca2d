import type { Operation } from '../common/operation';
import { grantConsent, withdrawConsent } from './consent';
import { eraseSessionData } from './erasure';
import { updateFavourites, updateSettings } from './preferences';
import { downloadChanges, downloadSessionDetails } from './sessionReads';
import { deleteSession, uploadSession } from './sessionWrites';

export const syncOperations: Operation[] = [
  uploadSession,
  deleteSession,
  downloadChanges,
  downloadSessionDetails,
  updateFavourites,
  updateSettings,
  eraseSessionData,
  grantConsent,
  withdrawConsent,
];
