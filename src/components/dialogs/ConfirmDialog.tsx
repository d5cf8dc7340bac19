import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/themes';

import { Button } from '../Button';
import { DialogHeading, type DialogHeadingProps } from './DialogHeading';

export interface Confirmation extends DialogHeadingProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

/** `children` stand between the message and the buttons. */
export function ConfirmDialog({
  confirmation,
  onAnswer,
  children,
}: PropsWithChildren<ConfirmDialogProps>): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('cancel'), isDestructive } = confirmation;
  return (
    <>
      <DialogHeading title={title} message={message} />
      {children}
      <View style={styles.buttons}>
        <Button title={cancelLabel} onPress={() => onAnswer(false)} style={styles.button} />
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: '48%' },
});
