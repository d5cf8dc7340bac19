import { z } from 'zod';

import { optionalText, parseBody } from '../common/responses';
import { parseVersion, type Version } from '../common/version';

/** 3.9 builds with a lower level mix the two protocols. */
export const MIN_API_LEVEL = 15;

/** Adds `entry/stop`, `entry/remove` and the watch state. Early 4.3 builds also report it. */
export const API_LEVEL_4_2 = 19;

const API_LEVEL_4_3 = 20;

export interface ApiServerInfo {
  version: Version;
  apiLevel: number;
  webRoot?: string;
}

const serverInfoSchema = z.object({
  api_version: z.number(),
  sw_version: optionalText,
  webroot: optionalText,
});

export function parseServerInfo(body: string): ApiServerInfo {
  const { api_version: apiLevel, sw_version, webroot } = parseBody(body, serverInfoSchema);
  const version = parseVersion(sw_version ?? '') ?? inferVersion(apiLevel);
  return { version, apiLevel, webRoot: webroot };
}

function inferVersion(apiLevel: number): Version {
  if (apiLevel >= API_LEVEL_4_3) {
    return { major: 4, minor: 3 };
  }
  return { major: 4, minor: apiLevel >= API_LEVEL_4_2 ? 2 : 0 };
}
