import { FIXTURE_ADDRESS, LEGACY_FIXTURE_VERSIONS, readFixture } from '@test/fixtures/readFixture';

import { parseLegacyVersion } from './pageTitle';
import { parseChannels, parseEvents, parseRecordings, parseSeriesRules, parseTags } from './rows';
import { convertAdapterRow, parseAdapters, parseMuxes } from './statusRows';

describe.each(LEGACY_FIXTURE_VERSIONS)('responses of %s', version => {
  const channels = parseChannels(readFixture(version, 'channels'), FIXTURE_ADDRESS);
  const adapter = parseAdapters(readFixture(version, 'adapters'))[0]!;

  it('reads the version from the page title', () => {
    const { major, minor } = parseLegacyVersion(readFixture(version, 'extjs'))!;

    expect(`${major}.${minor}`).toBe(version);
  });

  it.each([
    { name: 'Harbour One', uuid: '1', tagUuids: ['2', '1'], number: { major: 1, minor: 0 } },
    { name: 'Attic Radio', number: undefined, tagUuids: [] },
    { name: 'Meadow TV', iconUrl: undefined },
  ])('reads the channel $name', expected => {
    expect(channels).toContainEqual(expect.objectContaining(expected));
  });

  it('reads the tags', () => {
    expect(parseTags(readFixture(version, 'channeltags'))).toContainEqual({
      uuid: '1',
      name: 'News',
    });
  });

  it('reads the details of an event', () => {
    expect(parseEvents(readFixture(version, 'epg-channel'))[1]).toMatchObject({
      channelUuid: '2',
      title: 'Lantern Street',
      subtitle: 'The Lamplighter',
      episode: 'S2 E2',
    });
  });

  it('reads rule titles as text', () => {
    const rules = parseSeriesRules(readFixture(version, 'autorec'));

    expect(rules.map(({ title }) => title)).toEqual(['Lantern Street', 'Reel Talk']);
  });

  it('gives an idle adapter no measurements', () => {
    expect(convertAdapterRow(adapter)).toEqual({ id: adapter.identifier, name: 'Example DVB-T' });
  });

  it('reads the frequency of a mux from its text', () => {
    expect(parseMuxes(readFixture(version, 'muxes'), adapter)[0]).toMatchObject({
      networkName: 'Valley Net',
      frequencyHz: 506_000_000,
      scanResult: 'ok',
    });
  });
});

describe.each([
  ['3.2', 'dvrlist'],
  ['3.4', 'dvrlist-failed'],
])('failed entries of %s', (version, name) => {
  it.each([
    { title: 'Storm Watch', status: 'failed', failureCause: 'noSignal' },
    { title: 'Missed Match', status: 'missed', failureCause: 'missed' },
    { title: 'Lost File', status: 'failed', failureCause: 'fileMissing' },
  ])('reads $title as $failureCause', expected => {
    expect(parseRecordings(readFixture(version, name))).toContainEqual(
      expect.objectContaining(expected),
    );
  });
});

describe('parseLegacyVersion', () => {
  it('refuses 3.0', () => {
    expect(() => parseLegacyVersion(readFixture('3.0', 'extjs'))).toThrow(
      expect.objectContaining({ kind: 'unsupportedVersion' }),
    );
  });

  it('finds no version in the page of another server', () => {
    expect(parseLegacyVersion('<title>Router 3.4</title>')).toBeUndefined();
  });
});
