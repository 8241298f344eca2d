import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useFileImport } from '@/hooks/sessions/useFileImport';
import { ImportDialog } from './ImportDialog';
import { SessionList } from './SessionList';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation(['common', 'fileImport']);
  const navigation = useNavigation();
  const { step, ...importActions } = useFileImport((sessionId) =>
    navigation.navigate('Session', { sessionId }),
  );
  return (
    <ScreenLayout
      isTab
      isScrollable={false}
      title={t('tabs.Sessions')}
      actions={
        <IconButton
          icon="tray-arrow-down"
          label={t('fileImport:action')}
          onPress={importActions.startImport}
        />
      }
    >
      <SessionList onImport={importActions.startImport} />
      {step && <ImportDialog step={step} {...importActions} />}
    </ScreenLayout>
  );
}
