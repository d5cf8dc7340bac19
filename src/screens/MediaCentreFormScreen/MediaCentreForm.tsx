import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { ResultNotice } from '@/components/ResultNotice';
import { FormScreen } from '@/layouts/FormScreen';
import type { MediaCentre } from '@/models/mediaCentre';
import { spacing } from '@/themes';

import { useMediaCentreForm } from './useMediaCentreForm';

interface MediaCentreFormProps {
  /** Absent for a new one. */
  mediaCentre?: MediaCentre;
  password: string;
}

export function MediaCentreForm({ mediaCentre, password }: MediaCentreFormProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { form, testReport, isTesting, isSaving, applyAddress, testLogin, saveForm } =
    useMediaCentreForm(mediaCentre, password);
  const { control, setFocus } = form;
  const leadingFieldProps = { control, enterKeyHint: 'next', submitBehavior: 'submit' } as const;

  const buttons = (
    <View style={styles.row}>
      <Button
        title={t('common:test')}
        isPending={isTesting}
        onPress={testLogin}
        style={styles.half}
      />
      <Button
        title={t('common:save')}
        variant="primary"
        isPending={isSaving}
        onPress={saveForm}
        style={styles.half}
      />
    </View>
  );

  return (
    <FormScreen
      title={t(mediaCentre ? 'mediaCentreForm.editTitle' : 'mediaCentres.add')}
      result={testReport && <ResultNotice {...testReport} />}
      buttons={buttons}
    >
      <FormField
        {...leadingFieldProps}
        name="name"
        label={t('mediaCentreForm.name')}
        autoCapitalize="sentences"
        onSubmitEditing={() => setFocus('host')}
      />
      <FormField
        {...leadingFieldProps}
        name="host"
        label={t('mediaCentreForm.host')}
        help={t('mediaCentreForm.hostHelp')}
        inputMode="url"
        onBlur={applyAddress}
        onSubmitEditing={() => setFocus('password')}
      />
      <View style={styles.row}>
        <FormField
          control={control}
          name="port"
          label={t('mediaCentreForm.port')}
          inputMode="numeric"
          style={styles.half}
        />
        <FormField
          {...leadingFieldProps}
          name="username"
          label={t('mediaCentreForm.username')}
          onSubmitEditing={() => setFocus('password')}
          style={styles.half}
        />
      </View>
      <FormField
        control={control}
        name="password"
        label={t('mediaCentreForm.password')}
        isPassword
        enterKeyHint="go"
        onSubmitEditing={testLogin}
      />
      <AppText variant="caption" color="textMuted">
        {t('mediaCentreForm.setupHelp')}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
