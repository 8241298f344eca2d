import { downloadChangesContract } from '@alun/core';
import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { getRuntime } from '@/runtime/appRuntime';
import { createMemoryStore } from '../support/memoryStore';

vi.mock('firebase/auth', () => ({ onAuthStateChanged: vi.fn(), signOut: vi.fn() }));
vi.mock('firebase/functions', () => ({
  // The answer of `onCall` to an expired ID token, before any handler runs.
  httpsCallable: () => () =>
    Promise.reject({ code: 'functions/unauthenticated', message: 'Unauthenticated' }),
}));

it('forces a refresh of an ID token that has expired by the server clock only', async () => {
  const currentUser = { uid: 'user', getIdToken: vi.fn(async () => 'token') };
  const runtime = await getRuntime({
    firebase: { auth: { currentUser, authStateReady: async () => {} }, functions: {} },
    connectivity: createStore(() => ({ isOnline: true })),
    keyValueStore: createMemoryStore(),
    clock: { getTime: () => 0 },
    billing: null,
  });
  await runtime.activateAccount('user');
  const { api, closeScope } = runtime.activeAccount.getState();
  await expect(api.callOperation(downloadChangesContract, { cursor: null })).rejects.toThrow();
  closeScope();
  await vi.waitFor(() => expect(currentUser.getIdToken).toHaveBeenCalledWith(true));
});
