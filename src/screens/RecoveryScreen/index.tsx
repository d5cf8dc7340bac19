import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/layouts/Screen';

interface RecoveryScreenProps {
  cause: 'render' | 'storage';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  return (
    <Screen>
      <EmptyState
        icon="circle-alert"
        title={t(`errors:recovery.${cause}.title`)}
        message={t(`errors:recovery.${cause}.message`)}
        action={{ title: t('retry'), variant: 'primary', onPress: onRetry }}
      />
    </Screen>
  );
}
