import { useDialogs } from '@/components/dialogs/DialogProvider';
import { OverlapDialog } from '@/components/recording/OverlapDialog';
import type { EpgEvent } from '@/models/epgEvent';
import type { PlannedRecording } from '@/models/recording';
import { checkOverlaps } from '@/store/recordings/checkOverlaps';

import { useSagaCommand } from '../useSagaCommand';

interface OverlapPrompt {
  /**
   * Shows the overlap notice where needed. Resolves with the airing to record, which can be the
   * suggested one, or with `undefined`. `movedUuid` is an entry that `event` is going to replace.
   */
  confirmAiring<Planned extends PlannedRecording>(
    event: Planned,
    movedUuid?: string,
  ): Promise<Planned | EpgEvent | undefined>;
  isPending: boolean;
}

export function useOverlapCheck(): OverlapPrompt {
  const dialogs = useDialogs();
  const { run, isPending } = useSagaCommand(checkOverlaps);

  async function confirmAiring<Planned extends PlannedRecording>(
    event: Planned,
    movedUuid?: string,
  ): Promise<Planned | EpgEvent | undefined> {
    const result = await run(event, movedUuid);
    if (result.status !== 'succeeded') {
      return undefined;
    }
    if (result.value.overlaps.length === 0) {
      return event;
    }
    return dialogs.open<Planned | EpgEvent>(close => (
      <OverlapDialog event={event} check={result.value} onClose={close} />
    ));
  }

  return { confirmAiring, isPending };
}
