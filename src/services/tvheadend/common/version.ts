export interface Version {
  major: number;
  minor: number;
  patch?: number;
}

/** Reads the leading numbers of `4.2.8-dirty`. A build without a version reports `0.0.0`. */
export function parseVersion(text: string): Version | undefined {
  const [, major, minor, patch] = /^v?(\d{1,4})\.(\d{1,4})(?:\.(\d{1,6}))?/.exec(text.trim()) ?? [];
  if (!Number(major)) {
    return undefined;
  }
  return { major: Number(major), minor: Number(minor), patch: patch ? Number(patch) : undefined };
}

export function formatVersion({ major, minor, patch }: Version): string {
  return patch === undefined ? `${major}.${minor}` : `${major}.${minor}.${patch}`;
}

export function isAtLeast(version: Version, minimum: Version): boolean {
  const difference =
    version.major - minimum.major ||
    version.minor - minimum.minor ||
    (version.patch ?? 0) - (minimum.patch ?? 0);
  return difference >= 0;
}
