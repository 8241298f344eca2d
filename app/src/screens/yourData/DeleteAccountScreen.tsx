import { DATA_CATEGORIES, DELETION_MARKER_DAY_COUNT } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { MessageView } from '@/components/MessageView';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useDeleteAccount } from '@/hooks/accountData/useAccountDeletion';
import { useDataExport } from '@/hooks/accountData/useDataExport';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { SignedOutView } from '../account/SignedOutView';
import { CATEGORY_ICONS } from './dataIcons';
import { ExportControls } from './ExportControls';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('accountData');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { providerName } = useHealthAccess();
  const dataExport = useDataExport();
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: useDeleteAccount() });
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (isSuccess) {
    return (
      <ScreenLayout>
        <MessageView
          icon="check"
          title={t('deletion.doneTitle')}
          message={t('deletion.doneMessage')}
        >
          <PillButton
            label={t('deletion.continue')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        </MessageView>
      </ScreenLayout>
    );
  }
  if (user === null && !isPending) return <SignedOutView title={t('deletion.title')} />;
  return (
    <ScreenLayout
      title={t('deletion.title')}
      subtitle={user?.email ?? user?.phoneNumber ?? undefined}
      footer={
        <>
          <ErrorBanner error={error} />
          <PillButton
            label={t('deletion.start')}
            variant="danger"
            isLoading={isPending}
            isDisabled={dataExport.isRunning}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      }
    >
      <Typography color="textSecondary">{t('deletion.introduction')}</Typography>
      <Banner tone="warning" message={t('deletion.billing')} />
      <ExportControls dataExport={dataExport} label={t('export.first')} variant="secondary" />
      <SectionHeading title={t('deletion.removed')} />
      <ListGroup>
        {DATA_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`categories.${category}.title`)}
            subtitle={t(`categories.${category}.contents`)}
          />
        ))}
      </ListGroup>
      <SectionHeading title={t('deletion.retained')} />
      <Panel>
        <Typography variant="small" color="textSecondary">
          {t('deletion.retainedOnDevices', { provider: providerName })}
        </Typography>
        <Typography variant="small" color="textSecondary">
          {t('deletion.retainedOnServer', { dayCount: DELETION_MARKER_DAY_COUNT })}
        </Typography>
      </Panel>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          isDestructive
          // The dialog closes at once, because reauthentication opens a screen.
          onConfirm={() => mutate()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
