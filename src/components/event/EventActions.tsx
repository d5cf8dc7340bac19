import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectCanRecord } from '@/store/servers/selectors';

import { Button } from '../Button';
import { ActionRow, useActionButtonStyle } from '../programme/ActionRow';
import { RecordButton } from '../recording/RecordButton';
import { RecordSeriesButton } from '../recording/RecordSeriesButton';

/** Watch while the event runs, and the recording buttons for a user who may record. */
export function EventActions({ event }: { event: EpgEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonStyle = useActionButtonStyle();
  const isLive = useAppSelector(state => isRunning(event, selectNowSeconds(state)));
  const isOffline = useAppSelector(selectIsOffline);
  const canRecord = useAppSelector(selectCanRecord);
  if (!isLive && !canRecord) {
    return null;
  }

  return (
    <ActionRow>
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
    </ActionRow>
  );
}
