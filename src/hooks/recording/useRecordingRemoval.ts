import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import { showToast } from '@/components/Toast';
import type { Recording } from '@/models/recording';
import { cancelRecording, deleteRecording, stopRecording } from '@/store/recordings/commands';
import { formatTitle } from '@/utils/formatters';

import { useFormatters } from '../useFormatters';
import { useSagaCommand } from '../useSagaCommand';

type RemovalKind = 'cancel' | 'stop' | 'delete';

interface RecordingRemoval {
  /** Asks for confirmation, then cancels, stops or deletes `recording`, as its status requires. */
  remove(recording: Recording): Promise<void>;
  isPending: boolean;
}

export function getRemovalKind({ status }: Recording): RemovalKind {
  if (status === 'scheduled') {
    return 'cancel';
  }
  return status === 'recording' ? 'stop' : 'delete';
}

/** `onRemoved` follows a cancellation or a deletion, but not a stop, which keeps the entry. */
export function useRecordingRemoval(onRemoved?: () => void): RecordingRemoval {
  const { t } = useTranslation('recordings');
  const dialogs = useDialogs();
  const { formatDayAndTime } = useFormatters();
  const commands = {
    cancel: useSagaCommand(cancelRecording),
    stop: useSagaCommand(stopRecording),
    delete: useSagaCommand(deleteRecording),
  };

  async function remove(recording: Recording): Promise<void> {
    const kind = getRemovalKind(recording);
    const title = formatTitle(recording);
    const isConfirmed = await dialogs.confirm({
      title: t(`${kind}.question`, { title }),
      message: t(`${kind}.consequence`, { time: formatDayAndTime(recording.start) }),
      confirmLabel: t(`${kind}.action`),
      cancelLabel: t(`${kind}.keep`),
      isDestructive: true,
    });
    if (isConfirmed && (await commands[kind].run(recording.uuid)).status === 'succeeded') {
      showToast({ tone: 'success', title: t(`${kind}.done`), message: title });
      if (kind !== 'stop') {
        onRemoved?.();
      }
    }
  }

  return { remove, isPending: Object.values(commands).some(command => command.isPending) };
}
