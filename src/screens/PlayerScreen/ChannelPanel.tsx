import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { colors, sizes, spacing } from '@/themes';

import { ChannelList } from './ChannelList';

const LIST_WIDTH = 360;

interface ChannelPanelProps {
  playingUuid: string;
  onClose: () => void;
}

/** Covers the right edge of the picture, which continues to play beside it. */
export function ChannelPanel({ playingUuid, onClose }: ChannelPanelProps): ReactNode {
  const { t } = useTranslation('player');
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={styles.overlay}>
      <Pressable aria-hidden onPress={onClose} style={styles.outside} />
      <View
        style={[
          styles.panel,
          { width: LIST_WIDTH + insets.right, paddingRight: insets.right, paddingTop: insets.top },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {t('channels')}
          </AppText>
          <IconButton icon="x" label={t('closeChannels')} onPress={onClose} />
        </View>
        <ChannelList playingUuid={playingUuid} onChoose={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, flexDirection: 'row' },
  outside: { flex: 1 },
  panel: {
    maxWidth: '100%',
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
  },
});
