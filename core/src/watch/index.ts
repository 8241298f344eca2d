export * from './messages';
export * from './sessionFile';
