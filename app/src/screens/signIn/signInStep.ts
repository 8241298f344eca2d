import type { CodeChannel } from '@alun/core';

/** The forms of the SignIn screen. A CodeChannel is the one-time code form of that channel. */
export type SignInStep = 'start' | 'signUp' | 'reset' | CodeChannel;
