import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function OnboardingScreen(): ReactElement {
  return <ScreenLayout title="Onboarding">{null}</ScreenLayout>;
}
