import { listPasskeysContract, removePasskeyContract, type PasskeySummary } from '@alun/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addPasskey } from '@/api/authAccount';
import type { PasskeyProvider } from '@/services/passkeys/passkeyProvider';
import { useAccount } from '../useRuntime';
import { useAuthContext } from './useAuthContext';
import { useRunWithRecentSignIn } from './useRunWithRecentSignIn';

interface Passkeys {
  query: UseQueryResult<PasskeySummary[]>;
  addPasskey(provider: PasskeyProvider): Promise<void>;
  removePasskey(passkeyId: string): Promise<void>;
}

export function usePasskeys(): Passkeys {
  const { api, queryKey, userId } = useAccount();
  const context = useAuthContext();
  const runWithRecentSignIn = useRunWithRecentSignIn();
  const query = useQuery({
    queryKey: [queryKey, 'passkeys'],
    queryFn: async () => (await api.callOperation(listPasskeysContract, {})).passkeys,
    enabled: userId !== null,
  });
  return {
    query,
    async addPasskey(provider) {
      await runWithRecentSignIn(() => addPasskey(context, provider));
      await query.refetch();
    },
    async removePasskey(passkeyId) {
      await api.callOperation(removePasskeyContract, { passkeyId });
      await query.refetch();
    },
  };
}
