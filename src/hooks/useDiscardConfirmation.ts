import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';

/** Asks before a back button or swipe removes a form that has unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
