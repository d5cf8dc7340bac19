import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { useDialogs } from '@/components/dialogs/DialogProvider';
import { Dot } from '@/components/Dot';
import { useRecordNow } from '@/hooks/recording/useRecordNow';
import type { Channel } from '@/models/channel';
import { isStreamOpen } from '@/store/playback/playbackState';

import { usePlayer } from './PlayerContext';
import { TrackMenu } from './TrackMenu';

type ActionAppearance = Pick<ButtonProps, 'variant' | 'style'>;

/** The buttons that both layouts show below the timeline. */
export function PlayerActions(appearance: ActionAppearance): ReactNode {
  const { t } = useTranslation('player');
  const dialogs = useDialogs();
  const { playback, subject } = usePlayer();
  return (
    <>
      {subject.channel && <RecordAction channel={subject.channel} {...appearance} />}
      <Button
        title={t('tracks.title')}
        icon="captions"
        isSmall
        disabled={!playback.tracks || !isStreamOpen(playback.status)}
        onPress={() => void dialogs.open(close => <TrackMenu onClose={close} />)}
        {...appearance}
      />
    </>
  );
}

function RecordAction({
  channel,
  ...appearance
}: ActionAppearance & { channel: Channel }): ReactNode {
  const { t } = useTranslation('player');
  const { recording, isAvailable, isDisabled, isPending, toggle } = useRecordNow(channel);
  return (
    isAvailable && (
      <Button
        title={t(recording ? 'stopRecording' : 'record')}
        icon={recording ? undefined : 'circle-dot'}
        leading={<Dot />}
        isSmall
        isPending={isPending}
        disabled={isDisabled}
        onPress={toggle}
        {...appearance}
      />
    )
  );
}
