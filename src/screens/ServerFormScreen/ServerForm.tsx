import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field, FormField } from '@/components/FormField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FormScreen } from '@/layouts/FormScreen';
import type { Server, ServerProtocol } from '@/models/server';
import { spacing } from '@/themes';

import { AdvancedFields } from './AdvancedFields';
import { TestResultNotice } from './TestResultNotice';
import { useServerForm } from './useServerForm';

const PROTOCOL_OPTIONS: { value: ServerProtocol; title: string }[] = [
  { value: 'http', title: 'http' },
  { value: 'https', title: 'https' },
];

export function ServerForm({ server, password }: { server?: Server; password: string }): ReactNode {
  const { t } = useTranslation(['servers', 'common']);
  const { form, testResult, pendingAction, applyAddress, testLogin, saveForm } = useServerForm(
    server,
    password,
  );
  const { control, setFocus } = form;
  const leadingFieldProps = { control, enterKeyHint: 'next', submitBehavior: 'submit' } as const;
  const isUnsupported =
    testResult?.status === 'failed' && testResult.failure.kind === 'unsupportedVersion';

  const buttons = (
    <View style={styles.row}>
      <Button
        title={t('common:test')}
        isPending={pendingAction === 'test'}
        disabled={pendingAction === 'save'}
        onPress={testLogin}
        style={styles.half}
      />
      <Button
        title={t('common:save')}
        variant="primary"
        isPending={pendingAction === 'save'}
        disabled={pendingAction === 'test' || isUnsupported}
        onPress={saveForm}
        style={styles.half}
      />
    </View>
  );

  return (
    <FormScreen
      title={server ? t('form.editTitle') : t('add')}
      result={testResult && <TestResultNotice result={testResult} control={control} />}
      buttons={buttons}
    >
      <FormField
        {...leadingFieldProps}
        name="name"
        label={t('form.name')}
        autoCapitalize="sentences"
        onSubmitEditing={() => setFocus('host')}
      />
      <FormField
        {...leadingFieldProps}
        name="host"
        label={t('form.host')}
        help={t('form.hostHelp')}
        inputMode="url"
        onBlur={applyAddress}
        onSubmitEditing={() => setFocus('username')}
      />
      <View style={styles.row}>
        <Field label={t('form.protocol')} style={styles.half}>
          <Controller
            control={control}
            name="protocol"
            render={({ field: { value, onChange } }) => (
              <SegmentedControl
                label={t('form.protocol')}
                options={PROTOCOL_OPTIONS}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Field>
        <FormField
          control={control}
          name="port"
          label={t('form.port')}
          inputMode="numeric"
          style={styles.half}
        />
      </View>
      <FormField
        {...leadingFieldProps}
        name="username"
        label={t('form.username')}
        autoComplete="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('form.password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={testLogin}
      />
      <AdvancedFields
        control={control}
        profiles={testResult?.status === 'succeeded' ? testResult.value.profiles : undefined}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
