export * from './geo';
export * from './math';
export * from './time';
export * from './units';
export * from './hash';
