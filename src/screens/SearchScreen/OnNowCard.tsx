import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgrammeCard } from '@/components/ProgrammeCard';
import { LiveProgressBar } from '@/components/ProgressBar';
import { RecordingIndicator } from '@/components/RecordingIndicator';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { EpgEvent } from '@/models/epgEvent';
import { selectChannel } from '@/store/channels/selectors';
import { selectEventRecording } from '@/store/recordings/selectors';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

export function OnNowCard({ event }: { event: EpgEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const channel = useAppSelector(state => selectChannel(state, event.channelUuid));
  const recordingStatus = useAppSelector(state => selectEventRecording(state, event)?.status);
  const title = formatTitle(event);
  const caption = joinDetails(channel?.name, t('until', { time: formatTime(event.stop) }));
  return (
    <ProgrammeCard
      label={joinDetails(title, caption, recordingStatus === 'recording' && t('recording'))}
      title={title}
      caption={caption}
      programme={event}
      channel={channel}
      footer={<LiveProgressBar range={event} />}
      indicator={<RecordingIndicator status={recordingStatus} />}
      onPress={() => navigation.navigate('EventDetail', { event })}
    />
  );
}
