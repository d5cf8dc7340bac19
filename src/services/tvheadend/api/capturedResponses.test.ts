import { compareChannels, formatChannelNumber } from '@/models/channel';
import { API_FIXTURE_VERSIONS, FIXTURE_ADDRESS, readFixture } from '@test/fixtures/readFixture';

import { formatVersion } from '../common/version';
import { parseChannels, parseTags } from './channels';
import { convertEventRow, parseEventRows } from './eventRows';
import { parseDefaultPadding, parseRecordings, parseSeriesRules } from './recordingRows';
import { parseServerInfo } from './serverInfo';
import { parseInputs, parseMuxes } from './statusRows';
import { parseProfiles } from './streamRoutes';

function readRecordings(version: string, grid: string) {
  return parseRecordings(readFixture(version, `dvr_grid_${grid}`), FIXTURE_ADDRESS);
}

describe.each(API_FIXTURE_VERSIONS)('responses of %s', version => {
  const serverInfo = parseServerInfo(readFixture(version, 'serverinfo'));
  const channels = parseChannels(
    readFixture(version, 'channel_grid_selected_fields'),
    FIXTURE_ADDRESS,
  );
  const muxes = parseMuxes(readFixture(version, 'mux_grid'), serverInfo.version);

  it('reads the version without its suffix', () => {
    expect(formatVersion(serverInfo.version)).toBe(version);
  });

  it('reads major and minor channel numbers', () => {
    const labels = [...channels]
      .sort(compareChannels)
      .map(({ number }) => formatChannelNumber(number));

    expect(labels).toEqual(['1', '2', '5.1', '5.10', '8', '10', '']);
  });

  it('resolves a relative icon under the web root', () => {
    const channel = channels.find(({ name }) => name === 'Borealis Two');

    expect(channel?.iconUrl).toBe('http://tv.example:9981/tvh/imagecache/1');
  });

  it('reads the tags', () => {
    const tags = parseTags(readFixture(version, 'channeltag_grid'));

    expect(tags.map(({ name }) => name)).toEqual(['Family', 'News']);
  });

  it('reads the details of an event', () => {
    const rows = parseEventRows(readFixture(version, 'epg_channel'));

    expect(convertEventRow(rows[1]!, FIXTURE_ADDRESS)).toMatchObject({
      title: 'Harbour Mysteries',
      subtitle: 'The Lantern, part 1',
      episode: 'S2 E1',
      genre: 'drama',
      starRatingPercent: 80,
    });
  });

  it.each([
    ['upcoming', { title: 'Harbour Mysteries', status: 'scheduled', episode: 'S2 E1' }],
    ['upcoming', { title: 'Evening News', status: 'recording', genre: 'news' }],
    ['upcoming', { title: 'Dead Long', status: 'recording', filesize: undefined }],
    ['finished', { title: 'Über Complete', status: 'completed', fileExtension: 'ts' }],
    ['failed', { title: 'In The Past', status: 'missed', failureCause: 'missed' }],
    ['failed', { title: 'To Cancel', status: 'failed', failureCause: 'aborted' }],
  ])('reads an entry of grid_%s as %j', async (grid, expected) => {
    expect(await readRecordings(version, grid)).toContainEqual(expect.objectContaining(expected));
  });

  it('counts the warm-up time as tuner time but not as padding', async () => {
    const [recording] = await readRecordings(version, 'finished');

    expect(recording?.paddedRange.start).toBe(recording!.start - 30);
    expect(recording?.padding).toEqual({ startEarlyMinutes: 0, endLateMinutes: 0 });
  });

  it('reads rule titles as text', () => {
    const rules = parseSeriesRules(readFixture(version, 'dvr_autorec_grid'));

    expect(rules.map(({ title }) => title)).toEqual(['Harbour Mysteries', 'C++ for Gardeners']);
  });

  it('reads the default padding', () => {
    expect(parseDefaultPadding(readFixture(version, 'dvr_config_grid'))).toEqual({
      startEarlyMinutes: 0,
      endLateMinutes: 0,
    });
  });

  it.each([
    { name: '346MHz', deliverySystem: 'DVB-C', frequencyHz: 346_000_000, scanState: 'pending' },
    { name: '11493.75H', deliverySystem: 'DVB-S2', frequencyHz: 11_493_750_000 },
    { name: '522MHz', deliverySystem: 'DVB-T', isEnabled: false },
    { name: 'Feed 9', frequencyHz: undefined, scanResult: 'failed' },
  ])('reads the mux $name', expected => {
    expect(muxes).toContainEqual(expect.objectContaining(expected));
  });

  it('gives an IPTV input no measurements', () => {
    expect(parseInputs(readFixture(version, 'status_inputs'))).toMatchObject([
      { streamName: 'Feed 1 in Example IPTV', signal: undefined, snr: undefined },
    ]);
  });

  it('lists only the profiles that work over HTTP', () => {
    const names = parseProfiles(readFixture(version, 'profile_list')).map(({ name }) => name);

    expect(names).toEqual(expect.arrayContaining(['pass', 'matroska']));
    expect(names).not.toContain('htsp');
  });
});

describe('differences between versions', () => {
  it.each([
    ['4.0.10', 'failed'],
    ['4.2.8', 'removed'],
    ['4.3', 'removed'],
  ])('reads a missing file of %s in grid_%s as a failure', async (version, grid) => {
    expect(await readRecordings(version, grid)).toContainEqual(
      expect.objectContaining({
        title: 'Lost File',
        status: 'failed',
        failureCause: 'fileMissing',
      }),
    );
  });

  it.each([
    ['4.0.10', undefined],
    ['4.2.8', { positionSeconds: 0, isWatched: false }],
    ['4.3', { positionSeconds: 0, isWatched: false }],
  ])('reads the watch state of %s as %j', async (version, expected) => {
    expect((await readRecordings(version, 'finished'))[0]?.watchState).toEqual(expected);
  });

  it('reads the unescaped control character of 4.0', () => {
    const rows = parseEventRows(readFixture('4.0.10', 'epg_invalid_json_control_character'));

    expect(rows).toMatchObject([{ description: 'before after' }]);
  });

  it('finds the cause of a failure whose status text is translated', async () => {
    const body = readFixture('4.3', 'dvr_grid_failed')
      .replace('Time missed', 'Zeit verpasst')
      .replace('Aborted by user', 'Vom Benutzer abgebrochen');

    const recordings = await parseRecordings(body, FIXTURE_ADDRESS);

    expect(recordings.map(({ failureCause }) => failureCause)).toEqual(['missed', 'aborted']);
  });
});
