export * from './bundledSpots';
export * from './localTime';
export * from './searchSpots';
export * from './spot';
