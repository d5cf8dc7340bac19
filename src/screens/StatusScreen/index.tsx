import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { LogPauseButton } from '@/components/log/LogPauseButton';
import { LogViewer } from '@/components/log/LogViewer';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFocusActions } from '@/hooks/useFocusActions';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useAppSelector } from '@/hooks/useStore';
import { Screen, useListPadding } from '@/layouts/Screen';
import { TabHeader } from '@/layouts/TabHeader';
import { selectCanReadLog } from '@/store/log/selectors';
import { logHidden, logShown } from '@/store/log/slice';
import {
  selectActivity,
  selectActivityFailure,
  selectIsStatusRefreshing,
} from '@/store/status/selectors';
import { statusHidden, statusRefreshRequested, statusShown } from '@/store/status/slice';
import { colors, spacing } from '@/themes';

import { ActivitySections } from './ActivitySections';
import { LogPreview } from './LogPreview';
import { SectionHeader } from './SectionHeader';
import { ServerSummary } from './ServerSummary';

const REFRESH_ACTIONS = [statusRefreshRequested];

export function StatusScreen(): ReactNode {
  const { t } = useTranslation('status');
  const { isWide } = useBreakpoint();
  const listPadding = useListPadding();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useFocusActions(statusShown, statusHidden);
  useFocusActions(logShown, logHidden);
  const canReadLog = useAppSelector(selectCanReadLog);
  const fetchTime = useAppSelector(state => selectActivity(state)?.fetchTime);
  const failure = useAppSelector(selectActivityFailure);
  const isRefreshing = useAppSelector(selectIsStatusRefreshing);
  const { refresh, refreshControl } = useRefreshControl(isRefreshing, REFRESH_ACTIONS);
  const hasActivity = fetchTime !== undefined;

  return (
    <Screen>
      <View style={styles.columns}>
        <View style={styles.column}>
          <TabHeader title={t('title')} isRefreshing={isRefreshing && hasActivity} />
          <ConnectionBanner
            fetchTime={fetchTime}
            refreshFailure={hasActivity ? failure : undefined}
            onRetry={refresh}
          />
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, listPadding]}
          >
            <ServerSummary />
            <ActivitySections onRetry={refresh} />
            {canReadLog && !isWide && <LogPreview />}
          </ScrollView>
        </View>
        {canReadLog && isWide && (
          <View style={[styles.column, styles.logColumn]}>
            <SectionHeader title={t('log.title')}>
              <LogPauseButton />
            </SectionHeader>
            <LogViewer />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  logColumn: {
    flex: 1.25,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
    paddingTop: spacing.md,
  },
  content: { flexGrow: 1, paddingTop: spacing.xs },
});
