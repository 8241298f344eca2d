import { ApiError } from '@alun/core';
import type { Connectivity } from '@/services/connectivity/connectivity';

export function assertOnline(connectivity: Connectivity): void {
  if (!connectivity.getState().isOnline)
    throw new ApiError('unavailable', 'offline', 'the device has no connection');
}
