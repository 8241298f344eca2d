import { useQuery } from '@tanstack/react-query';
import type { PermissionStatus } from '@/services/permission';
import { useRuntime } from './useRuntime';

export interface PermissionState {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
}

export function usePermission(serviceName: 'health' | 'location'): PermissionState {
  const { services, notices, queryClient } = useRuntime();
  const service = services[serviceName];
  const queryKey = ['permission', serviceName];
  const { data: status } = useQuery({ queryKey, queryFn: () => service.getPermission() });
  return {
    status,
    requestPermission: () =>
      service
        .requestPermission()
        .then((answer) => void queryClient.setQueryData(queryKey, answer), notices.showError),
    openSettings: () => service.openSettings().catch(notices.showError),
  };
}
