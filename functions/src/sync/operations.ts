import type { Operation } from '../shared/operation';

export const syncOperations: Operation[] = [];
