import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AccountScope } from '@/runtime/accountScope';
import type { AppRuntime } from '@/runtime/appRuntime';
import type { NoticeStore } from '@/runtime/noticeStore';
import type { AppServices } from '@/services/appServices';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useNotices(): NoticeStore {
  return useRuntime().notices;
}

/** The signed-in account's scope, or the guest's. */
export function useAccount(): AccountScope {
  return useStore(useRuntime().activeAccount);
}
