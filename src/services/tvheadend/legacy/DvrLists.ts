import type { Recording, SeriesRule } from '@/models/recording';

import type { ChannelDirectory } from '../common/ChannelDirectory';
import { ROW_LIMIT } from '../common/responses';
import type { HttpSession } from '../http/HttpSession';
import { parseRecordings, parseSeriesRules, type LegacyRecording } from './rows';

/** Reads entries and rules, and adds the channel and rule ids that their rows lack. */
export class DvrLists {
  constructor(
    private readonly session: HttpSession,
    private readonly directory: ChannelDirectory,
    private readonly hasSplitLists: boolean,
  ) {}

  async getRecordings(signal?: AbortSignal): Promise<Recording[]> {
    const entries = await this.requestEntries(signal);
    const channelUuids = await this.mapNamesToUuids(
      entries.map(entry => entry.channelName),
      signal,
    );
    const hasRuleEntry = entries.some(entry => entry.isCreatedByRule);
    const rules = hasRuleEntry ? await this.getSeriesRules(signal) : [];

    return entries.map(({ isCreatedByRule, ...entry }) => {
      const recording = { ...entry, channelUuid: channelUuids.get(entry.channelName) ?? '' };
      const rule = isCreatedByRule ? findRuleOfRecording(rules, recording) : undefined;
      return { ...recording, seriesRuleUuid: rule?.uuid };
    });
  }

  async getSeriesRules(signal?: AbortSignal): Promise<SeriesRule[]> {
    const body = await this.session.read('/tablemgr', { table: 'autorec', op: 'get' }, { signal });
    const rules = parseSeriesRules(body);
    const channelUuids = await this.mapNamesToUuids(
      rules.flatMap(rule => rule.channelName ?? []),
      signal,
    );
    return rules.map(({ channelName, ...rule }) => ({
      ...rule,
      channelUuid: channelName && channelUuids.get(channelName),
    }));
  }

  private async requestEntries(signal?: AbortSignal): Promise<LegacyRecording[]> {
    if (!this.hasSplitLists) {
      return this.requestList('/dvrlist', signal);
    }
    // Upcoming is read first, so that an entry that ends meanwhile is read twice instead of never.
    const upcomingEntries = await this.requestList('/dvrlist_upcoming', signal);
    const endedLists = await Promise.all([
      this.requestList('/dvrlist_finished', signal),
      this.requestList('/dvrlist_failed', signal),
    ]);
    const entries = [upcomingEntries, ...endedLists].flat();
    return [...new Map(entries.map(entry => [entry.uuid, entry])).values()];
  }

  private async requestList(path: string, signal?: AbortSignal): Promise<LegacyRecording[]> {
    return parseRecordings(await this.session.read(path, { limit: ROW_LIMIT }, { signal }));
  }

  /** Names are unique on 3.x. An unknown name can be a renamed channel or a deleted one. */
  private async mapNamesToUuids(
    names: string[],
    signal?: AbortSignal,
  ): Promise<Map<string, string>> {
    const knownChannels = await this.directory.getKnownChannels(signal);
    const knownNames = new Set(knownChannels.map(({ name }) => name));
    const isCurrent = this.directory.isRecent() || names.every(name => knownNames.has(name));
    const channels = isCurrent ? knownChannels : await this.directory.loadChannels(signal);
    return new Map(channels.map(({ name, uuid }) => [name, uuid]));
  }
}

/** A rule with the same title takes precedence over one that matches a part of the title. */
function findRuleOfRecording(rules: SeriesRule[], recording: Recording): SeriesRule | undefined {
  const title = recording.title.toLowerCase();
  const candidates = rules.filter(
    rule =>
      (rule.channelUuid === undefined || rule.channelUuid === recording.channelUuid) &&
      title.includes(rule.title.toLowerCase()),
  );
  return candidates.find(rule => rule.title.toLowerCase() === title) ?? candidates[0];
}
