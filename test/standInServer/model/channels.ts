import type { ServerContext } from '../context';
import type { StandInChannel } from '../types';

export function getEnabledChannels({ data }: ServerContext): StandInChannel[] {
  return data.channels.filter(channel => !channel.isDisabled);
}

export function findChannel(
  { data }: ServerContext,
  uuid: string | undefined,
): StandInChannel | undefined {
  return data.channels.find(channel => channel.uuid === uuid);
}

export function indexChannels({ data }: ServerContext): Map<string, StandInChannel> {
  return new Map(data.channels.map(channel => [channel.uuid, channel]));
}

/** The image cache holds the icons that are configured as local files. */
export function getConfiguredIcon({ uuid, icon }: StandInChannel): string | undefined {
  return icon?.startsWith('imagecache/') ? `file:///picons/${uuid}.png` : icon;
}

/** Selects by UUID or name. Like the real server, it ignores a value that it does not know. */
export function selectChannels(
  context: ServerContext,
  channelKey: string | undefined,
  tagKey: string | undefined,
): StandInChannel[] {
  const channels = getEnabledChannels(context);
  const channel = channels.find(({ uuid, name }) => uuid === channelKey || name === channelKey);
  const tag = context.data.tags.find(({ uuid, name }) => uuid === tagKey || name === tagKey);
  return (channel ? [channel] : channels).filter(
    ({ tagUuids }) => !tag || tagUuids.includes(tag.uuid),
  );
}
