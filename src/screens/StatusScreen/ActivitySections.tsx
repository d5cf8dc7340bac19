import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectCanBrowseMuxes } from '@/store/muxes/selectors';
import { selectActiveServer, selectHasCapability } from '@/store/servers/selectors';
import {
  selectActivity,
  selectActivityFailure,
  selectHasAdminAccess,
} from '@/store/status/selectors';
import { sizes } from '@/themes';
import { describeFailure } from '@/utils/describeFailure';

import { MissingAdminRight } from './MissingAdminRight';
import { SectionHeader } from './SectionHeader';
import { SubscriptionList } from './SubscriptionList';
import { TunerList } from './TunerList';

/** The tuners and the subscriptions, or the reason why they are absent. */
export function ActivitySections({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['status', 'common']);
  const navigation = useNavigation();
  const areRightsKnown = useAppSelector(state => selectActiveServer(state)?.info !== undefined);
  const hasAdminAccess = useAppSelector(selectHasAdminAccess);
  const canBrowseMuxes = useAppSelector(selectCanBrowseMuxes);
  const hasSubscriptions = useAppSelector(state => selectHasCapability(state, 'subscriptions'));
  const isOffline = useAppSelector(selectIsOffline);
  const activity = useAppSelector(selectActivity);
  const failure = useAppSelector(selectActivityFailure);
  if (areRightsKnown && !hasAdminAccess) {
    return <MissingAdminRight />;
  }

  function renderContent(): ReactNode {
    if (!activity && isOffline) {
      return (
        <EmptyState icon="wifi-off" title={t('offline.title')} message={t('offline.message')} />
      );
    }
    if (!activity && failure) {
      return (
        <Notice
          tone="warning"
          {...describeFailure(failure)}
          action={{ title: t('common:retry'), onPress: onRetry }}
          style={styles.failure}
        />
      );
    }
    return (
      <>
        <TunerList inputs={activity?.inputs} />
        {hasSubscriptions && (
          <>
            <SectionHeader title={t('streams.title')} />
            <SubscriptionList subscriptions={activity?.subscriptions} />
          </>
        )}
      </>
    );
  }

  return (
    <>
      {(areRightsKnown || !isOffline) && (
        <SectionHeader title={t('tuners.title')}>
          {canBrowseMuxes && (
            <Button
              isSmall
              icon="radio-tower"
              title={t('tuners.muxes')}
              onPress={() => navigation.navigate('Muxes')}
            />
          )}
        </SectionHeader>
      )}
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: sizes.gutter },
});
