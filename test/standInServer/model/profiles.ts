import { deriveUuid } from '../builders';
import type { ServerContext } from '../context';
import type { StandInProfile, StandInVersion } from '../types';

export const DEFAULT_PROFILE_NAME = 'pass';

const PROFILE_NAMES: Partial<Record<StandInVersion, string[]>> = {
  '4.0': ['pass', 'matroska', 'htsp'],
  '4.2': ['pass', 'matroska', 'audio'],
  '4.3': [
    'matroska',
    'pass',
    'webtv-vp8-vorbis-webm',
    'webtv-h264-aac-mpegts',
    'webtv-h264-aac-matroska',
    'webtv-h264-vorbis-mp4',
  ],
};

export function getProfiles({ settings }: ServerContext): StandInProfile[] {
  const names = PROFILE_NAMES[settings.version] ?? [];
  return names.map(name => ({ uuid: deriveUuid(name), name }));
}
