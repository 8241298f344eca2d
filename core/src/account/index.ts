export * from './plan';
export * from './settings';
export * from './user';
export * from './favourites';
