export * from './apiError';
export * from './contract';
