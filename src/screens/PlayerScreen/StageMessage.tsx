import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { colors, sizes, spacing } from '@/themes';

import { usePlayerLayout } from './usePlayerLayout';

interface StageMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The first is the primary one. */
  actions: ButtonProps[];
}

export function StageMessage({ icon, title, message, actions }: StageMessageProps): ReactNode {
  const { isTablet, isDense } = usePlayerLayout();
  const textStyle = [styles.text, !isDense && styles.narrow];
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {!isDense && <Icon name={icon} size={isTablet ? 44 : 28} />}
      <AppText role="alert" variant={isTablet ? 'title' : 'heading'} style={textStyle}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textBody" style={textStyle}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.title}
            variant={index === 0 ? 'primary' : 'secondary'}
            isSmall={!isTablet}
            style={[styles.action, index > 0 && styles.secondaryAction]}
            {...action}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: sizes.gutter,
  },
  text: { textAlign: 'center' },
  narrow: { maxWidth: 480 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: { minWidth: 104 },
  secondaryAction: { backgroundColor: colors.scrim },
});
