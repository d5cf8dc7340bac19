import type {
  ExternalPlayer,
  ExternalPlayers,
  ExternalStream,
} from '@/services/externalPlayers/ExternalPlayers';

const FAKE_PLAYERS: ExternalPlayer[] = [
  { id: 'vlc', name: 'VLC' },
  { id: 'infuse', name: 'Infuse' },
];

export interface FakeExternalPlayers extends ExternalPlayers {
  /** Mutable: `openStream` rejects for a player that has been removed. */
  installedPlayers: ExternalPlayer[];
  readonly openedStreams: (ExternalStream & { playerId: string })[];
  readonly sharedStreams: ExternalStream[];
}

export function createFakeExternalPlayers(installedPlayers = FAKE_PLAYERS): FakeExternalPlayers {
  const service: FakeExternalPlayers = {
    installedPlayers,
    openedStreams: [],
    sharedStreams: [],
    async getInstalledPlayers() {
      return [...service.installedPlayers];
    },
    async openStream(playerId, stream) {
      if (!service.installedPlayers.some(({ id }) => id === playerId)) {
        throw new Error(`Failed to launch external player: ${playerId}`);
      }
      service.openedStreams.push({ playerId, ...stream });
    },
    async shareStream(stream) {
      service.sharedStreams.push(stream);
      return true;
    },
  };
  return service;
}
