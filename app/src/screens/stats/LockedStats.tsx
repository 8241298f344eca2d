import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/MessageView';
import { PillButton } from '@/components/PillButton';

/** Opens the Paywall each time the tab is selected, and remains when the Paywall is closed. */
export function LockedStats(): ReactElement {
  const { t } = useTranslation(['stats', 'sessions']);
  const navigation = useNavigation();
  // Unlike focus, the selected tab does not change when the Paywall closes, so this cannot loop.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Stats');
  useEffect(() => {
    if (isSelected && navigation.isFocused()) navigation.navigate('Paywall');
  }, [isSelected, navigation]);

  return (
    <MessageView icon="chart-bar" title={t('locked.title')} message={t('locked.message')}>
      <PillButton label={t('sessions:seePro')} onPress={() => navigation.navigate('Paywall')} />
    </MessageView>
  );
}
