export * from './rideDetector';
export * from './samples';
export * from './sessionAnalyzer';
export { StrokeCounter } from './strokeCounter';
export * from './trackCsv';
