import { hasEnded, type EpgEvent } from '@/models/epgEvent';
import type { Recording, SeriesRule } from '@/models/recording';
import { getNowSeconds } from '@/utils/time';

import { ServerError } from '../ServerError';
import type { ManualRecording } from '../TvServerClient';
import { confirmChange, type Change } from './confirmChange';
import {
  requireMethod,
  type DvrGateway,
  type LinkedEvent,
  type LinkedSeriesRule,
} from './DvrGateway';

/** A repeated "record now" has a later start, because the caller reads the clock again. */
const MANUAL_DUPLICATE_WINDOW_SECONDS = 60;

export async function recordEvent(
  gateway: DvrGateway,
  displayedEvent: EpgEvent,
  signal?: AbortSignal,
): Promise<Recording> {
  const event = await getCurrentEvent(gateway, displayedEvent, signal);
  return createUnlessPresent({
    description: `record event ${event.eventId}`,
    sendRequest: () => gateway.createEventEntry(event, signal),
    readResult: async () =>
      (await gateway.getUpcomingRecordings(signal)).find(
        recording =>
          recording.channelUuid === event.channelUuid &&
          (recording.eventId === event.eventId ||
            (recording.start === event.start && recording.stop >= event.stop)),
      ),
  });
}

export async function recordChannel(
  gateway: DvrGateway,
  manual: ManualRecording,
  signal?: AbortSignal,
): Promise<Recording> {
  const createManualEntry = requireMethod(gateway.createManualEntry, 'manualRecording');
  function isNear(firstSeconds: number, secondSeconds: number): boolean {
    return Math.abs(firstSeconds - secondSeconds) <= MANUAL_DUPLICATE_WINDOW_SECONDS;
  }

  return createUnlessPresent({
    description: `record channel ${manual.channelUuid}`,
    sendRequest: () => createManualEntry(manual, signal),
    readResult: async () =>
      (await gateway.getUpcomingRecordings(signal)).find(
        recording =>
          recording.channelUuid === manual.channelUuid &&
          isNear(recording.start, manual.start) &&
          isNear(recording.stop, manual.stop),
      ),
  });
}

export async function recordSeries(
  gateway: DvrGateway,
  displayedEvent: EpgEvent,
  signal?: AbortSignal,
): Promise<SeriesRule> {
  const event = await getCurrentEvent(gateway, displayedEvent, signal);
  if (event.title === '') {
    // A rule without a title would record everything on the channel.
    throw new ServerError('notConfirmed', `Event ${event.eventId} has no title for a series rule`);
  }
  const rule = await createUnlessPresent({
    description: `record the series of event ${event.eventId}`,
    sendRequest: () => gateway.createSeriesRule(event, signal),
    readResult: async () =>
      (await gateway.getSeriesRules(signal)).find(candidate =>
        isLinkedRuleOfEvent(candidate, event),
      ),
  });
  return omitSeriesLink(rule);
}

export async function deleteSeriesRule(
  gateway: DvrGateway,
  uuid: string,
  signal?: AbortSignal,
): Promise<void> {
  async function isDeleted(): Promise<boolean> {
    return (await gateway.getSeriesRules(signal)).every(rule => rule.uuid !== uuid);
  }

  if (!(await isDeleted())) {
    await confirmChange({
      description: `delete series rule ${uuid}`,
      sendRequest: () => gateway.deleteSeriesRule(uuid, signal),
      readResult: isDeleted,
    });
  }
}

export function omitSeriesLink({ seriesLink, ...rule }: LinkedSeriesRule): SeriesRule {
  return rule;
}

async function createUnlessPresent<Result>(change: Change<Result>): Promise<Result> {
  return (await change.readResult()) || confirmChange(change);
}

/** Event ids change when the guide is reloaded, so the channel, start and title identify it. */
async function getCurrentEvent(
  gateway: DvrGateway,
  displayedEvent: EpgEvent,
  signal?: AbortSignal,
): Promise<LinkedEvent> {
  const event = (await gateway.getEventsAt(displayedEvent, signal)).find(
    ({ start, title }) => start === displayedEvent.start && title === displayedEvent.title,
  );
  if (hasEnded(event ?? displayedEvent, getNowSeconds())) {
    throw new ServerError('eventEnded', `Event ${displayedEvent.eventId} has ended`);
  }
  if (!event) {
    throw new ServerError('guideChanged', `Event ${displayedEvent.eventId} is not in the guide`);
  }
  return event;
}

function isLinkedRuleOfEvent(rule: LinkedSeriesRule, event: LinkedEvent): boolean {
  const isSameSeries = rule.seriesLink
    ? rule.seriesLink === event.seriesLink
    : rule.title.toLowerCase() === event.title.toLowerCase();
  return isSameSeries && rule.isEnabled && rule.channelUuid === event.channelUuid;
}
