export function useForecastPrefetch(): void {}
