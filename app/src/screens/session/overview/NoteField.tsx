import { MAX_NOTE_LENGTH } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import type { NoteDraft } from '@/hooks/sessions/useNoteDraft';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

type Props = { noteDraft: NoteDraft };

/** It sets no `maxLength`, which counts UTF-16 units and silently truncates pasted text. */
export function NoteField({ noteDraft }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const { formatNumber } = useFormat();
  const { text, characterCount, isUnsaved, errorMessage, canRetry, changeText, saveDraft } =
    noteDraft;
  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onBlur={saveDraft}
      />
      <View style={styles.status}>
        <Typography variant="small" color="textMuted">
          {text !== '' && !isUnsaved && t('note.saved')}
        </Typography>
        <Typography variant="small" color="textMuted" isTabular>
          {`${formatNumber(characterCount)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        </Typography>
      </View>
      {canRetry && <PillButton variant="secondary" label={t('note.save')} onPress={saveDraft} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  status: { flexDirection: 'row', justifyContent: 'space-between' },
});
