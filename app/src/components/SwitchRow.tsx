import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { colors } from '@/theme';
import type { GlyphName } from './Glyph';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** `activeThumbColor` is react-native-web's name for the thumb colour while on. */
const SWITCH_COLORS = {
  trackColor: { false: colors.borderStrong, true: colors.accent },
  thumbColor: colors.text,
  activeThumbColor: colors.text,
};

/** The platform switch is under 44 points tall, so a press anywhere on the row toggles it. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessory={
        <>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onChange(!isOn)}
            style={StyleSheet.absoluteFill}
          />
          <Switch
            {...SWITCH_COLORS}
            aria-label={rowProps.title}
            value={isOn}
            onValueChange={onChange}
          />
        </>
      }
    />
  );
}
