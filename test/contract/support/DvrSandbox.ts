import { isOverlapping, type EpgEvent, type TimeRange } from '@/models/epgEvent';
import { isUpcoming, type Recording, type SeriesRule } from '@/models/recording';
import type { ManualRecording } from '@/services/tvheadend/TvServerClient';

import { requestStatus } from './connections';
import { buildRangeFromNow, getTitledEvents, type ContractContext } from './describeContract';
import { waitUntil } from '@test/support/waitUntil';

/** A running event has to last at least this much longer than the test. */
const MIN_REMAINING_SECONDS = 120;

/**
 * Creates entries and rules for a test, and deletes them afterwards. It selects only events that
 * no existing entry or rule covers, so a real server's own recordings are never touched.
 */
export class DvrSandbox {
  private readonly entryUuids = new Set<string>();
  private readonly ruleUuids = new Set<string>();

  constructor(private readonly context: ContractContext) {}

  findFutureEvent(): Promise<EpgEvent> {
    const range = buildRangeFromNow(24, 48);
    return this.findFreeEvent(range, event => event.start >= range.start);
  }

  async recordEvent(event: EpgEvent): Promise<Recording> {
    return this.trackEntry(await this.context.client.recordings.recordEvent(event));
  }

  async recordChannel(manual: ManualRecording): Promise<Recording> {
    return this.trackEntry(await this.context.client.recordings.recordChannel(manual));
  }

  async recordSeries(event: EpgEvent): Promise<SeriesRule> {
    const { recordings } = this.context.client;
    const rule = await recordings.recordSeries(event);
    this.ruleUuids.add(rule.uuid);
    // A running entry outlives its rule, and then no longer refers to it.
    (await recordings.getRecordings())
      .filter(({ seriesRuleUuid }) => seriesRuleUuid === rule.uuid)
      .forEach(entry => this.trackEntry(entry));
    return rule;
  }

  async createScheduledRecording(): Promise<Recording> {
    return this.recordEvent(await this.findFutureEvent());
  }

  /** Resolves once the recording has a file. */
  async createRunningRecording(): Promise<Recording> {
    const range = buildRangeFromNow(0, 0.01);
    const event = await this.findFreeEvent(
      range,
      ({ start, stop }) => start <= range.start && stop > range.start + MIN_REMAINING_SECONDS,
    );
    const recording = await this.recordEvent(event);
    await waitUntil(async () => (await this.requestFileStatus(recording)) === 200);
    return recording;
  }

  async createStoppedRecording(): Promise<Recording> {
    const { uuid } = await this.createRunningRecording();
    return this.context.client.recordings.stopRecording(uuid);
  }

  async requestFileStatus({ uuid }: Recording): Promise<number> {
    const { streams } = this.context.client;
    const { url, headers } = await streams.createHeaderRequest({ kind: 'recording', uuid });
    return requestStatus(url, headers);
  }

  async deleteCreatedItems(): Promise<void> {
    const { recordings } = this.context.client;
    for (const uuid of this.ruleUuids) {
      await recordings.deleteSeriesRule(uuid);
    }
    for (const uuid of this.entryUuids) {
      await this.deleteEntry(uuid);
    }
    this.ruleUuids.clear();
    this.entryUuids.clear();
  }

  private async deleteEntry(uuid: string): Promise<void> {
    const { recordings } = this.context.client;
    const status = (await recordings.getRecording(uuid))?.status;
    if (status === 'scheduled') {
      await recordings.cancelRecording(uuid);
      return;
    }
    if (status === 'recording') {
      await recordings.stopRecording(uuid);
    }
    await recordings.deleteRecording(uuid);
  }

  private trackEntry(recording: Recording): Recording {
    this.entryUuids.add(recording.uuid);
    return recording;
  }

  private async findFreeEvent(
    range: TimeRange,
    isSuitable: (event: EpgEvent) => boolean,
  ): Promise<EpgEvent> {
    const { recordings } = this.context.client;
    const entries = (await recordings.getRecordings()).filter(isUpcoming);
    const rules = await recordings.getSeriesRules();
    const freeEvent = (await getTitledEvents(this.context, range)).find(
      event =>
        isSuitable(event) &&
        rules.every(rule => rule.channelUuid !== event.channelUuid) &&
        entries.every(
          entry => entry.channelUuid !== event.channelUuid || !isOverlapping(entry, event),
        ),
    );
    if (!freeEvent) {
      throw new Error(`The guide has no unrecorded event from ${range.start} to ${range.stop}`);
    }
    return freeEvent;
  }
}
