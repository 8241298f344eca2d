import type { Position } from '@alun/core';
import type { PermissionGate } from '../permission';

/** The phone's position only sorts spots by distance. It is never stored or sent. */
export interface LocationService extends PermissionGate {
  getPosition(): Promise<Position>;
}
