import type { VideoEngineId, VideoEngineSetting } from '@/models/video';

/** AVPlayer plays neither MPEG-TS nor Matroska, and no stream without a length. */
const IOS_SYSTEM_FILE_EXTENSIONS = ['mp4', 'm4v', 'mov'];

interface MediaContext {
  platform: string;
  /** Of a recording. Absent for a live stream. */
  fileExtension?: string;
}

interface EngineCriteria extends MediaContext {
  setting: VideoEngineSetting;
  /** The engine that last replaced the selected one on this server. */
  fallbackEngineId?: VideoEngineId;
}

export function canUseSystemEngine({ platform, fileExtension = '' }: MediaContext): boolean {
  return platform !== 'ios' || IOS_SYSTEM_FILE_EXTENSIONS.includes(fileExtension);
}

export function selectVideoEngine(criteria: EngineCriteria): VideoEngineId {
  if (!canUseSystemEngine(criteria)) {
    return 'vlc';
  }
  if (criteria.setting !== 'automatic') {
    return criteria.setting;
  }
  return criteria.fallbackEngineId ?? 'system';
}
