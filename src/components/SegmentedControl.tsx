import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, sizes, spacing } from '@/themes';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Four segments of four characters then fit a small phone. */
const MAX_TITLE_SCALE = 1.5;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.title}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChecked && styles.checked]}
          >
            <AppText
              color={isChecked ? 'textOnInverse' : 'text'}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.title}
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.radius,
  },
  checked: { backgroundColor: colors.inverse },
  title: { fontFamily: fontFamilies.medium, textAlign: 'center' },
});
