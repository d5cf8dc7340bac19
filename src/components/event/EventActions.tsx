import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectCanRecord } from '@/store/servers/selectors';
import { spacing } from '@/themes';

import { Button } from '../Button';
import { RecordButton } from '../recording/RecordButton';
import { RecordSeriesButton } from '../recording/RecordSeriesButton';

/** Watch while the event runs, and the recording buttons for a user who may record. */
export function EventActions({ event }: { event: EpgEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact, isShort } = useBreakpoint();
  const isLive = useAppSelector(state => isRunning(event, selectNowSeconds(state)));
  const isOffline = useAppSelector(selectIsOffline);
  const canRecord = useAppSelector(selectCanRecord);
  if (!isLive && !canRecord) {
    return null;
  }

  const buttonStyle = isCompact || isShort ? styles.phoneButton : styles.tabletButton;
  return (
    <View style={styles.actions}>
      {isLive && (
        <Button
          title={t('watch')}
          icon="play"
          variant="primary"
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('PlaySheet', {
              target: { kind: 'channel', uuid: event.channelUuid },
            })
          }
          style={buttonStyle}
        />
      )}
      <RecordButton event={event} style={buttonStyle} />
      <RecordSeriesButton event={event} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  phoneButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tabletButton: { minWidth: 128 },
});
