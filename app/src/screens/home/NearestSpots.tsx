import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdatedLabel } from '@/components/forecast/UpdatedLabel';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { sortByDistance } from '@/components/spots/spotLocation';
import { SpotRow } from '@/components/spots/SpotRow';
import { useSummaryConditions } from '@/hooks/map/useSummaryConditions';
import { usePosition } from '@/hooks/usePosition';
import { useSpots } from '@/hooks/useSpots';

const NEAREST_SPOT_COUNT = 4;

/** Reads the summary of all spots: a request for the nearest ones would reveal the position. */
export function NearestSpots(): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const position = usePosition();
  const allSpots = useSpots();
  const spots = useMemo(
    () => (position ? sortByDistance(allSpots, position).slice(0, NEAREST_SPOT_COUNT) : []),
    [allSpots, position],
  );
  const { conditionsBySpotId, isLoading } = useSummaryConditions(spots);
  const [nearestSpot] = spots;
  if (nearestSpot === undefined) return null;
  const hour = conditionsBySpotId.get(nearestSpot.id)?.hour;
  return (
    <>
      <SectionHeading
        title={t('nearestSpots')}
        accessory={
          hour && <UpdatedLabel fetchedAt={hour.fetchedAt} timeZone={nearestSpot.timeZone} />
        }
      />
      <ListGroup>
        {spots.map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            conditions={conditionsBySpotId.get(spot.id)}
            isLoading={isLoading}
            origin={position}
            onPress={() => navigation.navigate('SpotForecast', { spotId: spot.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
