import type { Operation } from '../shared/operation';

export const billingOperations: Operation[] = [];
