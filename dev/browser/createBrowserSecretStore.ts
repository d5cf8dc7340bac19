import type { SecretStore } from '@/services/secrets/SecretStore';

/** A browser has no keychain. The passwords are in `localStorage`, unencrypted. */
export function createBrowserSecretStore(): SecretStore {
  return {
    async getPassword(ownerId) {
      return localStorage.getItem(buildKey(ownerId)) ?? '';
    },
    async setPassword(ownerId, password) {
      if (password === '') {
        localStorage.removeItem(buildKey(ownerId));
      } else {
        localStorage.setItem(buildKey(ownerId), password);
      }
    },
  };
}

function buildKey(ownerId: string): string {
  return `yagi.password.${ownerId}`;
}
