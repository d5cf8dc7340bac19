import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useAppSelector } from '@/hooks/useStore';
import { selectCanReadLog } from '@/store/log/selectors';
import { selectActiveServerId } from '@/store/servers/selectors';

import { SectionHeader } from './SectionHeader';
import { SectionMessage } from './SectionMessage';

export function MissingAdminRight(): ReactNode {
  const { t } = useTranslation('status');
  const navigation = useNavigation();
  const serverId = useAppSelector(selectActiveServerId);
  const canReadLog = useAppSelector(selectCanReadLog);
  if (canReadLog) {
    return (
      <>
        <SectionHeader title={t('tuners.title')} />
        <SectionMessage
          icon="lock"
          title={t('noPermission.tunersTitle')}
          message={t('noPermission.remedy')}
        />
      </>
    );
  }
  return (
    <EmptyState
      icon="lock"
      title={t('noPermission.title')}
      message={t('noPermission.message')}
      action={{
        title: t('noPermission.switchUser'),
        onPress: () => serverId && navigation.navigate('ServerForm', { serverId }),
      }}
    />
  );
}
