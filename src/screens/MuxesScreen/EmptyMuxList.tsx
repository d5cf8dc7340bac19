import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyCachedList } from '@/components/EmptyCachedList';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useAppSelector } from '@/hooks/useStore';
import { selectMuxList } from '@/store/muxes/selectors';

import { NETWORK_TILE_SIZE } from './NetworkRow';

interface EmptyMuxListProps {
  onClearSearch: () => void;
  onRefresh: () => void;
}

export function EmptyMuxList({ onClearSearch, onRefresh }: EmptyMuxListProps): ReactNode {
  const { t } = useTranslation('muxes');
  const list = useAppSelector(selectMuxList);
  return (
    <EmptyCachedList
      list={list}
      skeleton={<SkeletonRows rowHeight={68} leadingSize={NETWORK_TILE_SIZE} />}
      noItems={{ icon: 'radio-tower', title: t('empty.title'), message: t('empty.message') }}
      onRefresh={onRefresh}
    >
      <EmptyState
        icon="search-x"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ title: t('noMatch.clear'), onPress: onClearSearch }}
      />
    </EmptyCachedList>
  );
}
