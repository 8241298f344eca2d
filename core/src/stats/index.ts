export * from './periodTotals';
export * from './sessionInsights';
export * from './statsPeriods';
