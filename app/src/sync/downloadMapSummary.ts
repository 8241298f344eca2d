import type { Clock } from '@alun/core';
import type { ApiClient } from '@/api/apiClient';
import { fetchMapSummary } from '@/api/map';
import type { DeviceStorage } from '@/storage/deviceStorage';
import { getMapSummaryCache } from '@/storage/mapSummaryCache';
import { runAllSteps } from './runAllSteps';

/** Loads the cached summary and, when it is stale, refreshes it and the catalogue in one request. */
export async function downloadMapSummary(
  device: DeviceStorage,
  api: ApiClient,
  clock: Clock,
): Promise<void> {
  const cache = getMapSummaryCache(device.records);
  await cache.loadSummary();
  if (cache.isFresh(clock.getTime())) return;
  const { summary, catalogue } = await fetchMapSummary(api, device.catalogue.getState().version);
  await runAllSteps([
    () => device.catalogue.updateState((current) => catalogue ?? current),
    () => cache.storeSummary(summary, clock.getTime()),
  ]);
}
