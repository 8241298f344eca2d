import { searchSpots, type Session, type Spot } from '@alun/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { MessageView } from '@/components/MessageView';
import { PillButton } from '@/components/PillButton';
import { formatSpotLocation, sortByDistance } from '@/components/spots/spotLocation';
import { TextField } from '@/components/TextField';
import { useSessionActions } from '@/hooks/sessions/useSessionActions';
import { useSpot, useSpots } from '@/hooks/useSpots';
import { space } from '@/theme';

type Props = { session: Session; onClose: () => void };

/** A wrong spot is usually a neighbour of the right one, so the nearest come first. */
function sortSuggestions(spots: readonly Spot[], currentSpot: Spot | null): Spot[] {
  if (currentSpot !== null) return sortByDistance(spots, currentSpot);
  return [...spots].sort((left, right) => left.name.localeCompare(right.name));
}

export function SpotPicker({ session: { id, spotId }, onClose }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const spots = useSpots();
  const currentSpot = useSpot(spotId);
  const { changeSpot } = useSessionActions(id);
  const { mutate: selectSpot, error } = useMutation({ mutationFn: changeSpot, onSuccess: onClose });
  const [query, setQuery] = useState('');
  const suggestions = useMemo(() => sortSuggestions(spots, currentSpot), [spots, currentSpot]);
  return (
    <Dialog
      presentation="sheet"
      isScrollable={false}
      title={t('spot.title')}
      onClose={onClose}
      footer={
        spotId !== null && (
          <PillButton
            variant="secondary"
            label={t('spot.clear')}
            onPress={() => selectSpot(null)}
          />
        )
      }
    >
      <TextField
        isLabelHidden
        icon="magnify"
        label={t('spot.search')}
        placeholder={t('spot.search')}
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <ErrorBanner error={error} />
      <FlatList
        data={query.trim() === '' ? suggestions : searchSpots(spots, query)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item: spot }) => (
          <ListRow
            title={spot.name}
            subtitle={formatSpotLocation(spot)}
            value={spot.id === spotId ? t('spot.current') : undefined}
            accessory={null}
            onPress={() => selectSpot(spot)}
          />
        )}
        ListEmptyComponent={
          <MessageView icon="magnify" title={t('spot.noMatch')} message={t('spot.noMatchHint')} />
        }
      />
    </Dialog>
  );
}

// Cancels the rows' padding, so their text lines up with the title.
const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
