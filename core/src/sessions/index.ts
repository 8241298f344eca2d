export * from './details';
export * from './limits';
export * from './packedDetails';
export * from './session';
export * from './totals';
export * from './createSession';
export * from './erasure';
export * from './merge';
