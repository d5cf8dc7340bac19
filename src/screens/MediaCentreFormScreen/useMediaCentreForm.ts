import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/Toast';
import { useFormExit } from '@/hooks/useFormExit';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import type { MediaCentre, MediaCentreDraft, MediaCentreLogin } from '@/models/mediaCentre';
import { saveMediaCentre, testMediaCentre } from '@/store/mediaCentres/sagas';
import { describeMediaCentreTest, type MediaCentreReport } from '@/utils/describeMediaCentreResult';

import {
  createFormValues,
  distributeAddress,
  mediaCentreFormSchema,
  type MediaCentreFormValues,
} from './mediaCentreFormSchema';

const LOGIN_FIELDS = ['host', 'port', 'username', 'password'] satisfies (keyof MediaCentreLogin)[];

interface MediaCentreFormController {
  form: UseFormReturn<MediaCentreFormValues, unknown, MediaCentreDraft>;
  /** Undefined until the current address and login have been tested. */
  testReport: MediaCentreReport | undefined;
  isTesting: boolean;
  isSaving: boolean;
  applyAddress(): void;
  testLogin(): void;
  saveForm(): void;
}

export function useMediaCentreForm(
  mediaCentre: MediaCentre | undefined,
  password: string,
): MediaCentreFormController {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: createFormValues(mediaCentre, password),
    mode: 'onTouched',
    resolver: zodResolver(mediaCentreFormSchema),
  });
  const loginKey = JSON.stringify(useWatch({ control: form.control, name: LOGIN_FIELDS }));
  const testCommand = useSagaCommand(testMediaCentre, { scope: 'device' });
  const saveCommand = useSagaCommand(saveMediaCentre, { scope: 'device' });
  const [lastTest, setLastTest] = useState<{ loginKey: string; report: MediaCentreReport }>();
  const { isSaved, closeAfterSave } = useFormExit(form.formState.isDirty, navigation.goBack);

  function applyAddress(): void {
    const values = distributeAddress(form.getValues());
    LOGIN_FIELDS.filter(name => values[name] !== form.getValues(name)).forEach(name =>
      form.setValue(name, values[name], { shouldDirty: true, shouldValidate: true }),
    );
  }

  async function testDraft(draft: MediaCentreDraft): Promise<void> {
    const testedLoginKey = JSON.stringify(form.getValues(LOGIN_FIELDS));
    Keyboard.dismiss();
    setLastTest(undefined);
    const result = await testCommand.run(draft);
    if (result.status === 'succeeded') {
      const report = describeMediaCentreTest(result.value, draft.name);
      setLastTest({ loginKey: testedLoginKey, report });
    }
  }

  /** Needs no test, because a media centre is often switched off. */
  async function saveDraft(draft: MediaCentreDraft): Promise<void> {
    const result = await saveCommand.run(draft, mediaCentre?.id);
    if (result.status === 'succeeded') {
      showToast({ tone: 'success', title: t('mediaCentres.saved', { name: draft.name }) });
      closeAfterSave();
    }
  }

  function submitForm(handleDraft: (draft: MediaCentreDraft) => Promise<void>): void {
    applyAddress();
    void form.handleSubmit(handleDraft)();
  }

  return {
    form,
    testReport: lastTest?.loginKey === loginKey ? lastTest.report : undefined,
    isTesting: testCommand.isPending,
    isSaving: saveCommand.isPending || isSaved,
    applyAddress,
    testLogin: () => submitForm(testDraft),
    saveForm: () => submitForm(saveDraft),
  };
}
