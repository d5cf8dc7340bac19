import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, sizes, spacing } from '@/themes';

import { DetailHeader } from './DetailHeader';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  /** A notice above the buttons. */
  result?: ReactNode;
  /** They stay above the keyboard in a compact window that has the height for it. */
  buttons?: ReactNode;
}

export function FormScreen({
  title,
  result,
  buttons,
  children,
}: PropsWithChildren<FormScreenProps>): ReactNode {
  const { isShort, isCompact, hasLargeText } = useBreakpoint();
  const isFooterFixed = isCompact && !isShort && !hasLargeText;
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + spacing.lg;
  const scrollRef = useRef<ScrollView>(null);

  // Below the fields, a new result can be outside the window.
  function revealResult(): void {
    if (!isFooterFixed) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  const footerView = (
    <View style={[styles.column, styles.footer, isFooterFixed && styles.fixed, { paddingBottom }]}>
      {result ? <View onLayout={revealResult}>{result}</View> : null}
      {buttons}
    </View>
  );
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads.
      keyboardVerticalOffset={-bottom}
      style={styles.container}
    >
      <Screen>
        <View style={styles.column}>
          <DetailHeader title={title} />
        </View>
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View style={[styles.column, styles.fields]}>{children}</View>
          {!isFooterFixed && footerView}
        </ScrollView>
        {isFooterFixed && footerView}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
  fields: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  fixed: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
});
