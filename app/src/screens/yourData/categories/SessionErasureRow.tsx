import type { ErasureKind } from '@alun/core';
import type { ReactElement } from 'react';
import { useDataErasure } from '@/hooks/accountData/useDataErasure';
import { ErasureRow } from '../ErasureRow';

type Props = { kind: ErasureKind };

export function SessionErasureRow({ kind }: Props): ReactElement {
  const { pendingKinds, eraseSessionData } = useDataErasure();
  return (
    <ErasureRow
      target={kind}
      isPending={pendingKinds.includes(kind)}
      onErase={() => eraseSessionData(kind)}
    />
  );
}
