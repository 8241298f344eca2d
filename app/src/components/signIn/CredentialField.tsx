import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { translateErrorReason } from '@/i18n';
import { colors } from '@/theme';
import { codeInputStyle } from '@/theme/signIn';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

type FieldKind = 'email' | 'phone' | 'currentPassword' | 'newPassword' | 'code';

type Props<Values extends FieldValues> = TextInputProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
  kind: FieldKind;
  label?: string;
  hint?: string;
};

const INPUT_PROPS: Record<FieldKind, TextInputProps> = {
  email: { inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  currentPassword: { autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { autoComplete: 'new-password', secureTextEntry: true },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code', style: codeInputStyle },
};

/** A form field with the keypad, autofill and label of its `kind`, and its translated error. */
export function CredentialField<Values extends FieldValues>({
  control,
  name,
  kind,
  label,
  onChangeText,
  ...fieldProps
}: Props<Values>): ReactElement {
  const { t, i18n } = useTranslation('signIn');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const { secureTextEntry, ...inputProps } = INPUT_PROPS[kind];
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      icon={fieldProps.readOnly ? 'lock-outline' : undefined}
      {...inputProps}
      {...fieldProps}
      ref={ref}
      label={label ?? t(`fields.${kind}`)}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={error && translateErrorReason(i18n, error.message ?? null)}
      secureTextEntry={secureTextEntry && !isRevealed}
      accessory={
        secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            color={colors.textSecondary}
            backgroundColor={colors.transparent}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
    />
  );
}
