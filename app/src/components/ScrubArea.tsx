import { clampValue } from '@alun/core';
import { useMemo, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

type Props = {
  label: string;
  /** The current position, from 0 at the left edge to 1 at the right edge. */
  fraction: number;
  valueText: string;
  /** The change of `fraction` per arrow key or screen reader gesture. */
  step: number;
  /** Keep its identity stable, or the gesture is rebuilt on every render. */
  onChange: (fraction: number) => void;
  /** Horizontal space at each edge that lies outside the 0 to 1 range. */
  inset?: number;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const PAN_ACTIVATION_OFFSET = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes its children a horizontal slider for touch, keyboard and screen readers. Vertical drags still scroll. */
export function ScrubArea({
  label,
  fraction,
  valueText,
  step,
  onChange,
  inset = 0,
  children,
  style,
}: Props): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const gesture = useMemo(() => {
    const handleTouch = ({ x }: { x: number }): void => {
      if (width > 2 * inset) onChange(clampValue((x - inset) / (width - 2 * inset), 0, 1));
    };
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
        .onStart(handleTouch)
        .onUpdate(handleTouch),
      Gesture.Tap().runOnJS(true).onStart(handleTouch),
    );
  }, [width, inset, onChange]);

  const moveBy = (delta: number): void => onChange(clampValue(fraction + delta, 0, 1));
  const keyDeltas: Record<string, number> = {
    ArrowLeft: -step,
    ArrowDown: -step,
    ArrowRight: step,
    ArrowUp: step,
    Home: -1,
    End: 1,
  };
  // React Native's View types omit onKeyDown, which browsers support.
  const keyboardProps = {
    onKeyDown: (event: KeyboardEvent): void => {
      const delta = keyDeltas[event.key];
      if (delta === undefined) return;
      event.preventDefault();
      moveBy(delta);
    },
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...keyboardProps}
        accessible
        collapsable={false}
        tabIndex={0}
        // iOS gives the adjustable trait to this role only, not to role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'increment' ? step : -step)
        }
        onLayout={onLayout}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
