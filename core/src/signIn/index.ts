export * from './contracts';
export * from './credentials';
export * from './passkeys';
