import { randomUUID } from 'node:crypto';
import { dispatchOperation } from '@alun/functions/src/common/operation';
import { signInOperations } from '@alun/functions/src/signIn/operations';
import { createIsolatedContext } from '../support/testAccounts';
import { extractCode } from './inboxClient';

export const RELYING_PARTY = { id: 'alun.test', origins: ['https://alun.test'] };

export const getTokenUserId = ({ customToken }) =>
  JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;

/** Resolves with the `reason` of a rejection, or with 'accepted'. */
export const getOutcome = (promise) =>
  promise.then(
    () => 'accepted',
    (error) => error.reason ?? error.message,
  );

/** The signIn operations in process, on an empty project, with senders that record each message. */
export function createSignInServer(overrides = {}) {
  const messages = [];
  const context = {
    ...createIsolatedContext(),
    hashKey: randomUUID(),
    mailSender: {
      sendMail: async (recipient, content) => void messages.push({ recipient, ...content }),
    },
    smsSender: { sendSms: async (recipient, text) => void messages.push({ recipient, text }) },
    relyingParty: RELYING_PARTY,
    ...overrides,
  };
  const callOperation = (
    operation,
    input = {},
    { caller = null, clientAddress = randomUUID() } = {},
  ) =>
    dispatchOperation(signInOperations, context, { operation, input }, { caller, clientAddress });

  async function requestCode(recipient, { language = 'en', ...origin } = {}) {
    await callOperation('requestSignInCode', { recipient, language }, origin);
    return extractCode(messages.at(-1));
  }
  const verifyCode = (recipient, code, origin = {}) =>
    callOperation('verifySignInCode', { recipient, code }, origin);

  return {
    context,
    messages,
    callOperation,
    requestCode,
    verifyCode,
    signInWithCode: async (recipient, origin = {}) =>
      verifyCode(recipient, await requestCode(recipient), origin),
    async createCaller(properties) {
      const { uid, email = null, emailVerified } = await context.auth.createUser(properties);
      return {
        userId: uid,
        email,
        isEmailVerified: emailVerified,
        signedInAt: context.clock.getTime(),
      };
    },
    async changeEmail(caller, email) {
      await callOperation('requestEmailChange', { email, language: 'en' }, { caller });
      const code = extractCode(messages.at(-1));
      return callOperation('confirmEmailChange', { email, code, language: 'en' }, { caller });
    },
  };
}
