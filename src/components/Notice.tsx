import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { type ColorName, colors, sizes, spacing } from '@/themes';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

export type NoticeTone = 'success' | 'warning' | 'error' | 'info';

const TONES: Record<NoticeTone, { fill: ColorName; iconColor: ColorName; icon: IconName }> = {
  success: { fill: 'successSurface', iconColor: 'success', icon: 'circle-check' },
  warning: { fill: 'warningSurface', iconColor: 'warning', icon: 'triangle-alert' },
  error: { fill: 'recordSurface', iconColor: 'record', icon: 'circle-alert' },
  info: { fill: 'surfaceActive', iconColor: 'accent', icon: 'info' },
};

/** With less width for the text, the action moves below it. */
const MIN_TEXT_WIDTH = 160;

export interface NoticeProps {
  tone: NoticeTone;
  title: string;
  message?: string;
  /** Replaces the icon of `tone`. */
  icon?: IconName;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** A tinted panel that reports a result or a condition. */
export function Notice({ tone, title, message, icon, action, style }: NoticeProps): ReactNode {
  const { fill, iconColor, icon: toneIcon } = TONES[tone];
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon ?? toneIcon} color={iconColor} />
      <View style={styles.body}>
        <View role="alert" aria-live="polite" accessible style={[styles.text, { flexBasis }]}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color="textBody">
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <Button isSmall {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    minHeight: 60,
    borderRadius: sizes.radius,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  title: { fontSize: 15, lineHeight: 20 },
});
