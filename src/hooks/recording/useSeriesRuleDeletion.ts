import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/dialogs/DialogProvider';
import { showToast } from '@/components/Toast';
import type { SeriesRule } from '@/models/recording';
import { countScheduledRecordings, deleteSeriesRule } from '@/store/recordings/commands';
import { formatTitle } from '@/utils/formatters';

import { useSagaCommand } from '../useSagaCommand';

interface SeriesRuleDeletion {
  /** Asks for confirmation first. */
  deleteRule(rule: SeriesRule): Promise<void>;
  isPending: boolean;
}

export function useSeriesRuleDeletion(): SeriesRuleDeletion {
  const { t } = useTranslation('recordings');
  const dialogs = useDialogs();
  const counting = useSagaCommand(countScheduledRecordings);
  const deletion = useSagaCommand(deleteSeriesRule);

  async function deleteRule(rule: SeriesRule): Promise<void> {
    const countResult = await counting.run(rule.uuid);
    if (countResult.status !== 'succeeded') {
      return;
    }
    const title = formatTitle(rule);
    const isConfirmed = await dialogs.confirm({
      title: t('series.deleteQuestion', { title }),
      message: t('series.deleteConsequence', { count: countResult.value }),
      confirmLabel: t('series.delete'),
      cancelLabel: t('series.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.run(rule.uuid)).status === 'succeeded') {
      showToast({ tone: 'success', title: t('series.deleted'), message: title });
    }
  }

  return { deleteRule, isPending: counting.isPending || deletion.isPending };
}
