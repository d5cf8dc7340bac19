import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgrammeCard } from '@/components/ProgrammeCard';
import { LiveProgressBar } from '@/components/ProgressBar';
import { Rail } from '@/components/Rail';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowAndNextWindow } from '@/hooks/useGuideWindow';
import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/models/channel';
import { selectRecentChannels } from '@/store/channels/selectors';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectCurrentEvent } from '@/store/guide/selectors';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { usePlayChannel } from './usePlayChannel';

/** Its cards only start playback, so it is absent while offline. */
export function RecentChannelsRail(): ReactNode {
  const { t } = useTranslation('channels');
  const channels = useAppSelector(selectRecentChannels);
  const isOffline = useAppSelector(selectIsOffline);
  useNowAndNextWindow(useMemo(() => channels.map(channel => channel.uuid), [channels]));
  return (
    <Rail
      title={t('recentlyWatched')}
      items={isOffline ? [] : channels}
      getKey={channel => channel.uuid}
      renderCard={channel => <RecentChannelCard channel={channel} />}
    />
  );
}

function RecentChannelCard({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const { formatTime } = useFormatters();
  const playback = usePlayChannel(channel.uuid);
  const event = useAppSelector(state => selectCurrentEvent(state, channel.uuid));
  const title = event ? formatTitle(event) : channel.name;
  const caption = event
    ? joinDetails(channel.name, t('common:until', { time: formatTime(event.stop) }))
    : t('liveTv');
  return (
    <ProgrammeCard
      label={joinDetails(t('common:watch'), title, caption)}
      programme={event}
      channel={channel}
      title={title}
      caption={caption}
      footer={event && <LiveProgressBar range={event} />}
      accessibilityActions={[{ name: 'longpress', label: t('playOptions') }]}
      onAccessibilityAction={playback.openPlaySheet}
      onPress={playback.play}
      onLongPress={playback.openPlaySheet}
    />
  );
}
