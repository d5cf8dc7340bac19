import type { RecordingGrouping } from './recordingSections';
import type { VideoEngineId, VideoEngineSetting } from './video';

/** Settings of this device, shared by all servers. */
export interface Settings {
  preferredPlayerId?: string;
  videoEngine: VideoEngineSetting;
  audioLanguage?: string;
  /** Absent means that subtitles are off. */
  subtitleLanguage?: string;
  epgDays: number;
  logCap: number;
  /** Of the finished recordings. Absent means by date. */
  recordingGrouping?: RecordingGrouping;
}

export const DEFAULT_SETTINGS: Settings = { videoEngine: 'automatic', epgDays: 3, logCap: 500 };

export interface RecordingDuration {
  recordingUuid: string;
  durationSeconds: number;
}

/** The choices and history stored for one server. Lists are ordered newest first. */
export interface ServerPreferences {
  favouriteChannelUuids: string[];
  recentChannelUuids: string[];
  recentSearches: string[];
  /** The server reports only the planned times, so a file's length is known once it has played. */
  recordingDurations: RecordingDuration[];
  /** The engine that was found to play this server's streams. */
  videoEngine?: VideoEngineId;
}

export const DEFAULT_SERVER_PREFERENCES: ServerPreferences = {
  favouriteChannelUuids: [],
  recentChannelUuids: [],
  recentSearches: [],
  recordingDurations: [],
};
