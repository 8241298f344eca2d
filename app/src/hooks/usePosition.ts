import { MINUTE_MS, type Position } from '@alun/core';
import { useQuery } from '@tanstack/react-query';
import { usePermission } from './usePermission';
import { useServices } from './useRuntime';

/** The phone's position, or null without permission or a fix. It stays in memory. */
export function usePosition(): Position | null {
  const { location } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const { data } = useQuery({
    queryKey: ['position'],
    queryFn: () => location.getPosition(),
    enabled: isGranted,
    staleTime: 5 * MINUTE_MS,
  });
  return isGranted ? (data ?? null) : null;
}
