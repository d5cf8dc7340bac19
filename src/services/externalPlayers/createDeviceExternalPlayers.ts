import { Platform, Share } from 'react-native';

import { createAndroidLaunchers } from './androidLaunchers';
import type { ExternalPlayers } from './ExternalPlayers';
import { createIosLaunchers } from './iosLaunchers';

export function createDeviceExternalPlayers(): ExternalPlayers {
  const isIos = Platform.OS === 'ios';
  const launchers = isIos ? createIosLaunchers() : createAndroidLaunchers();

  return {
    async getInstalledPlayers() {
      const installedFlags = await Promise.all(launchers.map(launcher => launcher.isInstalled()));
      return launchers
        .filter((_, index) => installedFlags[index])
        .map(({ id, name }) => ({ id, name }));
    },

    async openStream(playerId, stream) {
      const launcher = launchers.find(({ id }) => id === playerId);
      if (!launcher) {
        throw new Error(`Unknown external player: ${playerId}`);
      }
      try {
        await launcher.launch(stream);
      } catch {
        // The native error quotes the URL, which can contain the password.
        throw new Error(`Failed to launch external player: ${playerId}`);
      }
    },

    async shareStream({ url, title }) {
      // Android shares only `message` and ignores `url`.
      const content = isIos ? { url } : { message: url, title };
      const { action } = await Share.share(content, { subject: title, dialogTitle: title });
      return action !== Share.dismissedAction;
    },
  };
}
