import {
  GoogleSignInError,
  type GoogleCredentialProvider,
} from '@/services/google/googleCredentialProvider';
import { createBrowserState } from '../fakes/browserState';
import { createFakeGoogleCredential } from './fakeGoogleCredential';

export type GoogleOutcome = 'success' | 'cancel' | 'failure';

export const googleState = createBrowserState<{ email: string; outcome: GoogleOutcome }>('google', {
  email: 'google@alun.test',
  outcome: 'success',
});

export const fakeGoogle: GoogleCredentialProvider = {
  async requestCredential() {
    const { email, outcome } = googleState.getState();
    if (outcome === 'failure') throw new GoogleSignInError('outcome is "failure"');
    return outcome === 'cancel' ? null : createFakeGoogleCredential(email);
  },
};
