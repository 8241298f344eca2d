import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { formatSpotLocation } from '@/components/spots/spotLocation';
import { Typography } from '@/components/Typography';
import type { FavouriteSpot } from '@/hooks/useFavourites';
import { colors, sizes, space } from '@/theme';

type Props = {
  favourite: FavouriteSpot;
  name: string;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
};

export function FavouriteRow({
  favourite: { spot, isLocked },
  name,
  index,
  isLast,
  onMove,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation('favourites');
  const moves = [
    { key: 'top', icon: 'arrow-collapse-up', targetIndex: 0, isDisabled: index === 0 },
    { key: 'up', icon: 'arrow-up', targetIndex: index - 1, isDisabled: index === 0 },
    { key: 'down', icon: 'arrow-down', targetIndex: index + 1, isDisabled: isLast },
  ] as const;
  const getSubtitle = (): string => {
    if (!spot?.active) return t('inactive.label');
    return isLocked ? t('locked') : formatSpotLocation(spot);
  };
  return (
    <Panel testID="favourite-row" style={styles.row}>
      <View style={styles.texts}>
        <Typography variant="bodyStrong" color={isLocked ? 'textMuted' : 'text'} numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="small" color="textMuted" numberOfLines={2}>
          {getSubtitle()}
        </Typography>
      </View>
      <View style={styles.actions}>
        {moves.map(({ key, icon, targetIndex, isDisabled }) => (
          <IconButton
            key={key}
            icon={icon}
            label={t(`move.${key}`, { name })}
            backgroundColor={colors.transparent}
            isDisabled={isDisabled}
            onPress={() => onMove(targetIndex)}
          />
        ))}
        <IconButton
          icon="trash-can-outline"
          label={t('remove.label', { name })}
          color={colors.danger}
          backgroundColor={colors.transparent}
          onPress={onRemove}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the actions wrap below the name.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  texts: { flexGrow: 1, flexBasis: 2 * sizes.row },
  actions: { flexDirection: 'row' },
});
