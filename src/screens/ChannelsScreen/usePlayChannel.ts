import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '@/hooks/useStore';
import type { StreamTarget } from '@/models/stream';
import { selectIsOffline } from '@/store/connection/selectors';

interface ChannelPlayback {
  isDisabled: boolean;
  play(): void;
  openPlaySheet(): void;
}

export function usePlayChannel(uuid: string): ChannelPlayback {
  const navigation = useNavigation();
  const target: StreamTarget = { kind: 'channel', uuid };
  return {
    isDisabled: useAppSelector(selectIsOffline),
    play: () => navigation.navigate('Player', { target }),
    openPlaySheet: () => navigation.navigate('PlaySheet', { target }),
  };
}
