import { ApiError, confirmEmailChangeContract, requestEmailChangeContract } from '@alun/core';
import { defineOperation, type Caller } from '../common/operation';
import { getUserReference, readUserForWrite } from '../common/users';
import { consumeCode, issueCode } from './codes';
import { logDeliveryFailure, rejectCodeDelivery } from './delivery';
import type { SignInContext } from './dependencies';
import { MESSAGE_TEMPLATES } from './messages';
import {
  hasAuthErrorCode,
  listVerifiedEmails,
  removeStaleCredentials,
  writeProvenEmails,
} from './ownership';

/** Both addresses count as proved until Auth has changed, so an interruption removes no passkey. */
async function replaceEmail(
  context: SignInContext,
  caller: Caller,
  previousEmails: string[],
  email: string,
): Promise<void> {
  const { auth, firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    await readUserForWrite(context, transaction, caller);
    writeProvenEmails(context, transaction, caller.userId, [...previousEmails, email]);
  });
  try {
    await auth.updateUser(caller.userId, { email, emailVerified: true });
  } catch (error) {
    if (!hasAuthErrorCode(error, 'auth/email-already-exists')) throw error;
    throw new ApiError('already-exists', 'emailTaken', 'email belongs to another account');
  }
  await firestore.runTransaction(async (transaction) => {
    const { user } = await readUserForWrite(context, transaction, caller);
    transaction.set(
      getUserReference(firestore, caller.userId),
      { ...user, email },
      { merge: true },
    );
    writeProvenEmails(context, transaction, caller.userId, [email]);
  });
}

export const requestEmailChange = defineOperation(
  requestEmailChangeContract,
  async (context: SignInContext, { input: { email, language }, caller, clientAddress }) => {
    const purpose = `changeEmail:${caller.userId}` as const;
    const code = await issueCode(context, { address: email, purpose, clientAddress });
    await context.mailSender
      .sendMail(email, MESSAGE_TEMPLATES[language].formatEmailChangeMail(code))
      .catch(rejectCodeDelivery);
    return {};
  },
);

export const confirmEmailChange = defineOperation(
  confirmEmailChangeContract,
  async (context: SignInContext, { input: { email, code, language }, caller, clientAddress }) => {
    const purpose = `changeEmail:${caller.userId}` as const;
    await consumeCode(context, { address: email, purpose, clientAddress }, code);
    const user = await removeStaleCredentials(context, await context.auth.getUser(caller.userId));
    const previousEmails = listVerifiedEmails(user).filter((address) => address !== email);
    await replaceEmail(context, caller, previousEmails, email);
    const notice = MESSAGE_TEMPLATES[language].formatEmailChangedMail(email);
    for (const address of previousEmails)
      await context.mailSender.sendMail(address, notice).catch(logDeliveryFailure);
    return { customToken: await context.auth.createCustomToken(caller.userId) };
  },
);
