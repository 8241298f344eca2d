import { getMapSummaryContract, type ResponseOf } from '@alun/core';
import type { ApiClient } from './apiClient';

/** The summary and the catalogue are about 180 KB, which takes 26 s at 55 kbit/s. */
const TIMEOUT_MS = 45_000;

/** The request names no spot, so it reveals nothing about the phone's position. */
export function fetchMapSummary(
  api: ApiClient,
  catalogueVersion: string | null,
): Promise<ResponseOf<typeof getMapSummaryContract>> {
  return api.callOperation(getMapSummaryContract, { catalogueVersion }, TIMEOUT_MS);
}
