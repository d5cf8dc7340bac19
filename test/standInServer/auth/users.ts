import { TEST_LOGINS } from '@dev/credentials';

import type { AuthMode, Right, StandInSettings } from '../types';
import { isAtLeast } from '../versions';

export interface User {
  username: string;
  password: string;
  rights: Right[];
}

export const ALL_RIGHTS: Right[] = [
  'webInterface',
  'streaming',
  'advancedStreaming',
  'dvr',
  'admin',
];
const VIEWER_RIGHTS: Right[] = ['webInterface', 'streaming', 'dvr'];
const RIGHTS_BY_USERNAME: Record<string, Right[]> = {
  [TEST_LOGINS.admin.username]: ALL_RIGHTS,
  [TEST_LOGINS.watcher.username]: ['webInterface', 'streaming'],
};

export function findUser(settings: StandInSettings, username: string): User | undefined {
  const login = Object.values(TEST_LOGINS).find(candidate => candidate.username === username);
  if (!login) {
    return undefined;
  }
  const ownRights = settings.rights[username] ?? RIGHTS_BY_USERNAME[username] ?? VIEWER_RIGHTS;
  return {
    username,
    password: settings.passwords[username] ?? login.password,
    rights: [...ownRights, ...settings.anonymousRights],
  };
}

export function resolveAuthMode({ authMode, version }: StandInSettings): AuthMode {
  if (authMode !== 'default') {
    return authMode;
  }
  if (isAtLeast(version, '4.3')) {
    return 'digest';
  }
  return isAtLeast(version, '4.2') ? 'both' : 'basic';
}
