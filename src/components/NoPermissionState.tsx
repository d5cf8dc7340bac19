import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { selectActiveServerId } from '@/store/servers/selectors';

import { EmptyState } from './EmptyState';

interface NoPermissionStateProps {
  title: string;
  message: string;
}

/** Replaces content for which the active login lacks the right. Its action edits that login. */
export function NoPermissionState({ title, message }: NoPermissionStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverId = useAppSelector(selectActiveServerId);
  return (
    <EmptyState
      icon="lock"
      title={title}
      message={message}
      action={{
        title: t('switchUser'),
        onPress: () => serverId && navigation.navigate('ServerForm', { serverId }),
      }}
    />
  );
}
