import type { Session } from '@alun/core';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STAR_RATINGS, StarGlyph } from '@/components/sessions/StarGlyph';
import { Touchable } from '@/components/Touchable';
import { useSessionActions } from '@/hooks/sessions/useSessionActions';
import { useNotices } from '@/hooks/useRuntime';
import { sizes } from '@/theme';

type Props = { session: Session };

/** Pressing the selected star again clears the rating. */
export function StarRating({ session: { id, rating } }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { saveRating } = useSessionActions(id);
  const { showError } = useNotices();
  return (
    <View role="radiogroup" aria-label={t('rating.label')} style={styles.stars}>
      {STAR_RATINGS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-label={t('starCount', { count: star })}
          aria-checked={star === rating}
          accessibilityHint={star === rating ? t('rating.clearHint') : undefined}
          onPress={() => saveRating(star === rating ? null : star).then(selectionAsync, showError)}
          style={styles.star}
        >
          <StarGlyph isFilled={star <= (rating ?? 0)} size={sizes.iconLarge} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { width: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
