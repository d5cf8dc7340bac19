import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './SecretStore';

// Picture-in-picture playback can need to sign in again while the device is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createDeviceSecretStore(): SecretStore {
  return {
    async getPassword(ownerId) {
      return (await SecureStore.getItemAsync(buildKey(ownerId), OPTIONS)) ?? '';
    },
    setPassword(ownerId, password) {
      return password === ''
        ? SecureStore.deleteItemAsync(buildKey(ownerId), OPTIONS)
        : SecureStore.setItemAsync(buildKey(ownerId), password, OPTIONS);
    },
  };
}

function buildKey(ownerId: string): string {
  return `password.${ownerId}`;
}
