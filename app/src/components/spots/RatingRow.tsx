import type { CurrentConditions } from '@alun/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { RatingTag } from '../forecast/RatingTag';
import { UpdatedLabel } from '../forecast/UpdatedLabel';

type Props = { conditions: CurrentConditions; timeZone: string };

/** The current rating, and the time of the forecast behind it. */
export function RatingRow({ conditions: { rating, hour }, timeZone }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <RatingTag rating={rating} />
      <UpdatedLabel fetchedAt={hour.fetchedAt} timeZone={timeZone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
