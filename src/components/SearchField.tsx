import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { sizes, spacing } from '@/themes';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame, type InputFrameProps } from './InputFrame';

interface SearchFieldProps extends InputFrameProps {
  value: string;
  onChangeText: (text: string) => void;
  /** For a field that a button opens. Android's back button calls it. */
  onClose?: () => void;
}

/** A search input with the screen gutter. `label` is also its placeholder. */
export function SearchField({ onClose, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const isScreenFocused = useIsFocused();
  useHardwareBack(isScreenFocused ? onClose : undefined);
  const clearButton = (
    <IconButton
      icon="x"
      label={t('clear')}
      color="textMuted"
      size={18}
      onPress={() => inputProps.onChangeText('')}
    />
  );
  return (
    <View style={styles.container}>
      <InputFrame
        role="searchbox"
        placeholder={inputProps.label}
        enterKeyHint="search"
        leading={<Icon name="search" size={18} color="textMuted" />}
        trailing={inputProps.value !== '' && clearButton}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
