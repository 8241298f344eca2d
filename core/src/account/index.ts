export * from './plan';
export * from './settings';
export * from './user';
