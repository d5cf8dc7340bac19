import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectLogFailure, selectWithheldLineCount } from '@/store/log/selectors';
import { statusRefreshRequested } from '@/store/status/slice';
import { sizes, spacing } from '@/themes';
import { describeFailure } from '@/utils/describeFailure';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Notice } from '../Notice';

/** Says why the log is not advancing. The connection banner covers the offline state. */
export function LogNotices(): ReactNode {
  const { t } = useTranslation(['status', 'common']);
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectLogFailure);
  const isOffline = useAppSelector(selectIsOffline);
  const withheldCount = useAppSelector(selectWithheldLineCount);
  return (
    <>
      {failure && !isOffline && (
        <Notice
          tone="warning"
          title={t('log.interrupted')}
          message={describeFailure(failure).title}
          action={{ title: t('common:retry'), onPress: () => dispatch(statusRefreshRequested()) }}
          style={styles.failure}
        />
      )}
      {withheldCount !== undefined && (
        <View style={styles.pause}>
          <Icon name="pause" size={13} color="warning" />
          <AppText variant="caption" color="warning" isTabular>
            {withheldCount > 0
              ? t('log.pausedWithLines', { count: withheldCount })
              : t('log.paused')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: sizes.gutter, marginBottom: spacing.sm },
  pause: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.sm,
  },
});
