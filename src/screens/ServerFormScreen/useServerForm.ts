import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import { useFormExit } from '@/hooks/useFormExit';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useAppSelector } from '@/hooks/useStore';
import { isConnectionFailure } from '@/models/failure';
import type { Server, ServerLogin } from '@/models/server';
import type { CommandResult } from '@/store/commands';
import {
  saveServer,
  type ServerDraft,
  type ServerTestResult,
  testServer,
} from '@/store/servers/commands';
import { selectActiveServerId } from '@/store/servers/selectors';

import {
  createFormValues,
  distributeAddress,
  serverFormSchema,
  type ServerFormValues,
} from './serverFormSchema';

export type ServerFormState = UseFormReturn<
  ServerFormValues,
  unknown,
  z.output<typeof serverFormSchema>
>;

const LOGIN_FIELDS = [
  'protocol',
  'host',
  'port',
  'webRoot',
  'username',
  'password',
] satisfies (keyof ServerLogin)[];

interface ServerFormController {
  form: ServerFormState;
  /** Undefined until the current address and login have been tested. */
  testResult: CommandResult<ServerTestResult> | undefined;
  pendingAction: 'test' | 'save' | undefined;
  applyAddress(): void;
  testLogin(): void;
  saveForm(): void;
}

export function useServerForm(server: Server | undefined, password: string): ServerFormController {
  const { t } = useTranslation('servers');
  const dialogs = useDialogs();
  const [defaultValues] = useState(() => createFormValues(server, password));
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(serverFormSchema),
  });
  const loginKey = JSON.stringify(useWatch({ control: form.control, name: LOGIN_FIELDS }));
  const testCommand = useSagaCommand(testServer, { scope: 'device', showsFailureToast: false });
  const saveCommand = useSagaCommand(saveServer, { scope: 'device' });
  const [lastAction, setLastAction] = useState<'test' | 'save'>();
  const [lastTest, setLastTest] = useState(() => ({ loginKey, result: getKnownResult(server) }));
  const { closeAfterSave } = useFormExit(form.formState.isDirty, useCloseForm());
  const isPending = testCommand.isPending || saveCommand.isPending;

  function applyAddress(): void {
    const values = distributeAddress(form.getValues());
    for (const name of LOGIN_FIELDS) {
      if (values[name] !== form.getValues(name)) {
        form.setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
      }
    }
  }

  async function runTest(draft: ServerDraft): Promise<CommandResult<ServerTestResult>> {
    const testedLoginKey = JSON.stringify(form.getValues(LOGIN_FIELDS));
    Keyboard.dismiss();
    const result = await testCommand.run(draft);
    setLastTest({ loginKey: testedLoginKey, result });
    return result;
  }

  async function testAndSave(draft: ServerDraft): Promise<void> {
    const result = await runTest(draft);
    const info = result.status === 'succeeded' ? result.value.info : undefined;
    const isUnreachable = result.status === 'failed' && isConnectionFailure(result.failure);
    const shouldSave = info !== undefined || (isUnreachable && (await confirmOfflineSave(draft)));
    if (shouldSave && (await saveCommand.run(draft, info, server?.id)).status === 'succeeded') {
      closeAfterSave();
    }
  }

  function confirmOfflineSave({ name }: ServerDraft): Promise<boolean> {
    return dialogs.confirm({
      title: t('saveAnyway.title'),
      message: t('saveAnyway.message', { name }),
      confirmLabel: t('saveAnyway.confirm'),
    });
  }

  function submitForm(action: 'test' | 'save'): void {
    setLastAction(action);
    applyAddress();
    void form.handleSubmit<unknown>(action === 'test' ? runTest : testAndSave)();
  }

  return {
    form,
    testResult: lastTest.loginKey === loginKey && !isPending ? lastTest.result : undefined,
    pendingAction: isPending ? lastAction : undefined,
    applyAddress,
    testLogin: () => submitForm('test'),
    saveForm: () => submitForm('save'),
  };
}

/** The form opens by itself after a rejected login, and must say why. */
function getKnownResult(server: Server | undefined): CommandResult<ServerTestResult> | undefined {
  return server?.lastStatus === 'auth'
    ? { status: 'failed', failure: { kind: 'auth' } }
    : undefined;
}

/** The first server has no screen to return to, so its form is replaced by the main screens. */
function useCloseForm(): () => void {
  const navigation = useNavigation();
  const activeServerId = useAppSelector(selectActiveServerId);
  const [isFirstServer] = useState(activeServerId === undefined);
  return isFirstServer ? () => navigation.reset({ routes: [{ name: 'Main' }] }) : navigation.goBack;
}
