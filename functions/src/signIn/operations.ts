import type { Operation } from '../shared/operation';

export const signInOperations: Operation[] = [];
