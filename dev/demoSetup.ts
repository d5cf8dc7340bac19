import type { ServerPreferences } from '@/models/settings';

import type { TEST_LOGINS } from './credentials';

export interface DemoServerSetup {
  id: string;
  name: string;
  port: number;
  webRoot: string;
  /** Absent means that the dev entry saves no login. */
  loginName?: keyof typeof TEST_LOGINS;
  preferences?: Partial<ServerPreferences>;
}

/** What the dev entry saves before the app starts. The ports are on the host that runs Metro. */
export interface DemoSetup {
  server?: DemoServerSetup;
  mediaCentrePort?: number;
}
