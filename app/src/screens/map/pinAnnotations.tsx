import type { Position, Spot } from '@alun/core';
import { StyleSheet, View } from 'react-native';
import type { ConditionsBySpotId } from '@/hooks/map/useSummaryConditions';
import type { MapAnnotation } from '@/services/map/mapView';
import { colors, radii } from '@/theme';
import { mapSizes } from '@/theme/map';
import { ClusterPin } from './ClusterPin';
import type { SpotCluster } from './spotClusters';
import { SpotPin } from './SpotPin';

interface PinOptions {
  conditionsBySpotId: ConditionsBySpotId;
  selectedSpot: Spot | undefined;
  onSelectSpot: (spot: Spot) => void;
  onExpandCluster: () => void;
}

export function createPinAnnotation(
  { id, position, spots }: SpotCluster,
  { conditionsBySpotId, selectedSpot, onSelectSpot, onExpandCluster }: PinOptions,
): MapAnnotation {
  const spot = spots.length === 1 ? spots[0] : undefined;
  const isSelected = spot !== undefined && spot === selectedSpot;
  const view = spot ? (
    <SpotPin
      spot={spot}
      conditions={conditionsBySpotId.get(spot.id)}
      isSelected={isSelected}
      onPress={() => onSelectSpot(spot)}
    />
  ) : (
    <ClusterPin spots={spots} conditionsBySpotId={conditionsBySpotId} onPress={onExpandCluster} />
  );
  return { id, position, isSelected, view };
}

export function createPositionAnnotation(position: Position): MapAnnotation {
  return { id: 'position', position, view: <View style={styles.positionDot} /> };
}

const styles = StyleSheet.create({
  positionDot: {
    width: mapSizes.positionDot,
    height: mapSizes.positionDot,
    backgroundColor: colors.info,
    borderColor: colors.text,
    borderRadius: radii.pill,
    borderWidth: mapSizes.pinBorderWidth,
    pointerEvents: 'none',
  },
});
