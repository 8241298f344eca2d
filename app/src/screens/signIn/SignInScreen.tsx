import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/ScreenLayout';

export function SignInScreen(): ReactElement {
  return <ScreenLayout title="SignIn">{null}</ScreenLayout>;
}
