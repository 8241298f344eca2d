import { Mutex } from 'async-mutex';

/** Held from a request that revokes the user's tokens until the sign-in that replaces them. */
export const tokenReplacementMutex = new Mutex();
