import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection/selectors';
import { sizes, spacing } from '@/themes';
import { formatPosition } from '@/utils/formatPosition';

interface WatchButtonsProps {
  resumeSeconds: number | undefined;
  onWatch: (startSeconds: number | undefined) => void;
}

export function WatchButtons({ resumeSeconds, onWatch }: WatchButtonsProps): ReactNode {
  const { t } = useTranslation(['playSheet', 'common']);
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <View style={styles.buttons}>
      <Button
        variant="primary"
        icon="play"
        title={
          resumeSeconds
            ? t('common:resumeFrom', { position: formatPosition(resumeSeconds) })
            : t('watchHere')
        }
        disabled={isOffline}
        onPress={() => onWatch(resumeSeconds)}
        style={styles.button}
      />
      {resumeSeconds !== undefined && (
        <Button
          icon="rotate-ccw"
          title={t('common:startOver')}
          disabled={isOffline}
          onPress={() => onWatch(0)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.sm,
  },
  button: { flexGrow: 1 },
});
