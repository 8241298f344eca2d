import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { SectionHeading } from '@/components/SectionHeading';
import { useFormat } from '@/hooks/useFormat';
import type { accountData } from '@/i18n/messages';
import { space } from '@/theme';

type CountName = keyof typeof accountData.en.counts;

type Props<Name extends CountName> = {
  query: Pick<UseQueryResult, 'error' | 'refetch'> & {
    data: Record<NoInfer<Name>, number> | undefined;
  };
  names: Name[];
};

/** What this phone holds. A count is a dash until it is read. */
export function CountPanel<Name extends CountName>({ query, names }: Props<Name>): ReactElement {
  const { t } = useTranslation('accountData');
  const { formatNumber } = useFormat();
  const getCaption = (name: CountName): string => t(`counts.${name}`);
  return (
    <>
      <SectionHeading title={t('sections.phone')} />
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      <Panel style={styles.grid}>
        {names.map((name) => (
          <Readout
            key={name}
            size="small"
            testID={`data-${name}`}
            caption={getCaption(name)}
            value={formatNumber(query.data?.[name])}
            style={styles.cell}
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  cell: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between' },
});
