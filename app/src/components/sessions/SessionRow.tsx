import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackupState } from '@/hooks/sessions/useBackupState';
import { useFormat } from '@/hooks/useFormat';
import type { LocalSession } from '@/storage/sessions/readSessions';
import { colors, sizes, space } from '@/theme';
import { Glyph } from '../Glyph';
import { Panel } from '../Panel';
import { Typography } from '../Typography';
import { BACKUP_APPEARANCE } from './backupAppearance';
import { STAR_RATINGS, StarGlyph } from './StarGlyph';

type Props = { session: LocalSession };

/** Opens the Session screen when pressed. */
export const SessionRow = memo(function SessionRow({ session }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { formatDate, formatNumber, formatSeconds } = useFormat();
  const backupState = useBackupState(session);
  const { icon, color } = BACKUP_APPEARANCE[backupState];
  const { id, startedAt, timeZone, waveCount, rating } = session;
  const spotName = session.spotName ?? t('noSpot');
  const date = `${formatDate(startedAt, timeZone, 'fullDate')} · ${formatDate(startedAt, timeZone, 'time')}`;
  const waveUnit = t('waveUnit', { count: waveCount });
  const longestRide = t('longestRide', {
    duration: formatSeconds(waveCount > 0 ? session.longestRideS : null).text,
  });
  const backupLabel = t(`backup.${backupState}.label`);
  const labels = [
    spotName,
    date,
    `${waveCount} ${waveUnit}`,
    waveCount > 0 && longestRide,
    rating !== null && t('starCount', { count: rating }),
    backupLabel,
  ];

  return (
    <Panel
      testID="session-row"
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Session', { sessionId: id })}
    >
      <View style={styles.summary}>
        <View style={styles.titles}>
          <Typography variant="heading" numberOfLines={2}>
            {spotName}
          </Typography>
          <Typography variant="small" color="textSecondary">
            {date}
          </Typography>
        </View>
        <View style={styles.waveCount}>
          <Typography variant="numeral" color="accent">
            {formatNumber(waveCount)}
          </Typography>
          <Typography variant="caption">{waveUnit}</Typography>
        </View>
      </View>
      <View style={styles.details}>
        <Typography variant="smallStrong">{longestRide}</Typography>
        <View style={styles.stars}>
          {rating !== null &&
            STAR_RATINGS.map((star) => (
              <StarGlyph key={star} isFilled={star <= rating} size={sizes.iconSmall} />
            ))}
        </View>
        <View style={styles.backup}>
          <Glyph name={icon} size={sizes.iconSmall} color={colors[color]} />
          <Typography variant="small" color={color}>
            {backupLabel}
          </Typography>
        </View>
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: space.xxs },
  waveCount: { alignItems: 'flex-end', marginVertical: -space.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    borderTopColor: colors.border,
    borderTopWidth: sizes.hairline,
  },
  stars: { flexDirection: 'row', flexGrow: 1 },
  backup: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
