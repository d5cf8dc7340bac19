import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectChannelList } from '@/store/channels/selectors';
import { ALL_CHANNELS, channelFilterChanged } from '@/store/channels/slice';

interface EmptyChannelListProps {
  /** Shown until the channels have been loaded. */
  skeleton: ReactNode;
  isSearching?: boolean;
  onClearSearch?: () => void;
  onRefresh: () => void;
}

/** Says why the list has no rows. */
export function EmptyChannelList({
  skeleton,
  isSearching,
  onClearSearch,
  onRefresh,
}: EmptyChannelListProps): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const dispatch = useAppDispatch();
  const { items, fetchTime, isRefreshing, failure } = useAppSelector(selectChannelList);

  if (fetchTime === undefined) {
    return failure ? (
      <FailureState failure={failure} isRetrying={isRefreshing} onRetry={onRefresh} />
    ) : (
      skeleton
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon="tv"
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
  if (isSearching && onClearSearch) {
    return (
      <EmptyState
        icon="search-x"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ title: t('showAll'), onPress: onClearSearch }}
      />
    );
  }
  // A tag without channels is not offered, so only the favourites filter can be empty.
  return (
    <EmptyState
      icon="star"
      title={t('noFavourites.title')}
      message={t('noFavourites.message')}
      action={{ title: t('showAll'), onPress: () => dispatch(channelFilterChanged(ALL_CHANNELS)) }}
    />
  );
}
