import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { LogPauseButton } from '@/components/log/LogPauseButton';
import { LogViewer } from '@/components/log/LogViewer';
import { NoPermissionState } from '@/components/NoPermissionState';
import { useFocusActions } from '@/hooks/useFocusActions';
import { useAppSelector } from '@/hooks/useStore';
import { DetailHeader } from '@/layouts/DetailHeader';
import { Screen } from '@/layouts/Screen';
import { ScrollingContent } from '@/layouts/ScrollingContent';
import { selectCanReadLog } from '@/store/log/selectors';
import { logHidden, logShown } from '@/store/log/slice';
import { spacing } from '@/themes';

export function LogScreen(): ReactNode {
  const { t } = useTranslation('status');
  const canReadLog = useAppSelector(selectCanReadLog);
  useFocusActions(logShown, logHidden);
  return (
    <Screen>
      <DetailHeader title={t('log.title')}>
        {canReadLog && <LogPauseButton style={styles.pauseButton} />}
      </DetailHeader>
      <ConnectionBanner />
      {canReadLog ? (
        <LogViewer />
      ) : (
        <ScrollingContent>
          <NoPermissionState
            title={t('log.noPermissionTitle')}
            message={t('noPermission.remedy')}
          />
        </ScrollingContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pauseButton: { marginRight: spacing.md },
});
