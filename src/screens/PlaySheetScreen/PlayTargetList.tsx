import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { NamedStream } from '@/models/stream';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectMediaCentres } from '@/store/mediaCentres/selectors';
import { selectCanShare, selectPlayersPreferredFirst } from '@/store/playTargets/selectors';
import { channelWatched } from '@/store/preferences/slice';

import { CastRows } from './CastRows';
import { ExternalPlayerRow } from './ExternalPlayerRow';
import { MediaCentreRow } from './MediaCentreRow';
import { ShareRow } from './ShareRow';

interface PlayTargetListProps {
  stream: NamedStream;
  onClose: () => void;
}

/** The targets outside the app. */
export function PlayTargetList({ stream, onClose }: PlayTargetListProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const players = useAppSelector(selectPlayersPreferredFirst);
  const mediaCentres = useAppSelector(selectMediaCentres);
  const canShare = useAppSelector(state => selectCanShare(state, stream.target.kind));
  const rowProps = { stream, disabled: isOffline };

  function saveRecentChannel(): void {
    if (stream.target.kind === 'channel') {
      dispatch(channelWatched(stream.target.uuid));
    }
  }

  function finishHandOff(): void {
    saveRecentChannel();
    onClose();
  }

  return (
    <>
      {players.map(player => (
        <ExternalPlayerRow key={player.id} player={player} onSent={finishHandOff} {...rowProps} />
      ))}
      {mediaCentres.map(mediaCentre => (
        <MediaCentreRow
          key={mediaCentre.id}
          mediaCentre={mediaCentre}
          onSent={finishHandOff}
          {...rowProps}
        />
      ))}
      {/* The sheet stays open, because it shows the cast session and its Stop button. */}
      <CastRows onSent={saveRecentChannel} {...rowProps} />
      {canShare && <ShareRow onSent={onClose} {...rowProps} />}
    </>
  );
}
