import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useSeriesRuleDeletion } from '@/hooks/recording/useSeriesRuleDeletion';
import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, hasEnded } from '@/models/epgEvent';
import { selectChannel } from '@/store/channels/selectors';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { recordSeries } from '@/store/recordings/commands';
import { selectEventSeriesRule } from '@/store/recordings/selectors';
import { selectCanRecord } from '@/store/servers/selectors';

import { Button } from '../Button';
import { useDialogs } from '../dialogs/DialogProvider';
import { Icon } from '../Icon';
import { showToast } from '../Toast';
import type { RecordButtonAppearance } from './RecordingControlButton';

/** Creates or deletes the series rule of `event`. A rule needs a title to match. */
export function RecordSeriesButton({
  event,
  ...appearance
}: RecordButtonAppearance & { event: EpgEvent }): ReactNode {
  const { t } = useTranslation('recordings');
  const dialogs = useDialogs();
  const canRecord = useAppSelector(selectCanRecord);
  const isOffline = useAppSelector(selectIsOffline);
  const isEnded = useAppSelector(state => hasEnded(event, selectNowSeconds(state)));
  const rule = useAppSelector(state => selectEventSeriesRule(state, event));
  const channelName = useAppSelector(state => selectChannel(state, event.channelUuid)?.name);
  const creation = useSagaCommand(recordSeries);
  const deletion = useSeriesRuleDeletion();

  if (!canRecord || event.title === '') {
    return null;
  }

  async function createRule(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('series.question', { title: event.title }),
      message: t('series.consequence', { channelName: channelName ?? t('series.thisChannel') }),
      confirmLabel: t('series.confirm'),
    });
    if (isConfirmed && (await creation.run(event)).status === 'succeeded') {
      showToast({ tone: 'success', title: t('series.created'), message: event.title });
    }
  }

  return (
    <Button
      title={t('series.shortAction')}
      label={t(rule ? 'series.stop' : 'series.action')}
      leading={<Icon name={rule ? 'check' : 'repeat'} size={19} color={rule ? 'record' : 'text'} />}
      disabled={isOffline || (isEnded && !rule)}
      isPending={creation.isPending || deletion.isPending}
      onPress={rule ? () => deletion.deleteRule(rule) : createRule}
      {...appearance}
    />
  );
}
