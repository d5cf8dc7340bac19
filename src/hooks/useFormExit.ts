import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';

interface FormExit {
  isSaved: boolean;
  /** Calls `closeForm` without the discard confirmation. */
  closeAfterSave(): void;
}

export function useFormExit(isDirty: boolean, closeForm: () => void): FormExit {
  const [isSaved, setIsSaved] = useState(false);
  const handleSaved = useEffectEvent(closeForm);
  useDiscardConfirmation(isDirty && !isSaved);

  // The form closes after the render that removes the discard confirmation.
  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  return { isSaved, closeAfterSave: () => setIsSaved(true) };
}

/** Asks before a back button or swipe removes a form that has unsaved changes. */
function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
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
