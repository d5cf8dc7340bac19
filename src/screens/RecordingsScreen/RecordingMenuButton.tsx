import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import type { MenuOption } from '@/components/dialogs/MenuDialog';
import { IconButton } from '@/components/IconButton';
import { REMOVAL_ICONS } from '@/components/recording/removalIcons';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { getRemovalKind, useRecordingRemoval } from '@/hooks/recording/useRecordingRemoval';
import { useAppSelector } from '@/hooks/useStore';
import { getWatchStatus, isPlayable, type Recording } from '@/models/recording';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectWatchState } from '@/store/recordings/selectors';
import { joinDetails } from '@/utils/text';

interface RecordingMenuButtonProps {
  recording: Recording;
  name: string;
}

export function RecordingMenuButton({ recording, name }: RecordingMenuButtonProps): ReactNode {
  const { t } = useTranslation('recordings');
  const dialogs = useDialogs();
  const { formatDayAndTime } = useFormatters();
  const { openDetail, openPlaySheet, markWatched } = useRecordingActions(recording.uuid);
  const { remove, isPending } = useRecordingRemoval();
  const isOffline = useAppSelector(selectIsOffline);
  const watchStatus = useAppSelector(state =>
    getWatchStatus(selectWatchState(state, recording.uuid)),
  );

  function listServerOptions(): MenuOption<() => unknown>[] {
    const hasFinishedFile = isPlayable(recording) && recording.status !== 'recording';
    const removalKind = getRemovalKind(recording);
    const options: (MenuOption<() => unknown> | false)[] = [
      isPlayable(recording) && {
        title: t('play.elsewhere'),
        icon: 'monitor-play',
        value: openPlaySheet,
      },
      hasFinishedFile &&
        watchStatus !== 'watched' && {
          title: t('watchStatus.markWatched'),
          icon: 'eye',
          value: () => markWatched(true),
        },
      hasFinishedFile &&
        watchStatus !== 'new' && {
          title: t('watchStatus.markUnwatched'),
          icon: 'eye-off',
          value: () => markWatched(false),
        },
      {
        title: t(`${removalKind}.action`),
        icon: REMOVAL_ICONS[removalKind],
        isDestructive: true,
        value: () => remove(recording),
      },
    ];
    return options.filter(option => option !== false);
  }

  async function openMenu(): Promise<void> {
    const runAction = await dialogs.choose<() => unknown>({
      title: name,
      message: joinDetails(recording.channelName, formatDayAndTime(recording.start)),
      options: [
        { title: t('menu.details'), icon: 'info', value: openDetail },
        ...listServerOptions().map(option => ({ ...option, disabled: isOffline })),
      ],
    });
    runAction?.();
  }

  return (
    <IconButton
      icon="ellipsis-vertical"
      size={18}
      color="textMuted"
      label={t('menu.open', { title: name })}
      isPending={isPending}
      onPress={openMenu}
    />
  );
}
