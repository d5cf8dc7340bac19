import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPermissionState } from '@/components/NoPermissionState';
import { useAppSelector } from '@/hooks/useStore';
import { selectCanReadLog } from '@/store/log/selectors';

import { SectionHeader } from './SectionHeader';
import { SectionMessage } from './SectionMessage';

export function MissingAdminRight(): ReactNode {
  const { t } = useTranslation('status');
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
  return <NoPermissionState title={t('noPermission.title')} message={t('noPermission.message')} />;
}
