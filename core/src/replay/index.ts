export * from './rideSampler';
export * from './speedSegments';
export * from './trackViewport';
