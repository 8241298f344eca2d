import type { Position } from '@alun/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePermission } from '../usePermission';
import { useServices } from '../useRuntime';

/** Asks for the permission if necessary. The result is null when it is refused. */
export function useRequestPosition(): UseMutationResult<Position | null, Error, void> {
  const { location } = useServices();
  const { requestPermission } = usePermission('location');
  return useMutation({
    mutationFn: async () => {
      await requestPermission();
      return (await location.getPermission()) === 'granted' ? location.getPosition() : null;
    },
  });
}
