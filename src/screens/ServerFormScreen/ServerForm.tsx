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
  const { form, testResult, pendingAction, applyAddress, test, save } = useServerForm(
    server,
    password,
  );
  const { control, setFocus } = form;
  const isUnsupported =
    testResult?.status === 'failed' && testResult.failure.kind === 'unsupportedVersion';

  const buttons = (
    <View style={styles.row}>
      <Button
        title={t('common:test')}
        isPending={pendingAction === 'test'}
        disabled={pendingAction === 'save'}
        onPress={test}
        style={styles.half}
      />
      <Button
        title={t('common:save')}
        variant="primary"
        isPending={pendingAction === 'save'}
        disabled={pendingAction === 'test' || isUnsupported}
        onPress={save}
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
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="sentences"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('host')}
      />
      <FormField
        control={control}
        name="host"
        label={t('form.host')}
        help={t('form.hostHelp')}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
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
        control={control}
        name="username"
        label={t('form.username')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('form.password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={test}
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
