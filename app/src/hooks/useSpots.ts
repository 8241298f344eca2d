import type { Spot } from '@alun/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** The active spots. */
export function useSpots(): Spot[] {
  const { spots } = useStore(useRuntime().device.catalogue);
  return useMemo(() => spots.filter(({ active }) => active), [spots]);
}

/** Also finds an inactive spot. */
export function useSpot(spotId: string | null): Spot | null {
  return useStore(
    useRuntime().device.catalogue,
    ({ spots }) => spots.find(({ id }) => id === spotId) ?? null,
  );
}
