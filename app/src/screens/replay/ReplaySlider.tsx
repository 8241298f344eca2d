import type { Ride } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrubArea } from '@/components/ScrubArea';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { colors, radii, sizes, space } from '@/theme';
import { sessionSizes } from '@/theme/sessions';
import { SpeedProfile } from './SpeedProfile';

type Props = {
  ride: Ride;
  fraction: number;
  valueText: string;
  onChange: (fraction: number) => void;
};

const { sliderThumb: THUMB_SIZE, speedProfileHeight } = sessionSizes;
const KEYBOARD_STEP_S = 1;

/** The speed profile and the slider below it, which are one touch target on one time axis. */
export function ReplaySlider({ ride, ...scrubProps }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { width, onLayout } = useLayoutWidth();
  const offset = scrubProps.fraction * width;
  const translation = { transform: [{ translateX: offset }] };
  return (
    <ScrubArea
      {...scrubProps}
      label={t('replay.sliderLabel')}
      step={KEYBOARD_STEP_S / ride.durationS}
      inset={THUMB_SIZE / 2}
    >
      <View onLayout={onLayout} style={styles.timeline}>
        <View style={styles.profile}>
          {width > 0 && <SpeedProfile ride={ride} width={width} />}
        </View>
        <View style={[styles.cursor, translation]} />
        <View style={styles.slider}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: offset }]} />
          </View>
          <View style={[styles.thumb, translation]} />
        </View>
      </View>
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  timeline: { marginHorizontal: THUMB_SIZE / 2, marginVertical: space.sm },
  profile: { height: speedProfileHeight },
  cursor: {
    position: 'absolute',
    width: sizes.hairline,
    height: speedProfileHeight,
    backgroundColor: colors.text,
  },
  slider: { height: THUMB_SIZE, justifyContent: 'center' },
  track: {
    height: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.text,
    borderRadius: radii.pill,
  },
});
