import { createNavigationContainerRef } from '@react-navigation/native';
import { PRIVACY_POLICY_LINK } from '@/services/appLinks';
import type { StackRoutes } from './routes';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Health Connect opens the privacy policy through this link. */
export function openAppLink(url: string | null): void {
  if (url === PRIVACY_POLICY_LINK) navigationRef.navigate('Legal', { document: 'privacy' });
}
