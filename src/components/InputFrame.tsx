import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fontFamilies, sizes, spacing } from '@/themes';

import { MAX_FONT_SCALE } from './AppText';

export interface InputFrameProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The filled box that FormField and SearchField share. */
export function InputFrame({
  label,
  hasError = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputFrameProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.textMuted },
  invalid: { borderColor: colors.record },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
  },
});
