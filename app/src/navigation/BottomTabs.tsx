import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { colors, radii, sizes, space } from '@/theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, GlyphName> = {
  Home: 'waves',
  Map: 'map-outline',
  Sessions: 'surfing',
  Stats: 'chart-bar',
  Profile: 'account-outline',
};

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const selectTab = (): void => {
          // Screens listen for tabPress to scroll to their top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tabs.${name}`)}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Glyph name={TAB_ICONS[name]} color={colors[color]} />
            <Typography
              variant="tabLabel"
              color={color}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {t(`tabs.${name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.canvas,
    borderTopColor: colors.border,
    borderTopWidth: sizes.hairline,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingBottom: space.sm },
  indicator: {
    width: space.xxl,
    height: space.xxs,
    marginBottom: space.xs,
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.accent },
});
