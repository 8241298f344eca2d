import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useDataErasure } from '@/hooks/accountData/useDataErasure';
import { useDataExport } from '@/hooks/accountData/useDataExport';
import { useAccount } from '@/hooks/useRuntime';
import { BackupPanel } from './BackupPanel';
import { CategoryGrid } from './CategoryGrid';
import { ErasureRow } from './ErasureRow';
import { ExportControls } from './ExportControls';

export function YourDataScreen(): ReactElement {
  const { t } = useTranslation(['accountData', 'legal']);
  const navigation = useNavigation();
  const isSignedIn = useAccount().userId !== null;
  const dataExport = useDataExport();
  const { eraseGuestData } = useDataErasure();
  return (
    <ScreenLayout title={t('title')}>
      <Typography color="textSecondary">
        {t(isSignedIn ? 'introduction' : 'guestIntroduction')}
      </Typography>
      <CategoryGrid />
      <SectionHeading title={t('export.title')} />
      <Panel>
        <Typography color="textSecondary">{t('export.description')}</Typography>
        <ExportControls dataExport={dataExport} label={t('export.start')} variant="primary" />
      </Panel>
      {isSignedIn && <BackupPanel dataExport={dataExport} />}
      <SectionHeading title={t('sections.privacy')} />
      <ListGroup>
        <ListRow
          icon="shield-lock-outline"
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        {isSignedIn ? (
          <ListRow
            icon="account-remove-outline"
            title={t('deletion.title')}
            isDestructive
            isDisabled={dataExport.isRunning}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        ) : (
          <ErasureRow
            target="guestData"
            onErase={() => {
              dataExport.cancelExport();
              return eraseGuestData();
            }}
          />
        )}
      </ListGroup>
    </ScreenLayout>
  );
}
