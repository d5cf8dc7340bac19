import { HttpError, type Call } from '../http/route';
import { getConfiguredIcon, getEnabledChannels } from '../model/channels';
import type { StandInChannel, StandInVersion } from '../types';

export function requireOperation({ params }: Call, operation: string): void {
  if (params.op !== operation) {
    throw new HttpError(400);
  }
}

/** In guide and DVR rows, 3.4 omits an icon that is a local file. */
export function formatRowIcon(
  version: StandInVersion,
  channel: StandInChannel | undefined,
): string | undefined {
  const icon = channel && getConfiguredIcon(channel);
  return version === '3.4' && icon?.startsWith('file:') ? undefined : icon;
}

export function getChannels(call: Call): object {
  requireOperation(call, 'list');
  const { legacyIds } = call.context;
  const entries = getEnabledChannels(call.context).map(channel => ({
    name: channel.name,
    chid: legacyIds.channels.getId(channel.uuid),
    ch_icon: getConfiguredIcon(channel),
    tags: channel.tagUuids.map(uuid => legacyIds.tags.getId(uuid)).join(','),
    epg_pre_start: 0,
    epg_post_end: 0,
    number: Math.trunc(Number(channel.number)),
  }));
  return { entries: entries.sort((first, second) => first.name.localeCompare(second.name, 'en')) };
}

/** Internal tags are included and not flagged. */
export function getTags(call: Call): object {
  requireOperation(call, 'listTags');
  const { data, legacyIds } = call.context;
  return {
    entries: data.tags.map(({ uuid, name }) => ({ identifier: legacyIds.tags.getId(uuid), name })),
  };
}
