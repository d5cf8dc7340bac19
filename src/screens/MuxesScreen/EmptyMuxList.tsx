import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useAppSelector } from '@/hooks/useStore';
import { selectMuxList } from '@/store/muxes/selectors';

import { NETWORK_TILE_SIZE } from './NetworkRow';

interface EmptyMuxListProps {
  onClearSearch: () => void;
  onRefresh: () => void;
}

export function EmptyMuxList({ onClearSearch, onRefresh }: EmptyMuxListProps): ReactNode {
  const { t } = useTranslation(['muxes', 'common']);
  const { items, fetchTime, isRefreshing, failure } = useAppSelector(selectMuxList);
  if (fetchTime === undefined) {
    return failure ? (
      <FailureState failure={failure} isRetrying={isRefreshing} onRetry={onRefresh} />
    ) : (
      <SkeletonRows rowHeight={68} leadingSize={NETWORK_TILE_SIZE} />
    );
  }
  if (items.length > 0) {
    return (
      <EmptyState
        icon="search-x"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ title: t('noMatch.clear'), onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="radio-tower"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        title: t('common:refresh'),
        icon: 'rotate-cw',
        isPending: isRefreshing,
        onPress: onRefresh,
      }}
    />
  );
}
