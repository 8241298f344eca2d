import {
  ApiError,
  requestSignInCodeContract,
  verifySignInCodeContract,
  type CodeRecipient,
  type Language,
} from '@alun/core';
import { defineOperation, type Caller } from '../common/operation';
import { consumeCode, issueCode } from './codes';
import { rejectCodeDelivery } from './delivery';
import type { SignInContext } from './dependencies';
import { MESSAGE_TEMPLATES } from './messages';
import {
  assertEmailVerified,
  assertSameUser,
  findUser,
  removeStaleCredentials,
  transferUnverifiedAccount,
} from './ownership';

interface ResolvedAccount {
  userId: string;
  isPasswordRevoked?: boolean;
}

function selectCodeSender(
  { mailSender, smsSender }: SignInContext,
  { channel, address }: CodeRecipient,
  language: Language,
): (code: string) => Promise<void> {
  const templates = MESSAGE_TEMPLATES[language];
  if (channel === 'email')
    return (code) => mailSender.sendMail(address, templates.formatSignInMail(code));
  if (smsSender === null)
    throw new ApiError('failed-precondition', 'signInMethodUnavailable', 'smsSender is null');
  return (code) => smsSender.sendSms(address, templates.formatSignInSms(code));
}

async function resolveEmailAccount(
  context: SignInContext,
  email: string,
  caller: Caller | null,
): Promise<ResolvedAccount> {
  const { auth } = context;
  const user = await findUser(auth.getUserByEmail(email));
  assertSameUser(caller, user?.uid);
  if (user === null) return { userId: (await auth.createUser({ email, emailVerified: true })).uid };
  if (user.emailVerified) return { userId: user.uid };
  // A signed-in caller holds both the account and the address, so the password is their own.
  if (caller !== null) await auth.updateUser(user.uid, { emailVerified: true });
  else await transferUnverifiedAccount(context, user);
  return { userId: user.uid, isPasswordRevoked: caller === null };
}

async function resolvePhoneAccount(
  context: SignInContext,
  phoneNumber: string,
  caller: Caller | null,
): Promise<ResolvedAccount> {
  const linkedUser = await findUser(context.auth.getUserByPhoneNumber(phoneNumber));
  const checkedUser = linkedUser && (await removeStaleCredentials(context, linkedUser));
  const user = checkedUser?.phoneNumber === undefined ? null : checkedUser;
  assertSameUser(caller, user?.uid);
  if (user === null) return { userId: (await context.auth.createUser({ phoneNumber })).uid };
  assertEmailVerified(user);
  return { userId: user.uid };
}

export const requestSignInCode = defineOperation(
  requestSignInCodeContract,
  async (context: SignInContext, { input: { recipient, language }, clientAddress }) => {
    const sendCode = selectCodeSender(context, recipient, language);
    const { address } = recipient;
    const code = await issueCode(context, { address, purpose: 'signIn', clientAddress });
    await sendCode(code).catch(rejectCodeDelivery);
    return {};
  },
);

export const verifySignInCode = defineOperation(
  verifySignInCodeContract,
  async (context: SignInContext, { input: { recipient, code }, caller, clientAddress }) => {
    const { channel, address } = recipient;
    await consumeCode(context, { address, purpose: 'signIn', clientAddress }, code);
    const resolveAccount = channel === 'email' ? resolveEmailAccount : resolvePhoneAccount;
    const { userId, isPasswordRevoked = false } = await resolveAccount(context, address, caller);
    return { customToken: await context.auth.createCustomToken(userId), isPasswordRevoked };
  },
);
