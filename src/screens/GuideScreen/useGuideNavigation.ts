import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { EpgEvent } from '@/models/epgEvent';

interface GuideNavigation {
  openEvent(event: EpgEvent): void;
  openChannel(channelUuid: string): void;
  watchChannel(channelUuid: string): void;
}

export function useGuideNavigation(): GuideNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openEvent: event => navigation.navigate('EventDetail', { event }),
      openChannel: channelUuid => navigation.navigate('ChannelDetail', { channelUuid }),
      watchChannel: uuid => navigation.navigate('PlaySheet', { target: { kind: 'channel', uuid } }),
    }),
    [navigation],
  );
}
