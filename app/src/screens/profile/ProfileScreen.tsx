import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { HealthSwitchRow } from '@/components/HealthSwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { usePlanSummary } from '@/hooks/billing/usePlanSummary';
import { useSignOut } from '@/hooks/signIn/useSignOut';
import { useLanguage } from '@/hooks/useDevicePreferences';
import { usePlan } from '@/hooks/usePlan';
import { useAccount } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useUnreadableRecordCount } from '@/hooks/useUnreadableRecordCount';
import { useWatchStatus } from '@/hooks/watch/useWatchStatus';
import { AccountCard } from './AccountCard';
import { LANGUAGE_NAMES } from './languageNames';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'watch']);
  const navigation = useNavigation();
  const { userId, syncTask } = useAccount();
  const hasSyncFailed = useStore(syncTask.status, ({ failureReason }) => failureReason !== null);
  const { plan } = usePlan();
  const planSummary = usePlanSummary();
  const { heightUnit, speedUnit, tempUnit } = useSettings();
  const language = useLanguage();
  const watch = useWatchStatus();
  const unreadableCount = useUnreadableRecordCount();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const unitNames = [heightUnit, speedUnit, tempUnit].map((unit) => t(`common:units.${unit}`));

  return (
    <ScreenLayout isTab title={t('common:tabs.Profile')}>
      <AccountCard />
      {hasSyncFailed && (
        <Banner
          tone="warning"
          message={t('account.syncFailed')}
          action={{ label: t('common:retry'), onPress: syncTask.runNow }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('unreadable', { count: unreadableCount })} />
      )}
      <ListGroup>
        <ListRow
          icon="star-four-points-outline"
          title={t(`plan.${plan}`)}
          subtitle={planSummary ?? t('plan.offer')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListGroup>
      <SectionHeading title={t('settings')} />
      <ListGroup>
        <ListRow
          icon="ruler"
          title={t('units.title')}
          subtitle={[...unitNames, LANGUAGE_NAMES[language]].join(' · ')}
          onPress={() => navigation.navigate('UnitsDisplay')}
        />
        <HealthSwitchRow />
        <ListRow
          icon="watch"
          title={t('watch:title')}
          subtitle={watch.label}
          onPress={() => navigation.navigate('Watch')}
        />
      </ListGroup>
      <SectionHeading title={t('more')} />
      <ListGroup>
        <ListRow
          icon="shield-account-outline"
          title={t('yourData')}
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        {userId !== null && (
          <ListRow
            icon="logout"
            title={t('signOut.action')}
            isDestructive
            accessory={null}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        )}
      </ListGroup>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.action')}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </ScreenLayout>
  );
}
