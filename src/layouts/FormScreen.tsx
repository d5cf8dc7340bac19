import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { sizes, spacing } from '@/themes';

import { DetailHeader } from './DetailHeader';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  /** The result and the buttons. They stay above the keyboard unless the window is short. */
  footer: ReactNode;
}

export function FormScreen({
  title,
  footer,
  children,
}: PropsWithChildren<FormScreenProps>): ReactNode {
  const { isShort, isCompact } = useBreakpoint();
  const isFooterPinned = isCompact && !isShort;
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + spacing.lg;
  const scrollRef = useRef<ScrollView>(null);
  const footerHeightRef = useRef(Infinity);

  // A result makes the footer taller, which below the fields can be outside the window.
  function revealTallerFooter({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isFooterPinned && layout.height > footerHeightRef.current + sizes.touchTarget) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    footerHeightRef.current = layout.height;
  }

  const footerView = (
    <View onLayout={revealTallerFooter} style={[styles.column, styles.footer, { paddingBottom }]}>
      {footer}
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
          {!isFooterPinned && footerView}
        </ScrollView>
        {isFooterPinned && footerView}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
  fields: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
});
