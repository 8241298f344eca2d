import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, space } from '@/theme';
import { sessionSizes } from '@/theme/sessions';

type Props = {
  isPlaying: boolean;
  /** Undefined at the first ride. */
  previousRideIndex: number | undefined;
  /** Undefined at the last ride. */
  nextRideIndex: number | undefined;
  onToggle: () => void;
  onSelectRide: (rideIndex: number) => void;
};

export const PlaybackButtons = memo(function PlaybackButtons({
  isPlaying,
  previousRideIndex,
  nextRideIndex,
  onToggle,
  onSelectRide,
}: Props): ReactElement {
  const { t } = useTranslation('sessions');

  function renderSkipButton(direction: 'previous' | 'next', rideIndex?: number): ReactElement {
    return (
      <IconButton
        icon={`skip-${direction}`}
        label={t(`replay.${direction}`)}
        isDisabled={rideIndex === undefined}
        onPress={() => {
          if (rideIndex === undefined) return;
          void selectionAsync();
          onSelectRide(rideIndex);
        }}
      />
    );
  }

  return (
    <View style={styles.buttons}>
      {renderSkipButton('previous', previousRideIndex)}
      <Touchable
        aria-label={t(isPlaying ? 'replay.pause' : 'replay.play')}
        onPress={onToggle}
        style={styles.play}
      >
        <Glyph name={isPlaying ? 'pause' : 'play'} size={sizes.iconLarge} color={colors.onAccent} />
      </Touchable>
      {renderSkipButton('next', nextRideIndex)}
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  play: {
    width: sessionSizes.playButton,
    height: sessionSizes.playButton,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
});
