import { GLASSY_BELOW_KMH, SURF_RATINGS, WIND_CONDITIONS } from '@alun/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { RatingTag } from '@/components/forecast/RatingTag';
import { WindBadge } from '@/components/forecast/WindBadge';
import { IconButton } from '@/components/IconButton';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

const TOPICS = ['source', 'height', 'rating', 'wind', 'tide'] as const;

const LEGENDS: Partial<Record<(typeof TOPICS)[number], ReactElement[]>> = {
  rating: SURF_RATINGS.map((rating) => <RatingTag key={rating} rating={rating} />),
  wind: WIND_CONDITIONS.map((condition) => <WindBadge key={condition} condition={condition} />),
};

/** Opens the "About this forecast" sheet. */
export function AboutForecastButton(): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatSpeed } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-variant"
        label={t('about.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog presentation="sheet" title={t('about.title')} onClose={() => setIsOpen(false)}>
          {TOPICS.map((topic) => (
            <View key={topic} style={styles.topic}>
              <Typography role="heading" aria-level={2} variant="bodyStrong">
                {t(`about.${topic}Title`)}
              </Typography>
              {LEGENDS[topic] && <View style={styles.legend}>{LEGENDS[topic]}</View>}
              <Typography variant="small" color="textSecondary">
                {t(`about.${topic}`, { glassySpeed: formatSpeed(GLASSY_BELOW_KMH).text })}
              </Typography>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topic: { gap: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
