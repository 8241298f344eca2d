import { findNearest, type Position, type WatchFavourite } from '@alun/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { PillButton } from '@/components/PillButton';
import { sizes, space } from '@/theme';
import type { FaceLocale } from './faceLocale';
import { FaceReadout } from './FaceReadout';

type Props = FaceLocale & {
  favourites: readonly WatchFavourite[];
  position: Position | null;
  onStart: (favourite: WatchFavourite | null) => void;
};

export function StartView({
  messages,
  format,
  favourites,
  position,
  onStart,
}: Props): ReactElement {
  // Undefined until the user chooses; null is the choice of no spot.
  const [chosenSpotId, setChosenSpotId] = useState<string | null>();
  const [isListOpen, setIsListOpen] = useState(false);
  const nearest = (position && findNearest(position, favourites)?.item) ?? favourites[0] ?? null;
  const selected =
    chosenSpotId === null
      ? null
      : (favourites.find(({ spotId }) => spotId === chosenSpotId) ?? nearest);

  if (isListOpen) {
    return (
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.list}>
        {[...favourites, null].map((favourite) => (
          <PillButton
            key={favourite?.spotId ?? ''}
            label={favourite?.name ?? messages.noSpot}
            variant={favourite === selected ? 'primary' : 'secondary'}
            style={styles.spot}
            onPress={() => {
              setChosenSpotId(favourite?.spotId ?? null);
              setIsListOpen(false);
            }}
          />
        ))}
      </ScrollView>
    );
  }
  const spotName = selected?.name ?? messages.noSpot;
  return (
    <>
      <PillButton
        label={spotName}
        accessibilityLabel={`${messages.spot}: ${spotName}`}
        icon="map-marker"
        variant="secondary"
        style={styles.spot}
        onPress={() => setIsListOpen(true)}
      />
      {selected?.waterTempC === undefined ? (
        <View style={styles.logo}>
          <BrandMark size={sizes.illustration} />
        </View>
      ) : (
        <FaceReadout
          {...format.formatTemperature(selected.waterTempC)}
          caption={messages.waterEstimate}
        />
      )}
      <PillButton label={messages.start} icon="play" onPress={() => onStart(selected)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  spot: { minHeight: sizes.touchTarget, paddingHorizontal: space.sm, paddingVertical: 0 },
  logo: { alignItems: 'center' },
});
