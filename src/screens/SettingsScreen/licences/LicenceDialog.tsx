import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import { sizes, spacing } from '@/themes';

import type { Licence } from './licences';

interface LicenceDialogProps {
  licence: Licence;
  onClose: () => void;
}

export function LicenceDialog({ licence, onClose }: LicenceDialogProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {licence.name}
        </AppText>
        <IconButton icon="x" label={t('common:close')} onPress={() => onClose()} />
      </View>
      <View style={styles.list}>
        {licence.components.map(({ name, notice }) => (
          <View key={name} accessible>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" color="textMuted" selectable>
              {notice}
            </AppText>
          </View>
        ))}
      </View>
      <SectionLabel title={t('about.licenceText')} />
      <View style={styles.list}>
        {licence.paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="caption" color="textBody">
            {paragraph}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  list: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
