import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { selectChannel } from '@/store/channels/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';

import { ProgrammeLayout, type ProgrammeLayoutOptions } from '../programme/ProgrammeLayout';
import { ProgrammeSummary } from '../programme/ProgrammeSummary';
import { LiveProgressBar } from '../ProgressBar';
import { RecordButton } from '../recording/RecordButton';
import { EventActions } from './EventActions';
import { EventLinks } from './EventLinks';
import { EventOverline } from './EventOverline';
import { EventTags } from './EventTags';
import { OtherAirings } from './OtherAirings';

/** The content of Event detail, for a scroll view. */
export function EventDetails({
  event,
  ...layoutOptions
}: ProgrammeLayoutOptions & { event: EpgEvent }): ReactNode {
  const channel = useAppSelector(state => selectChannel(state, event.channelUuid));
  const isLive = useAppSelector(state => isRunning(event, selectNowSeconds(state)));
  return (
    <ProgrammeLayout
      {...layoutOptions}
      artworkProps={{
        programme: event,
        channel,
        footer: isLive && <LiveProgressBar range={event} />,
      }}
      otherAirings={<OtherAirings current={event} renderAction={renderRecordButton} />}
    >
      <ProgrammeSummary
        programme={event}
        overline={<EventOverline event={event} channel={channel} />}
        actions={<EventActions event={event} />}
      >
        <EventTags event={event} />
      </ProgrammeSummary>
      <EventLinks event={event} channel={channel} />
    </ProgrammeLayout>
  );
}

function renderRecordButton(event: EpgEvent): ReactNode {
  return <RecordButton event={event} isSmall />;
}
