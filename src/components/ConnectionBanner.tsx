import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MS_PER_SECOND } from '@/configs/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { type Failure, isConnectionFailure } from '@/models/failure';
import { createSignInAction } from '@/navigation/createSignInAction';
import { selectConnectionFailure, selectIsConnecting } from '@/store/connection/selectors';
import { reconnectRequested } from '@/store/connection/slice';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectActiveServer } from '@/store/servers/selectors';
import { spacing } from '@/themes';
import { describeFailure } from '@/utils/describeFailure';
import { formatAge } from '@/utils/formatters';

import { Notice } from './Notice';

interface ConnectionBannerProps {
  /** Epoch milliseconds at which the data on screen was fetched. */
  fetchTime?: number;
  /** Of the screen's last refresh. It is shown when the server itself is reachable. */
  refreshFailure?: Failure;
  onRetry?: () => void;
}

/** Says why the screen shows cached data. Nothing is drawn while the data is current. */
export function ConnectionBanner({
  fetchTime,
  refreshFailure,
  onRetry,
}: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const server = useAppSelector(selectActiveServer);
  const connectionFailure = useAppSelector(selectConnectionFailure);
  const isConnecting = useAppSelector(selectIsConnecting);
  // A refresh that failed with the connection is repeated as soon as the connection returns.
  const isOwnFailure = refreshFailure && !isConnectionFailure(refreshFailure);
  const failure = connectionFailure ?? (isOwnFailure ? refreshFailure : undefined);
  const age = useAppSelector(state =>
    failure && fetchTime
      ? formatAge(fetchTime, selectNowSeconds(state) * MS_PER_SECOND)
      : undefined,
  );
  if (!failure || !server) {
    return null;
  }

  const isUnreachable = isConnectionFailure(failure);
  const description = isUnreachable
    ? { title: t('offline.title', { serverName: server.name }), message: t('offline.retrying') }
    : describeFailure(failure);
  const signInAction = {
    title: t('offline.signIn'),
    onPress: () => navigation.dispatch(createSignInAction(server.id, route.name)),
  };
  const retryAction = {
    title: t('retry'),
    isPending: isConnecting,
    onPress: connectionFailure || !onRetry ? () => dispatch(reconnectRequested()) : onRetry,
  };
  return (
    <Notice
      tone="warning"
      icon={isUnreachable ? 'wifi-off' : undefined}
      title={description.title}
      message={age ? t('offline.cacheAge', { age }) : description.message}
      action={failure.kind === 'auth' ? signInAction : retryAction}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, marginBottom: spacing.sm },
});
