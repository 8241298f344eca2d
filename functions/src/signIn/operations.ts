import { getSignInOptionsContract, signOutEverywhereContract } from '@alun/core';
import { defineOperation, type Operation } from '../common/operation';
import { requestSignInCode, verifySignInCode } from './codeSignIn';
import type { SignInContext } from './dependencies';
import { confirmEmailChange, requestEmailChange } from './emailChange';
import {
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
} from './passkeyManagement';
import { finishPasskeySignIn, startPasskeySignIn } from './passkeySignIn';

const getSignInOptions = defineOperation(
  getSignInOptionsContract,
  async ({ smsSender, relyingParty }: SignInContext) => ({
    isPhoneEnabled: smsSender !== null,
    isPasskeyEnabled: relyingParty !== null,
  }),
);

const signOutEverywhere = defineOperation(
  signOutEverywhereContract,
  async ({ auth }, { caller }) => {
    await auth.revokeRefreshTokens(caller.userId);
    return {};
  },
);

export const signInOperations: Operation<SignInContext>[] = [
  getSignInOptions,
  requestSignInCode,
  verifySignInCode,
  requestEmailChange,
  confirmEmailChange,
  signOutEverywhere,
  startPasskeyRegistration,
  finishPasskeyRegistration,
  startPasskeySignIn,
  finishPasskeySignIn,
  listPasskeys,
  removePasskey,
];
