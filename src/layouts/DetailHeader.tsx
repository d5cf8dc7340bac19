import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/themes';

/** The back button and title of a pushed screen. `children` are its icon buttons. */
export function DetailHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      {navigation.canGoBack() ? (
        <IconButton icon="arrow-left" label={t('back')} onPress={goBack} />
      ) : (
        <View style={styles.gutter} />
      )}
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  gutter: { width: spacing.sm },
  title: { flex: 1 },
});
