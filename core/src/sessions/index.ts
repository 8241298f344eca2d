export * from './details';
export * from './limits';
export * from './packedDetails';
export * from './session';
export * from './totals';
