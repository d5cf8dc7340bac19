import type { Call } from '../http/route';
import { addSeriesRuleOfEvent } from '../model/recordingActions';
import { isAccessible } from '../model/recordingState';
import type { StandInSeriesRule, StandInVersion } from '../types';
import { includeSince } from '../versions';
import { formatCreatedUuids, getRequestedEvents } from './dvr';
import { createGrid, type Row } from './grid';
import { DVR_CONFIG_UUID } from './recordingRows';

export function formatSeriesRule(version: StandInVersion, rule: StandInSeriesRule): Row {
  return {
    uuid: rule.uuid,
    enabled: true,
    title: rule.title,
    fulltext: false,
    channel: rule.channelUuid ?? '',
    tag: '',
    content_type: 0,
    start: 'Any',
    start_window: 'Any',
    start_extra: 0,
    stop_extra: 0,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    minduration: 0,
    maxduration: 0,
    pri: 2,
    record: 0,
    retention: 0,
    config_name: DVR_CONFIG_UUID,
    serieslink: rule.seriesLinkUri ?? '',
    owner: rule.owner ?? '',
    creator: rule.owner ?? '',
    comment: 'Created from EPG query',
    ...includeSince(version, '4.2', { btype: 0, removal: 0, maxcount: 0, maxsched: 0 }),
    ...includeSince(version, '4.3', {
      name: rule.name,
      comment: `${rule.name} - Created from EPG query`,
    }),
  };
}

export function getSeriesRuleGrid(call: Call): object {
  const rows = call.context.data.seriesRules.map(rule => formatSeriesRule(call.version, rule));
  return createGrid(call, rows, row => isAccessible(call, row));
}

/** The server does not detect a duplicate rule. */
export function createRuleBySeries(call: Call): object {
  const rules = getRequestedEvents(call).map(event => addSeriesRuleOfEvent(call, event));
  return formatCreatedUuids(call, rules);
}
