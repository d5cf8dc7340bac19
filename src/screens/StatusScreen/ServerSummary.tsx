import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { SkeletonBlock } from '@/components/SkeletonRows';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { DiskSpace } from '@/models/serverStatus';
import { selectActiveServer } from '@/store/servers/selectors';
import { selectDiskSpace, selectIsDiskSpacePending } from '@/store/status/selectors';
import { colors, sizes, spacing } from '@/themes';

const ALMOST_FULL_FRACTION = 0.95;
const SKELETON_HEIGHT = 91;

/** The disk space where the server reports it, and the server's version. */
export function ServerSummary(): ReactNode {
  const { t } = useTranslation(['status', 'common']);
  const server = useAppSelector(selectActiveServer);
  const diskSpace = useAppSelector(selectDiskSpace);
  const isDiskSpacePending = useAppSelector(selectIsDiskSpacePending);
  if (isDiskSpacePending) {
    return (
      <View style={styles.skeleton}>
        <SkeletonBlock height={SKELETON_HEIGHT} />
      </View>
    );
  }
  if (!server?.info) {
    return null;
  }
  const version = t('common:serverVersion', { version: server.info.version });
  return (
    <View style={styles.card}>
      {diskSpace ? (
        <DiskSummary diskSpace={diskSpace} version={version} />
      ) : (
        <View accessible style={styles.figure}>
          <AppText variant="overline" color="textMuted">
            {t('summary.server')}
          </AppText>
          <AppText variant="title">{version}</AppText>
          <AppText variant="caption" color="textMuted">
            {`${server.host}:${server.port}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface DiskSummaryProps {
  diskSpace: DiskSpace;
  version: string;
}

function DiskSummary({
  diskSpace: { freeBytes, totalBytes },
  version,
}: DiskSummaryProps): ReactNode {
  const { t } = useTranslation('status');
  const { formatBytes } = useFormatters();
  const { hasLargeText } = useBreakpoint();
  const usedFraction = Math.max(1 - freeBytes / totalBytes, 0);
  const isAlmostFull = usedFraction >= ALMOST_FULL_FRACTION;
  return (
    <>
      <View accessible style={!hasLargeText && styles.diskRow}>
        <View style={styles.figure}>
          <AppText variant="overline" color="textMuted">
            {t('summary.freeSpace')}
          </AppText>
          <View style={styles.freeSpace}>
            <AppText variant="title">{formatBytes(freeBytes)}</AppText>
            {isAlmostFull && <Badge tone="warning" title={t('summary.lowSpace')} />}
          </View>
        </View>
        <View style={!hasLargeText && styles.captions}>
          <AppText variant="caption" color="textMuted">
            {t('summary.total', { size: formatBytes(totalBytes) })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {version}
          </AppText>
        </View>
      </View>
      <ProgressBar
        fraction={usedFraction}
        label={t('summary.usedSpace')}
        color={isAlmostFull ? 'warning' : 'accent'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: sizes.gutter },
  card: {
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    padding: 14,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  diskRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  figure: { gap: 2 },
  freeSpace: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  captions: { alignItems: 'flex-end', paddingBottom: spacing.xs },
});
