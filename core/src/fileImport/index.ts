export * from './importError';
export * from './importRecording';
export * from './trackFile';
