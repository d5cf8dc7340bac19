import { canOpenURL, openURL } from 'expo-linking';

import type { PlayerLauncher } from './PlayerLauncher';

interface IosPlayer {
  id: string;
  name: string;
  /** Must be listed under `LSApplicationQueriesSchemes` in app.json. */
  scheme: string;
  buildLaunchUrl(streamUrl: string): string;
}

const IOS_PLAYERS: IosPlayer[] = [
  {
    id: 'vlc',
    name: 'VLC',
    scheme: 'vlc-x-callback',
    buildLaunchUrl: url => `vlc-x-callback://x-callback-url/stream?url=${encodeURIComponent(url)}`,
  },
  {
    id: 'infuse',
    name: 'Infuse',
    scheme: 'infuse',
    buildLaunchUrl: url => `infuse://x-callback-url/play?url=${encodeURIComponent(url)}`,
  },
  {
    id: 'outplayer',
    name: 'Outplayer',
    scheme: 'outplayer',
    buildLaunchUrl: url => `outplayer://${url}`,
  },
  {
    id: 'nplayer',
    name: 'nPlayer',
    scheme: 'nplayer-http',
    buildLaunchUrl: url => `nplayer-${url}`,
  },
];

export function createIosLaunchers(): PlayerLauncher[] {
  return IOS_PLAYERS.map(({ id, name, scheme, buildLaunchUrl }) => ({
    id,
    name,
    isInstalled: () => canOpenURL(`${scheme}://`).catch(() => false),
    launch: ({ url }) => openURL(buildLaunchUrl(url)),
  }));
}
