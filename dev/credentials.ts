export interface TestLogin {
  username: string;
  password: string;
}

/** The users of the stand-in TV server. */
export const TEST_LOGINS = {
  /** Every right. */
  admin: { username: 'admin', password: 'admin-secret' },
  /** Streaming and DVR rights, but no admin right. */
  viewer: { username: 'viewer', password: 'viewer-secret' },
  /** Streaming right only, besides the web interface. */
  watcher: { username: 'watcher', password: 'watcher-secret' },
  /** These three have the rights of `viewer`, and passwords that need encoding. */
  symbols: { username: 'symbols', password: 'p@ss#w/rd:%1' },
  plus: { username: 'plus', password: 'a+b%41' },
  umlaut: { username: 'umlaut', password: 'größe' },
} satisfies Record<string, TestLogin>;

export const ANONYMOUS_LOGIN: TestLogin = { username: '', password: '' };

export const WRONG_PASSWORD = 'not-the-password';

export const MEDIA_CENTRE_LOGIN: TestLogin = { username: 'kodi', password: 'kodi-secret' };
