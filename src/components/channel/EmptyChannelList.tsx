import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyCachedList } from '@/components/EmptyCachedList';
import { EmptyState } from '@/components/EmptyState';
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
  const { t } = useTranslation('channels');
  const dispatch = useAppDispatch();
  const list = useAppSelector(selectChannelList);
  return (
    <EmptyCachedList
      list={list}
      skeleton={skeleton}
      noItems={{ icon: 'tv', title: t('empty.title'), message: t('empty.message') }}
      onRefresh={onRefresh}
    >
      {isSearching && onClearSearch ? (
        <EmptyState
          icon="search-x"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={{ title: t('showAll'), onPress: onClearSearch }}
        />
      ) : (
        // A tag without channels is not offered, so only the favourites filter can be empty.
        <EmptyState
          icon="star"
          title={t('noFavourites.title')}
          message={t('noFavourites.message')}
          action={{
            title: t('showAll'),
            onPress: () => dispatch(channelFilterChanged(ALL_CHANNELS)),
          }}
        />
      )}
    </EmptyCachedList>
  );
}
