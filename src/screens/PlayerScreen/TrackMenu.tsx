import ISO6391 from 'iso-639-1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogHeading } from '@/components/dialogs/DialogHeading';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { MediaTrack } from '@/models/video';
import { selectPlayback, selectTrackSelection } from '@/store/playback/selectors';
import { playbackActions } from '@/store/playback/slice';
import { settingsChanged } from '@/store/settings/slice';

/** The language of a chosen track becomes the preferred one. */
export function TrackMenu({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const { audio = [], subtitles = [] } =
    useAppSelector(state => selectPlayback(state)?.tracks) ?? {};
  const { audioTrackId = audio[0]?.id, subtitleTrackId } = useAppSelector(selectTrackSelection);

  function chooseAudio({ id, language }: MediaTrack): void {
    dispatch(playbackActions.tracksChosen({ audioTrackId: id }));
    if (language) {
      dispatch(settingsChanged({ audioLanguage: language }));
    }
    onClose();
  }

  function chooseSubtitles(track?: MediaTrack): void {
    dispatch(playbackActions.tracksChosen({ subtitleTrackId: track?.id }));
    dispatch(settingsChanged({ subtitleLanguage: track?.language }));
    onClose();
  }

  return (
    <>
      <DialogHeading title={t('tracks.title')} />
      <SectionLabel title={t('tracks.audio')} />
      {audio.length === 0 && (
        <ListRow title={t('tracks.default')} isChecked onPress={() => onClose()} />
      )}
      <TrackRows tracks={audio} selectedId={audioTrackId} onChoose={chooseAudio} />
      <SectionLabel title={t('tracks.subtitles')} />
      <ListRow
        title={t('tracks.off')}
        caption={subtitles.length === 0 ? t('tracks.noSubtitles') : undefined}
        isChecked={subtitleTrackId === undefined}
        onPress={() => chooseSubtitles()}
      />
      <TrackRows tracks={subtitles} selectedId={subtitleTrackId} onChoose={chooseSubtitles} />
    </>
  );
}

interface TrackRowsProps {
  tracks: MediaTrack[];
  selectedId: string | undefined;
  onChoose: (track: MediaTrack) => void;
}

function TrackRows({ tracks, selectedId, onChoose }: TrackRowsProps): ReactNode {
  const { t } = useTranslation('player');
  return tracks.map((track, index) => {
    const languageName = ISO6391.getName(track.language ?? '');
    const numberedName = t('tracks.numbered', { number: index + 1 });
    const isLanguageShared = tracks.some(
      other => other !== track && other.language === track.language,
    );
    return (
      <ListRow
        key={track.id}
        title={languageName || numberedName}
        caption={languageName && isLanguageShared ? numberedName : undefined}
        isChecked={track.id === selectedId}
        onPress={() => onChoose(track)}
      />
    );
  });
}
