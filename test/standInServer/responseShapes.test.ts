import { TEST_LOGINS } from '@dev/credentials';
import { readFixture } from '@test/fixtures/readFixture';

import {
  createChannel,
  createEvent,
  createInput,
  createMux,
  createNetwork,
  createRecording,
  createSeriesRule,
  createSubscription,
  createTag,
} from './builders';
import { startBasicServer } from './startBasicServer';

const tag = createTag();
const channel = createChannel({ icon: 'http://icons.example/1.png', tagUuids: [tag.uuid] });
const network = createNetwork();
const input = createInput();
const details = { channelUuid: channel.uuid, description: 'About it.' };
const owner = TEST_LOGINS.admin.username;
const data = {
  tags: [tag],
  channels: [channel],
  events: [createEvent({ ...details, genres: [32] }), createEvent({ ...details, start: 2 ** 32 })],
  recordings: ['scheduled', 'completed', 'aborted', 'fileMissing'].map(state =>
    createRecording({ ...details, subtitle: 'Part 1', owner, state }),
  ),
  seriesRules: [createSeriesRule({ channelUuid: channel.uuid, owner })],
  networks: [network],
  muxes: [createMux({ networkUuid: network.uuid })],
  inputs: [input],
  subscriptions: [createSubscription({ username: owner, client: 'okhttp', service: 'Feed 1' })],
};

const API_CASES = [
  ['channel_grid_selected_fields', '/api/channel/grid?list=name,number,icon_public_url,tags'],
  ['channeltag_grid', '/api/channeltag/grid'],
  ['epg_channel', '/api/epg/events/grid'],
  ['dvr_grid_upcoming', '/api/dvr/entry/grid_upcoming'],
  ['dvr_grid_finished', '/api/dvr/entry/grid_finished'],
  ['dvr_grid_failed', '/api/dvr/entry/grid_failed'],
  ['dvr_autorec_grid', '/api/dvr/autorec/grid'],
  ['dvr_config_grid', '/api/dvr/config/grid'],
  ['mux_grid', '/api/mpegts/mux/grid'],
  ['profile_list', '/api/profile/list'],
  ['status_inputs', '/api/status/inputs'],
  ['status_subscriptions', '/api/status/subscriptions'],
  ['serverinfo', '/api/serverinfo'],
  ['comet_first_viewer', '/comet/poll'],
];
const LEGACY_CASES = [
  ['channels', '/channels?op=list'],
  ['channeltags', '/channeltags?op=listTags'],
  ['epg-channel', '/epg'],
  ['autorec', '/tablemgr?op=get&table=autorec'],
  ['adapters', '/tv/adapter'],
  ['muxes', `/dvb/muxes/${input.uuid}?op=get`],
  ['comet-first', '/comet/poll'],
];
const CASES = [
  ...['4.0.10', '4.2.8', '4.3'].flatMap(release => API_CASES.map(row => [release, ...row])),
  ...['3.2', '3.4'].flatMap(release => LEGACY_CASES.map(row => [release, ...row])),
  ['3.2', 'dvrlist', '/dvrlist'],
  ['3.4', 'dvrlist-failed', '/dvrlist_failed'],
  ['3.4', 'subscriptions-http', '/subscriptions'],
];

/** Texts that a row has only when the guide supplied them, which some captured rows lack. */
const OPTIONAL_FIELDS = /\.(description|subtitle|chicon)\b/;

/** The adapter of the 3.2 capture was idle, and 3.2 sends this field only for a tuned one. */
const TUNED_ADAPTER_FIELD = '.entries[].currentMux: string';

/** Lists each leaf with its type, as in ".entries[].name: string". */
function listFields(value, path = '') {
  if (Array.isArray(value)) {
    return value.flatMap(item => listFields(item, `${path}[]`));
  }
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([name, field]) => listFields(field, `${path}.${name}`));
  }
  return [`${path}: ${typeof value}`];
}

describe.each(CASES)('%s %s', (release, fixtureName, path) => {
  it('sends only fields and types that the real server sent', async () => {
    const server = await startBasicServer({ version: release.slice(0, 3), data });
    const capturedFields = [
      ...listFields(JSON.parse(readFixture(release, fixtureName))),
      TUNED_ADAPTER_FIELD,
    ];

    const fields = listFields(await server.getJson(path));

    const requiredFields = fields.filter(field => !OPTIONAL_FIELDS.test(field));
    expect(requiredFields.length).toBeGreaterThan(1);
    expect(requiredFields.filter(field => !capturedFields.includes(field))).toEqual([]);
  });
});
