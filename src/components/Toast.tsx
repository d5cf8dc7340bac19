import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useAppSelector } from '@/hooks/useStore';
import type { Failure } from '@/models/failure';
import { selectCastFailureCount } from '@/store/cast/selectors';
import { colors, sizes, spacing } from '@/themes';
import { describeFailure } from '@/utils/describeFailure';

import { Notice, type NoticeTone } from './Notice';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

const MESSAGE_TYPES = {
  success: 'success',
  warning: 'warning',
  error: 'danger',
  info: 'info',
} as const;

interface Toast {
  tone: NoticeTone;
  title: string;
  message?: string;
}

export function showToast({ tone, title, message }: Toast): void {
  showMessage({
    type: MESSAGE_TYPES[tone],
    message: title,
    description: message,
    duration: tone === 'success' ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export function showFailureToast(failure: Failure): void {
  showToast({ tone: 'error', ...describeFailure(failure) });
}

export function ToastHost(): ReactNode {
  const { t } = useTranslation(['errors', 'playSheet']);
  const isMotionReduced = useReduceMotion();
  const saveFailureCount = useAppSelector(state => state.lifecycle.saveFailureCount);
  const castFailureCount = useAppSelector(selectCastFailureCount);
  useErrorToast(saveFailureCount, t('saveFailed.title'), t('saveFailed.message'));
  useErrorToast(
    castFailureCount,
    t('playSheet:castFailed.title'),
    t('playSheet:castFailed.message'),
  );

  return (
    <FlashMessage
      position="top"
      autoHide={false}
      animated={!isMotionReduced}
      MessageComponent={ToastView}
    />
  );
}

/** Shows the toast each time `failureCount` increases. */
function useErrorToast(failureCount: number, title: string, message: string): void {
  useEffect(() => {
    if (failureCount > 0) {
      showToast({ tone: 'error', title, message });
    }
  }, [failureCount, title, message]);
}

function ToastView({ message: toast }: MessageComponentProps): ReactNode {
  const { type, message, description } = toast;
  const insets = useSafeAreaInsets();
  const tone =
    type === 'danger' ? 'error' : type === 'success' || type === 'warning' ? type : 'info';

  // The library's own auto-hide timer starts after the animation, which can end after the unmount.
  useEffect(() => {
    const timer = setTimeout(hideMessage, toast.duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <Notice tone={tone} title={message} message={description} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: sizes.gutter },
  toast: { width: '100%', maxWidth: 480, borderWidth: 1, borderColor: colors.track },
});
