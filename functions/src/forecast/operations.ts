import type { Operation } from '../shared/operation';

export const forecastOperations: Operation[] = [];
