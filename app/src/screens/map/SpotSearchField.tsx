import { MAX_SPOT_NAME_LENGTH } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { colors } from '@/theme';

type Props = { query: string; onChangeQuery: (query: string) => void };

export function SpotSearchField({ query, onChangeQuery }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View style={styles.field}>
      <TextField
        label={t('search.label')}
        isLabelHidden
        icon="magnify"
        placeholder={t('search.label')}
        value={query}
        maxLength={MAX_SPOT_NAME_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeQuery}
        accessory={
          query !== '' && (
            <IconButton
              icon="close-circle"
              label={t('search.clear')}
              color={colors.textSecondary}
              backgroundColor={colors.transparent}
              onPress={() => onChangeQuery('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
