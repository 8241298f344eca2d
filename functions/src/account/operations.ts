import type { Operation } from '../shared/operation';

export const accountOperations: Operation[] = [];
