import {
  DATA_ITEMS,
  DELETION_MARKER_DAY_COUNT,
  listCategoryItems,
  PLAN_LIMITS,
  STORAGE_LOCATIONS,
  type DataCategory,
} from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { ListGroup } from '@/components/ListGroup';
import { Typography } from '@/components/Typography';
import { colors, sizes, space } from '@/theme';
import { LOCATION_ICONS } from './dataIcons';

type Props = { category: DataCategory };

const RETENTION_VALUES = {
  sessionCount: PLAN_LIMITS.free.sessionCount,
  dayCount: DELETION_MARKER_DAY_COUNT,
};

/** The inventory's items of one category: what each is, where it is kept and for how long. */
export function DataItemList({ category }: Props): ReactElement {
  const { t } = useTranslation('accountData');
  return (
    <ListGroup>
      {listCategoryItems(category).map((itemId) => (
        <View key={itemId} style={styles.item}>
          <View>
            <Typography variant="bodyStrong">{t(`items.${itemId}.title`)}</Typography>
            <Typography variant="small" color="textSecondary">
              {t(`items.${itemId}.description`)}
            </Typography>
          </View>
          {STORAGE_LOCATIONS.map((location) => {
            const retention = DATA_ITEMS[itemId].retention[location];
            return (
              retention && (
                <View key={location} style={styles.location}>
                  <Glyph
                    name={LOCATION_ICONS[location]}
                    size={sizes.iconSmall}
                    color={colors.accent}
                  />
                  <Typography variant="small" color="textMuted" style={styles.retention}>
                    <Typography variant="smallStrong">{t(`locations.${location}`)}</Typography>
                    {` · ${t(`retention.${retention}`, RETENTION_VALUES)}`}
                  </Typography>
                </View>
              )
            );
          })}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, padding: space.lg },
  location: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  retention: { flex: 1 },
});
