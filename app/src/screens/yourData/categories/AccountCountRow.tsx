import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Readout } from '@/components/Readout';
import { useAccountCounts } from '@/hooks/accountData/useDataCounts';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useRuntime';
import { LOCATION_ICONS } from '../dataIcons';

type Props = { name: 'sessionCount' | 'trackCount' };

/** What the account holds. Renders nothing for the guest. */
export function AccountCountRow({ name }: Props): ReactElement | null {
  const { t } = useTranslation(['accountData', 'common']);
  const { formatNumber } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useAccountCounts();
  if (useAccount().userId === null) return null;
  return (
    <ListGroup>
      <ListRow
        icon={LOCATION_ICONS.account}
        title={t(`accountCounts.${name}`)}
        subtitle={error ? getErrorMessage(error) : undefined}
        accessory={
          error ? (
            <IconButton icon="refresh" label={t('common:retry')} onPress={() => void refetch()} />
          ) : (
            <Readout size="small" testID={`account-${name}`} value={formatNumber(data?.[name])} />
          )
        }
      />
    </ListGroup>
  );
}
