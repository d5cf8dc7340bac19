import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/themes';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputFrame, type InputFrameProps } from './InputFrame';

interface FieldProps {
  label: string;
  help?: string;
  /** Replaces `help`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its help or error below. */
export function Field({
  label,
  help,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const note = error ?? help;
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText variant="caption" color={error ? 'record' : 'textMuted'} aria-live="polite">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output>
  extends Omit<InputFrameProps, 'style' | 'onBlur'>, Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  isPassword?: boolean;
  onBlur?: () => void;
}

/** A text input bound to react-hook-form. It shows the field's error message as it is. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  help,
  isPassword = false,
  style,
  onBlur,
  onChangeText,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={t(isRevealed ? 'hidePassword' : 'showPassword')}
      color="textMuted"
      size={20}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} help={help} error={error?.message} style={style}>
      <InputFrame
        ref={ref}
        label={label}
        value={value}
        hasError={error !== undefined}
        secureTextEntry={isPassword && !isRevealed}
        trailing={isPassword && revealButton}
        onChangeText={text => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={() => {
          onBlur?.();
          markTouched();
        }}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});
