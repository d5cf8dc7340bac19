import { compareChannels, type Channel } from '@/models/channel';

const RECENT_LIST_AGE_MS = 60_000;

/**
 * Caches the last channel list. The server selects guide rows by channel name, and the name in
 * a caller's cached channel can be out of date.
 */
export class ChannelDirectory {
  private channelsByUuid?: Map<string, Channel>;
  private loadedAtMs = -Infinity;

  constructor(private readonly requestChannels: (signal?: AbortSignal) => Promise<Channel[]>) {}

  async loadChannels(signal?: AbortSignal): Promise<Channel[]> {
    const channels = (await this.requestChannels(signal)).sort(compareChannels);
    this.channelsByUuid = new Map(channels.map(channel => [channel.uuid, channel]));
    this.loadedAtMs = Date.now();
    return channels;
  }

  /** Whether the last list is new enough to trust its names without a request. */
  isRecent(): boolean {
    return Date.now() - this.loadedAtMs < RECENT_LIST_AGE_MS;
  }

  /** Returns the last list, and loads it when there is none. */
  async getKnownChannels(signal?: AbortSignal): Promise<Channel[]> {
    return this.channelsByUuid ? [...this.channelsByUuid.values()] : this.loadChannels(signal);
  }

  /** Returns the channel as the server last listed it. */
  findChannel(uuid: string): Channel | undefined {
    return this.channelsByUuid?.get(uuid);
  }
}
