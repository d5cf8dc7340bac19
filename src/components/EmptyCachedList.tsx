import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CachedListState } from '@/store/cachedList';

import { EmptyState } from './EmptyState';
import { FailureState } from './FailureState';
import type { IconName } from './Icon';

interface EmptyCachedListProps {
  list: CachedListState<unknown>;
  /** Shown until `list` has been loaded. */
  skeleton: ReactNode;
  /** Shown when the server has no items. */
  noItems: { icon: IconName; title: string; message: string };
  onRefresh: () => void;
}

/** Says why `list` shows no rows. `children` is shown when a filter excludes every item. */
export function EmptyCachedList({
  list: { items, fetchTime, isRefreshing, failure },
  skeleton,
  noItems,
  onRefresh,
  children,
}: PropsWithChildren<EmptyCachedListProps>): ReactNode {
  const { t } = useTranslation();
  if (fetchTime === undefined) {
    return failure ? (
      <FailureState failure={failure} isRetrying={isRefreshing} onRetry={onRefresh} />
    ) : (
      skeleton
    );
  }
  if (items.length > 0) {
    return children;
  }
  return (
    <EmptyState
      {...noItems}
      action={{
        title: t('refresh'),
        icon: 'rotate-cw',
        isPending: isRefreshing,
        onPress: onRefresh,
      }}
    />
  );
}
