import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { getRemovalKind, useRecordingRemoval } from '@/hooks/recording/useRecordingRemoval';
import { useAppSelector } from '@/hooks/useStore';
import { getWatchStatus, isPlayable, type Recording } from '@/models/recording';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectWatchState } from '@/store/recordings/selectors';
import { formatPosition } from '@/utils/formatPosition';

import { Button } from '../Button';
import { ActionRow, useActionButtonStyle } from '../programme/ActionRow';
import { REMOVAL_ICONS } from './removalIcons';

interface RecordingActionsProps {
  recording: Recording;
  onRemoved?: () => void;
}

export function RecordingActions({ recording, onRemoved }: RecordingActionsProps): ReactNode {
  const { t } = useTranslation(['recordings', 'common']);
  const { play, openPlaySheet } = useRecordingActions(recording.uuid);
  const { remove, isPending } = useRecordingRemoval(onRemoved);
  const watchState = useAppSelector(state => selectWatchState(state, recording.uuid));
  const buttonProps = { disabled: useAppSelector(selectIsOffline), style: useActionButtonStyle() };
  const canPlay = isPlayable(recording);
  const canResume = canPlay && getWatchStatus(watchState) === 'started';
  const removalKind = getRemovalKind(recording);
  return (
    <ActionRow>
      {canPlay && (
        <Button
          title={
            canResume
              ? t('common:resumeFrom', { position: formatPosition(watchState.positionSeconds) })
              : t('play.action')
          }
          icon="play"
          variant="primary"
          onPress={() => play(watchState.positionSeconds)}
          {...buttonProps}
        />
      )}
      {canResume && (
        <Button
          title={t('common:startOver')}
          icon="rotate-ccw"
          onPress={() => play(0)}
          {...buttonProps}
        />
      )}
      {canPlay && (
        <Button
          title={t('play.elsewhere')}
          icon="monitor-play"
          onPress={openPlaySheet}
          {...buttonProps}
        />
      )}
      <Button
        title={t(canPlay ? `${removalKind}.shortAction` : `${removalKind}.action`)}
        label={t(`${removalKind}.action`)}
        icon={REMOVAL_ICONS[removalKind]}
        isPending={isPending}
        onPress={() => remove(recording)}
        {...buttonProps}
      />
    </ActionRow>
  );
}
