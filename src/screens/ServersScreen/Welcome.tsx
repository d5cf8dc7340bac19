import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { Screen, useListPadding } from '@/layouts/Screen';
import { spacing } from '@/themes';

const FEATURES = [
  { icon: 'tv', key: 'watch' },
  { icon: 'chart-no-axes-gantt', key: 'browse' },
  { icon: 'circle-dot', key: 'record' },
] as const;

export function Welcome({ onAddServer }: { onAddServer: () => void }): ReactNode {
  const { t } = useTranslation('servers');
  const { isCompact, isShort } = useBreakpoint();
  const listPadding = useListPadding();
  const hasFixedButton = isCompact && !isShort;
  const columnStyle = [styles.column, isShort ? styles.sideColumn : styles.stackedColumn];
  const addButton = (
    <Button title={t('welcome.add')} variant="primary" icon="plus" onPress={onAddServer} />
  );

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.page, listPadding]}>
        <View style={[styles.content, isShort && styles.sideBySide]}>
          <View style={columnStyle}>
            <BrandMark size={isShort ? 64 : 96} />
            <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
              {t('welcome.title')}
            </AppText>
            <AppText color="textMuted" style={styles.message}>
              {t('welcome.message')}
            </AppText>
          </View>
          <View style={columnStyle}>
            {FEATURES.map(({ icon, key }) => (
              <View key={key} style={styles.feature}>
                <Icon name={icon} color="accent" />
                <AppText style={styles.featureText}>{t(`welcome.${key}`)}</AppText>
              </View>
            ))}
            {!hasFixedButton && <View style={styles.inlineButton}>{addButton}</View>}
          </View>
        </View>
        {hasFixedButton && addButton}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.xl, padding: spacing.xl },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  sideBySide: { flexDirection: 'row' },
  column: { maxWidth: 400, gap: spacing.lg },
  sideColumn: { flex: 1 },
  stackedColumn: { width: '100%' },
  message: { fontSize: 17, lineHeight: 25 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flex: 1 },
  inlineButton: { marginTop: spacing.lg },
});
