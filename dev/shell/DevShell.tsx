import { clampValue } from '@alun/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { useLaunch } from '@/hooks/useLaunch';
import { navigationRef } from '@/navigation/navigationRef';
import type { AppServices } from '@/services/appServices';
import { colors, radii, sizes, space } from '@/theme';
import { BillingPanel } from '../billing';
import { SignInPanel } from '../signIn';
import { WatchPanel } from '../watch';
import { DevicePanel } from './DevicePanel';

type Props = { services: AppServices; children: ReactNode };

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PHONE_MAX_HEIGHT = '96%';
const PHONE_RADIUS = 36;
const PANEL_WIDTH = 320;
const TOGGLE_WIDTH = 18;

/** react-native-web appends each Modal to the body; this rule confines it to the phone's frame. */
function createModalRule(panelCount: number): string {
  return `body > div:has([aria-modal]) {
    position: fixed;
    inset: 0 ${panelCount === 1 ? PANEL_WIDTH : 0}px 0 0;
    width: ${PHONE_WIDTH}px;
    height: min(${PHONE_HEIGHT}px, ${PHONE_MAX_HEIGHT});
    margin: auto;
    border-radius: ${PHONE_RADIUS}px;
    contain: paint;
  }`;
}

/** Frames the app as a phone, with the watch simulator and the dev controls beside it. */
export function DevShell({ services, children }: Props): ReactElement {
  const runtime = useLaunch(services);
  const { width } = useWindowDimensions();
  const [isOverlayOpen, setIsOverlayOpen] = useState(false);
  const panelCount = clampValue(Math.floor((width - PHONE_WIDTH) / PANEL_WIDTH), 0, 2);
  const watchPanel = runtime && <WatchPanel runtime={runtime} />;

  // The overlay covers the phone, so it closes when a control changes what the phone shows.
  useEffect(() => {
    if (runtime === null || !isOverlayOpen) return undefined;
    const closeOverlay = (): void => setIsOverlayOpen(false);
    const unsubscribers = [
      navigationRef.addListener('state', closeOverlay),
      runtime.activeAccount.subscribe(closeOverlay),
      runtime.notices.current.subscribe((notice) => notice !== null && closeOverlay()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [runtime, isOverlayOpen]);

  return (
    <View style={styles.window}>
      {panelCount > 0 && <style>{createModalRule(panelCount)}</style>}
      {panelCount === 2 && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          {watchPanel}
        </ScrollView>
      )}
      <View testID="phone" style={panelCount === 0 ? styles.fullScreen : styles.phoneFrame}>
        {children}
      </View>
      {runtime && (panelCount > 0 || isOverlayOpen) && (
        <ScrollView
          testID="dev-controls"
          style={panelCount === 0 ? styles.overlay : styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          {panelCount < 2 && watchPanel}
          <SignInPanel runtime={runtime} />
          <BillingPanel />
          <DevicePanel />
        </ScrollView>
      )}
      {runtime && panelCount === 0 && (
        <Pressable
          testID="dev-toggle"
          role="button"
          aria-label="Dev controls"
          aria-expanded={isOverlayOpen}
          onPress={() => setIsOverlayOpen(!isOverlayOpen)}
          style={styles.toggle}
        >
          <Glyph name={isOverlayOpen ? 'close' : 'watch'} size={sizes.iconSmall} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.panel,
  },
  fullScreen: { flex: 1, overflow: 'hidden' },
  phoneFrame: {
    width: PHONE_WIDTH,
    height: PHONE_HEIGHT,
    maxHeight: PHONE_MAX_HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    boxSizing: 'content-box',
    borderColor: colors.borderStrong,
    borderRadius: PHONE_RADIUS,
    borderWidth: sizes.hairline,
  },
  panel: { width: PANEL_WIDTH, flexGrow: 0 },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
  panelContent: { gap: space.md, padding: space.edge },
  // Narrower than the screen's edge padding, so it covers no content.
  toggle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: TOGGLE_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
});
