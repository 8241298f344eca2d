import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { BrandMark } from '@/components/BrandMark';
import type { GlyphName } from '@/components/Glyph';
import { PillButton } from '@/components/PillButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Typography } from '@/components/Typography';
import { SupportedWatches } from '@/components/watch/SupportedWatches';
import { useUpdateDevicePreferences } from '@/hooks/useDevicePreferences';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { usePermission } from '@/hooks/usePermission';
import { useAccount } from '@/hooks/useRuntime';
import { useWatchStatus } from '@/hooks/watch/useWatchStatus';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';
import { OnboardingArtwork } from './OnboardingArtwork';

const STEPS = ['location', 'health', 'watch', 'account'] as const;
type Step = (typeof STEPS)[number] | 'signedIn';

const STEP_ICONS: Record<Step, GlyphName> = {
  location: 'map-marker-radius',
  health: 'heart-pulse',
  watch: 'watch',
  account: 'cloud-check',
  signedIn: 'account-check',
};

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [stepIndex, setStepIndex] = useState(0);
  const location = usePermission('location');
  const health = useHealthAccess();
  const watch = useWatchStatus();
  const { userId } = useAccount();
  const updatePreferences = useUpdateDevicePreferences();
  const listedStep = STEPS[stepIndex] ?? 'account';
  const step = listedStep === 'account' && userId !== null ? 'signedIn' : listedStep;

  const showNextStep = (): void => setStepIndex((current) => Math.max(current, stepIndex + 1));
  const finishOnboarding = (opensSignIn: boolean): void => {
    void updatePreferences({ hasCompletedOnboarding: true });
    navigation.reset({
      routes: opensSignIn ? [{ name: 'Tabs' }, { name: 'SignIn' }] : [{ name: 'Tabs' }],
    });
  };
  const actions: Record<Step, () => void> = {
    location: () => location.requestPermission().then(showNextStep),
    health: () => health.requestPermission().then(showNextStep),
    watch: showNextStep,
    account: () => finishOnboarding(true),
    signedIn: () => finishOnboarding(false),
  };

  return (
    <ScreenLayout
      // Each step starts scrolled to its top.
      key={step}
      header={
        <View style={styles.header}>
          <BrandMark />
          <Typography variant="numeralSmall" style={styles.appName}>
            {t('common:appName')}
          </Typography>
          <Typography variant="caption">
            {t('progress', { number: stepIndex + 1, total: STEPS.length })}
          </Typography>
        </View>
      }
      footer={
        <>
          <PillButton label={t(`${step}.action`)} onPress={actions[step]} />
          {step === 'account' ? (
            <PillButton
              variant="plain"
              label={t('account.skip')}
              onPress={() => finishOnboarding(false)}
            />
          ) : (
            step !== 'signedIn' && (
              <PillButton variant="plain" label={t('skip')} onPress={showNextStep} />
            )
          )}
        </>
      }
    >
      <OnboardingArtwork icon={STEP_ICONS[step]} />
      <Typography role="heading" variant="title">
        {t(`${step}.title`)}
      </Typography>
      {step === 'watch' ? (
        <>
          <Banner
            tone={watch.isReady ? 'success' : 'info'}
            message={`${watch.label}. ${watch.description}`}
          />
          <SupportedWatches />
        </>
      ) : (
        <>
          <Typography>{t(`${step}.text`, { provider: health.providerName })}</Typography>
          <Typography color="textSecondary">{t(`${step}.detail`)}</Typography>
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.lg,
  },
  appName: { flex: 1 },
});
