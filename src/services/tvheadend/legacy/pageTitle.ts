import { isAtLeast, parseVersion, type Version } from '../common/version';
import { ServerError } from '../ServerError';

const MIN_VERSION = { major: 3, minor: 2 };
const FIRST_UNSUPPORTED_VERSION = { major: 3, minor: 7 };

/**
 * Reads the version from the web interface of a 3.x server. Returns undefined for any other page,
 * and throws for a version that the legacy client does not support.
 */
export function parseLegacyVersion(page: string): Version | undefined {
  const versionText = /<title>HTS Tvheadend([^<]*)<\/title>/i.exec(page)?.[1];
  if (versionText === undefined) {
    return undefined;
  }
  const version = parseVersion(versionText);
  if (
    !version ||
    !isAtLeast(version, MIN_VERSION) ||
    isAtLeast(version, FIRST_UNSUPPORTED_VERSION)
  ) {
    throw new ServerError('unsupportedVersion', `Unsupported version: ${versionText.trim()}`);
  }
  return version;
}
