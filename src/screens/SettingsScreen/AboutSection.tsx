import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { useDialogs } from '@/components/dialogs/DialogProvider';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { sizes, spacing } from '@/themes';

import { LicenceDialog } from './licences/LicenceDialog';
import { LICENCES } from './licences/licences';
import { RowChevron } from './RowChevron';
import { SectionNote } from './SectionNote';

export function AboutSection(): ReactNode {
  const { t } = useTranslation('settings');
  const dialogs = useDialogs();

  return (
    <>
      <View style={styles.brand}>
        <BrandMark size={48} />
        <View style={styles.brandText}>
          <AppText variant="heading">{t('about.appName')}</AppText>
          <AppText variant="caption" color="textMuted" selectable>
            {t('about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </View>
      <SectionNote text={t('about.privacy')} />
      <SectionLabel title={t('about.licences')} />
      {LICENCES.map(licence => (
        <ListRow
          key={licence.name}
          title={licence.summary}
          caption={licence.name}
          trailing={<RowChevron />}
          onPress={() => dialogs.open(close => <LicenceDialog licence={licence} onClose={close} />)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  brandText: { flex: 1 },
});
