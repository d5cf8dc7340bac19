import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { colors, sizes, spacing } from '@/themes';

const ENTER_DURATION_MS = 200;
const ENTER_DISTANCE = 64;
const DISMISS_DRAG_DISTANCE = 80;
const DOUBLE_TAP_INTERVAL_MS = 350;

interface SheetProps {
  onClose: () => void;
  /** Widens the centred dialog for content in two columns. */
  hasColumns?: boolean;
}

/** Covers its parent: a bottom sheet in a compact window, otherwise a centred dialog. */
export function Sheet({
  onClose,
  hasColumns = false,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const [offset] = useState(() => new Animated.Value(ENTER_DISTANCE));

  useEffect(() => {
    const animation = animateToOpenPosition(offset, isMotionReduced);
    return () => animation.stop();
  }, [offset, isMotionReduced]);

  const dragResponder = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(dy, 0)),
    onPanResponderRelease: (_event, { dy }) =>
      dy > DISMISS_DRAG_DISTANCE ? onClose() : animateToOpenPosition(offset, isMotionReduced),
  });

  return (
    <View
      aria-modal
      role="dialog"
      onAccessibilityEscape={onClose}
      style={[
        styles.overlay,
        isCompact ? styles.bottomAligned : styles.centred,
        { paddingTop: insets.top + spacing.lg },
        !isCompact && {
          paddingBottom: insets.bottom + spacing.lg,
          paddingHorizontal: Math.max(insets.left, insets.right, sizes.gutter),
        },
      ]}
    >
      <Pressable role="button" aria-label={t('close')} onPress={onClose} style={styles.scrim} />
      <Animated.View
        style={[
          styles.panel,
          !isCompact && styles.dialog,
          hasColumns && styles.wideDialog,
          { transform: [{ translateY: offset }] },
        ]}
      >
        {isCompact && (
          <View style={styles.handleArea} {...dragResponder.panHandlers}>
            <View style={styles.handle} />
          </View>
        )}
        <ScrollView
          bounces={false}
          style={styles.scroller}
          contentContainerStyle={
            isCompact ? { paddingBottom: insets.bottom + spacing.lg } : styles.dialogContent
          }
        >
          {children}
        </ScrollView>
      </Animated.View>
      <DoubleTapGuard />
    </View>
  );
}

/** Absorbs the second tap of a double tap, which would confirm or dismiss a sheet unread. */
function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

function animateToOpenPosition(
  offset: Animated.Value,
  isMotionReduced: boolean,
): Animated.CompositeAnimation {
  const animation = Animated.timing(offset, {
    toValue: 0,
    duration: isMotionReduced ? 0 : ENTER_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
  animation.start();
  return animation;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
  bottomAligned: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    flexShrink: 1,
    maxWidth: sizes.formWidth,
    overflow: 'hidden',
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
    backgroundColor: colors.surface,
  },
  dialog: {
    maxWidth: 460,
    borderBottomLeftRadius: sizes.sheetRadius,
    borderBottomRightRadius: sizes.sheetRadius,
    borderWidth: 1,
    borderColor: colors.track,
  },
  wideDialog: { maxWidth: sizes.contentWidth },
  scroller: { flexGrow: 0 },
  dialogContent: { paddingVertical: spacing.lg },
  handleArea: { height: 28, alignItems: 'center', paddingTop: spacing.sm },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
});
