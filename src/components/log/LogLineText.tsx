import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { LogLine } from '@/models/logLine';
import { sizes, spacing } from '@/themes';

import { AppText } from '../AppText';

interface LogLineTextProps {
  line: LogLine;
  isTruncated?: boolean;
}

export const LogLineText = memo(function LogLineText({
  line: { time, subsystem, message, isProblem },
  isTruncated = false,
}: LogLineTextProps): ReactNode {
  const { isCompact, hasLargeText } = useBreakpoint();
  const isStacked = isCompact && hasLargeText;
  return (
    <View
      testID="logLine"
      accessible
      style={[styles.line, !isStacked && styles.columns, !isTruncated && styles.spaced]}
    >
      {time && (
        <AppText variant="log" color="textMuted">
          {time}
        </AppText>
      )}
      <AppText
        variant="log"
        color="textBody"
        numberOfLines={isTruncated ? 1 : undefined}
        selectable={!isTruncated}
        style={!isStacked && styles.message}
      >
        {subsystem && (
          <AppText variant="log" color={isProblem ? 'warning' : 'accent'}>
            {`${subsystem} `}
          </AppText>
        )}
        {message}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: sizes.gutter },
  columns: { flexDirection: 'row', gap: spacing.sm },
  spaced: { paddingVertical: 3 },
  message: { flex: 1 },
});
