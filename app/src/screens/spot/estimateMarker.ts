import type { DataSource } from '@alun/core';

/** Prefixes a seasonal estimate with a tilde, where there is no room for its label and range. */
export function markEstimate(text: string, source: DataSource | null): string {
  return source === 'climatology' ? `~${text}` : text;
}
