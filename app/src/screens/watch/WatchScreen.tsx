import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { SupportedWatches } from '@/components/watch/SupportedWatches';
import { useWatchConnection } from '@/hooks/watch/useWatchConnection';
import type { ScreenProps } from '@/navigation/routes';
import { FailedTransferList } from './FailedTransferList';
import { WatchStatusPanel } from './WatchStatusPanel';

const RECORDING_STEPS = [
  { name: 'start', icon: 'numeric-1-circle-outline' },
  { name: 'surf', icon: 'numeric-2-circle-outline' },
  { name: 'end', icon: 'numeric-3-circle-outline' },
] as const;

export function WatchScreen({ navigation }: ScreenProps<'Watch'>): ReactElement {
  const { t } = useTranslation('watch');
  const status = useWatchConnection();
  return (
    <ScreenLayout title={t('title')}>
      <WatchStatusPanel status={status} />
      <FailedTransferList />
      {status !== 'unsupported' && (
        <>
          <SectionHeading title={t('steps.heading')} />
          <ListGroup>
            {RECORDING_STEPS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`steps.${name}.title`)}
                subtitle={t(`steps.${name}.text`)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeading title={t('devices.heading')} />
      <SupportedWatches onOpenSessions={() => navigation.popTo('Tabs', { screen: 'Sessions' })} />
    </ScreenLayout>
  );
}
