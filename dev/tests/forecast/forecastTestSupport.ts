import { decodeForecastHour, getMapSummaryContract, getSpotForecastsContract } from '@alun/core';
import { forecastOperations } from '@alun/functions/src/forecast/operations';
import { refreshForecasts } from '@alun/functions/src/forecast/refreshForecasts';
import { dispatchOperation } from '@alun/functions/src/common/operation';
import { listBundledModelSpots } from '@alun/functions/src/spots/modelSpot';
import { createApiClient } from '@/api/apiClient';
import { createIsolatedContext } from '../support/testAccounts';

/** 10:20 on 15 July in Bali. */
export const NOW = Date.parse('2025-07-15T10:20+08:00');

/** The app's client, calling the operations in process. */
export function createInProcessApi(context, caller = null) {
  return createApiClient(
    (_callable, envelope) =>
      dispatchOperation(forecastOperations, context, envelope, { caller, clientAddress: 'test' }),
    caller?.userId ?? null,
  );
}

/** An isolated project with the given bundled spots, after one refresh. */
export async function createRefreshedProject(spotIds, now = NOW) {
  const context = createIsolatedContext(now);
  const spots = listBundledModelSpots().filter(({ id }) => spotIds.includes(id));
  await Promise.all(spots.map((spot) => context.firestore.doc(`spots/${spot.id}`).set(spot)));
  await refreshForecasts(context);
  return { context, api: createInProcessApi(context) };
}

export async function readForecast(api, spotId) {
  const { forecasts } = await api.callOperation(getSpotForecastsContract, { spotIds: [spotId] });
  return forecasts[0];
}

export async function readHour(api, spotId, time) {
  return decodeForecastHour(await readForecast(api, spotId), time);
}

export function readMap(api, catalogueVersion = null) {
  return api.callOperation(getMapSummaryContract, { catalogueVersion });
}

/** Swell from 195° reaches Nyang Nyang, whose window is 108° to 276°, at its offshore height. */
export function createWaveRow(time, waveHeightM) {
  return {
    kind: 'wave',
    nodeId: 'bali',
    time,
    waveHeightM,
    wavePeriodS: 15,
    swellDirDeg: 195,
    isSample: false,
  };
}
