import type { StandInSettings, StandInVersion } from './types';

const SOFTWARE_VERSIONS: Record<StandInVersion, string> = {
  '3.0': '3.0',
  '3.2': '3.2.34~gfaee94bcb',
  '3.4': '3.4.27~gfbda8029a',
  '4.0': '4.0.10',
  '4.2': '4.2.8',
  '4.3': '4.3-3337~g7cb93e47a',
};

export function getSoftwareVersion(settings: StandInSettings): string {
  return settings.softwareVersion ?? SOFTWARE_VERSIONS[settings.version];
}

export function isAtLeast(version: StandInVersion, minVersion: StandInVersion): boolean {
  return Number(version) >= Number(minVersion);
}

/** Returns `fields` from `minVersion` on, for spreading into a response row. */
export function includeSince(
  version: StandInVersion,
  minVersion: StandInVersion,
  fields: object,
): object {
  return isAtLeast(version, minVersion) ? fields : {};
}
