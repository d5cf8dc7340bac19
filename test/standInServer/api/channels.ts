import { deriveUuid } from '../builders';
import { hasRight, type Call } from '../http/route';
import { getConfiguredIcon, getEnabledChannels } from '../model/channels';
import type { StandInChannel, StandInVersion } from '../types';
import { includeSince } from '../versions';
import { createGrid, type Row } from './grid';

export function formatChannel(version: StandInVersion, channel: StandInChannel): Row {
  const { uuid, icon } = channel;
  return {
    uuid,
    enabled: !channel.isDisabled,
    name: channel.name,
    number: channel.number,
    icon: getConfiguredIcon(channel),
    icon_public_url: icon,
    epgauto: true,
    epggrab: [],
    dvr_pre_time: 0,
    dvr_pst_time: 0,
    services: [deriveUuid(`service ${uuid}`)],
    tags: channel.tagUuids,
    bouquet: '',
    ...includeSince(version, '4.2', { autoname: false, epg_running: -1 }),
    ...includeSince(version, '4.3', { epglimit: 0 }),
  };
}

export function getChannelGrid(call: Call): object {
  const { context, params, version } = call;
  const includesDisabled = params.all === '1' && hasRight(call, 'admin');
  const channels = includesDisabled ? context.data.channels : getEnabledChannels(context);
  return createGrid(
    call,
    channels.map(channel => formatChannel(version, channel)),
  );
}

export function getTagGrid(call: Call): object {
  const rows = call.context.data.tags.map(({ uuid, name }, index) => ({
    uuid,
    enabled: true,
    index,
    name,
    internal: false,
    private: false,
    icon: '',
    icon_public_url: '',
    titled_icon: false,
    comment: '',
  }));
  return createGrid(call, rows);
}
