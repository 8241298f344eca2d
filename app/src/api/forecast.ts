import {
  getPastConditionsContract,
  getSpotForecastsContract,
  MAX_FORECAST_BATCH_SIZE,
  type ForecastHour,
  type PackedForecast,
  type RequestOf,
} from '@alun/core';
import type { ApiClient } from './apiClient';

const BASE_TIMEOUT_MS = 18_000;
/** A 16-day forecast is 9 KB, which takes 1.3 s at 55 kbit/s. */
const TIMEOUT_PER_SPOT_MS = 2000;

/** Sends one request per MAX_FORECAST_BATCH_SIZE spots. An unknown or inactive spot is omitted. */
export async function fetchForecasts(
  api: ApiClient,
  allSpotIds: readonly string[],
): Promise<PackedForecast[]> {
  const forecasts: PackedForecast[] = [];
  for (let offset = 0; offset < allSpotIds.length; offset += MAX_FORECAST_BATCH_SIZE) {
    const spotIds = allSpotIds.slice(offset, offset + MAX_FORECAST_BATCH_SIZE);
    const timeoutMs = BASE_TIMEOUT_MS + spotIds.length * TIMEOUT_PER_SPOT_MS;
    const response = await api.callOperation(getSpotForecastsContract, { spotIds }, timeoutMs);
    forecasts.push(...response.forecasts);
  }
  return forecasts;
}

export async function fetchPastConditions(
  api: ApiClient,
  queries: RequestOf<typeof getPastConditionsContract>['queries'],
): Promise<(ForecastHour | null)[]> {
  return (await api.callOperation(getPastConditionsContract, { queries })).conditions;
}
