import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Failure, isConnectionFailure } from '@/models/failure';
import { describeFailure } from '@/utils/describeFailure';

import { EmptyState } from './EmptyState';

interface FailureStateProps {
  failure: Failure;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function FailureState({ failure, isRetrying, onRetry }: FailureStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isConnectionFailure(failure) ? 'wifi-off' : 'circle-alert'}
      {...describeFailure(failure)}
      action={{ title: t('retry'), icon: 'rotate-cw', isPending: isRetrying, onPress: onRetry }}
    />
  );
}
