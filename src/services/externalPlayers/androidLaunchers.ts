import { getApplicationIconAsync, startActivityAsync } from 'expo-intent-launcher';

import { waitForTimeout } from '@/utils/promises';

import type { ExternalStream } from './ExternalPlayers';
import type { PlayerLauncher } from './PlayerLauncher';

interface AndroidPlayer {
  id: string;
  name: string;
  /** Must be listed under `manifestQueries` in app.json. */
  packageName: string;
  /** expo-intent-launcher ignores `packageName` without it. */
  className: string;
}

const ANDROID_PLAYERS: AndroidPlayer[] = [
  {
    id: 'vlc',
    name: 'VLC',
    packageName: 'org.videolan.vlc',
    className: 'org.videolan.vlc.gui.video.VideoPlayerActivity',
  },
  {
    id: 'mxPlayer',
    name: 'MX Player',
    packageName: 'com.mxtech.videoplayer.ad',
    className: 'com.mxtech.videoplayer.ad.ActivityScreen',
  },
  {
    id: 'mxPlayerPro',
    name: 'MX Player Pro',
    packageName: 'com.mxtech.videoplayer.pro',
    className: 'com.mxtech.videoplayer.ActivityScreen',
  },
  { id: 'mpv', name: 'mpv', packageName: 'is.xyz.mpv', className: 'is.xyz.mpv.MPVActivity' },
  {
    id: 'justPlayer',
    name: 'Just Player',
    packageName: 'com.brouken.player',
    className: 'com.brouken.player.PlayerActivity',
  },
  { id: 'kodi', name: 'Kodi', packageName: 'org.xbmc.kodi', className: 'org.xbmc.kodi.Splash' },
];

/** `startActivityAsync` rejects at once when the launch fails, but resolves only on player exit. */
const LAUNCH_FAILURE_TIMEOUT_MS = 500;

/** The icon lookup rejects when the package is absent. An empty icon still means installed. */
async function isPackageInstalled(packageName: string): Promise<boolean> {
  try {
    await getApplicationIconAsync(packageName);
    return true;
  } catch {
    return false;
  }
}

function startPlayerActivity(
  { packageName, className }: AndroidPlayer,
  { url, title }: ExternalStream,
): Promise<unknown> {
  return Promise.race([
    startActivityAsync('android.intent.action.VIEW', {
      packageName,
      className,
      data: url,
      type: 'video/*',
      // Without a title, players display the URL, which can contain the password.
      extra: { title },
    }),
    waitForTimeout(LAUNCH_FAILURE_TIMEOUT_MS),
  ]);
}

export function createAndroidLaunchers(): PlayerLauncher[] {
  return ANDROID_PLAYERS.map(player => ({
    id: player.id,
    name: player.name,
    isInstalled: () => isPackageInstalled(player.packageName),
    launch: stream => startPlayerActivity(player, stream),
  }));
}
