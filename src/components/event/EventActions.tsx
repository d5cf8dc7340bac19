import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectCanRecord } from '@/store/servers/selectors';

import { WatchButton } from '../channel/WatchButton';
import { ActionRow, useActionButtonStyle } from '../programme/ActionRow';
import { RecordButton } from '../recording/RecordButton';
import { RecordSeriesButton } from '../recording/RecordSeriesButton';

/** Watch while the event runs, and the recording buttons for a user who may record. */
export function EventActions({ event }: { event: EpgEvent }): ReactNode {
  const buttonStyle = useActionButtonStyle();
  const isLive = useAppSelector(state => isRunning(event, selectNowSeconds(state)));
  const canRecord = useAppSelector(selectCanRecord);
  if (!isLive && !canRecord) {
    return null;
  }

  return (
    <ActionRow>
      {isLive && <WatchButton channelUuid={event.channelUuid} style={buttonStyle} />}
      <RecordButton event={event} style={buttonStyle} />
      <RecordSeriesButton event={event} style={buttonStyle} />
    </ActionRow>
  );
}
