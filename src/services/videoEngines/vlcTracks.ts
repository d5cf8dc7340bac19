import type { MediaTracks as VlcTracks, Track, Tracks } from 'expo-libvlc-player';
import ISO6391 from 'iso-639-1';

import type { MediaTrack, MediaTracks, TrackSelection } from '@/models/video';

/** Every libVLC track list starts with a "Disable" entry that has this id. */
const DISABLED_TRACK_ID = -1;

/** libVLC gives the language only inside the name, in English: `Track 1 - [German]`. */
const LANGUAGE_NAME_PATTERN = /\[([^\]]+)\]/;

export function convertVlcTracks({ audio, subtitle, video }: VlcTracks): MediaTracks {
  return {
    audio: audio.filter(isMediaTrack).map(convertTrack),
    subtitles: subtitle.filter(isMediaTrack).map(convertTrack),
    hasVideo: video.some(isMediaTrack),
  };
}

/** Sets all three ids: the native record reads an omitted one as 0, not as "unchanged". */
export function createVlcTrackSelection(
  { audio, video }: VlcTracks,
  { audioTrackId, subtitleTrackId }: TrackSelection,
): Required<Tracks> {
  return {
    video: getDefaultTrackId(video),
    audio: audioTrackId === undefined ? getDefaultTrackId(audio) : Number(audioTrackId),
    subtitle: subtitleTrackId === undefined ? DISABLED_TRACK_ID : Number(subtitleTrackId),
  };
}

function isMediaTrack({ id }: Track): boolean {
  return id !== DISABLED_TRACK_ID;
}

function getDefaultTrackId(tracks: Track[]): number {
  return tracks.find(isMediaTrack)?.id ?? DISABLED_TRACK_ID;
}

function convertTrack({ id, name }: Track): MediaTrack {
  const languageName = name.match(LANGUAGE_NAME_PATTERN)?.[1] ?? '';
  return { id: String(id), language: ISO6391.getCode(languageName) || undefined };
}
