import { type ReactNode, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field, FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { StreamProfile } from '@/models/stream';
import { colors, spacing } from '@/themes';

import type { ServerFormState } from './useServerForm';

interface AdvancedFieldsProps {
  control: ServerFormState['control'];
  /** Undefined until a test has succeeded. */
  profiles: StreamProfile[] | undefined;
}

/** Opens by itself to show an error, or a web root that a pasted address filled in. */
export function AdvancedFields({ control, profiles }: AdvancedFieldsProps): ReactNode {
  const { t } = useTranslation('servers');
  const { errors } = useFormState({ control });
  const hasWebRoot = useWatch({ control, name: 'webRoot' }) !== '';
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded =
    Boolean(errors.webRoot ?? errors.streamPort) || (isExpandedByUser ?? hasWebRoot);
  const keepExpanded = (): void => setIsExpandedByUser(true);

  return (
    <>
      <ListRow
        title={t('form.advanced')}
        caption={t('form.advancedHelp')}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && (
        <>
          <FormField
            control={control}
            name="webRoot"
            label={t('form.webRoot')}
            help={t('form.webRootHelp')}
            inputMode="url"
            onFocus={keepExpanded}
          />
          <FormField
            control={control}
            name="streamPort"
            label={t('form.streamPort')}
            help={t('form.streamPortHelp')}
            inputMode="numeric"
            onFocus={keepExpanded}
          />
          {profiles?.length !== 0 && <ProfileField control={control} profiles={profiles} />}
        </>
      )}
    </>
  );
}

function ProfileField({ control, profiles }: AdvancedFieldsProps): ReactNode {
  const { t } = useTranslation('servers');
  const { value, onChange } = useController({ control, name: 'defaultProfile' }).field;
  const names = new Set(['', ...(profiles ?? []).map(profile => profile.name), value]);
  return (
    <Field label={t('form.profile')} help={profiles ? undefined : t('form.profileHelp')}>
      <View style={styles.chips}>
        {Array.from(names, name => (
          <Chip
            key={name}
            title={name || t('form.serverDefault')}
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
