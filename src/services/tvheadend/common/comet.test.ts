import {
  API_FIXTURE_VERSIONS,
  LEGACY_FIXTURE_VERSIONS,
  readFixture,
} from '@test/fixtures/readFixture';

import { parseAccess, parseNotifications } from './comet';

describe('parseAccess', () => {
  it.each(API_FIXTURE_VERSIONS)('reads the rights of a viewer on %s', version => {
    const { rights } = parseAccess(readFixture(version, 'comet_first_viewer'));

    expect(rights).toEqual({ isAdmin: false, canRecord: true });
  });

  it.each(LEGACY_FIXTURE_VERSIONS)('reads the rights of an administrator on %s', version => {
    const { rights } = parseAccess(readFixture(version, 'comet-first'));

    expect(rights).toEqual({ isAdmin: true, canRecord: true });
  });
});

describe('parseNotifications', () => {
  it.each(API_FIXTURE_VERSIONS)('selects the log lines on %s', version => {
    expect(parseNotifications(readFixture(version, 'comet_messages_admin')).logLines).toHaveLength(
      3,
    );
  });

  it('selects the input updates, but not the reload notices', () => {
    const notificationClass = 'input_status';
    const messages = [
      { notificationClass, reload: 1 },
      { notificationClass, update: 1, uuid: 'a1', input: 'IPTV', stream: 'Mux 1', bps: 406_000 },
    ];

    expect(parseNotifications(JSON.stringify({ boxid: '1', messages })).inputUpdates).toEqual([
      { id: 'a1', name: 'IPTV', streamName: 'Mux 1', bitsPerSecond: 406_000 },
    ]);
  });

  it.each([
    ['4.0.10', undefined],
    ['4.2.8', { freeBytes: 76_357_144_576, totalBytes: 270_553_174_016 }],
    ['4.3', { freeBytes: 76_456_534_016, totalBytes: 270_553_174_016 }],
  ])('reads the disk space that %s reports', (version, expected) => {
    expect(parseNotifications(readFixture(version, 'comet_first_viewer')).diskSpace).toEqual(
      expected,
    );
  });

  it.each([
    [`using ticket ${'A1'.repeat(20)} for /dvrfile/7`, 'using ticket •••• for /dvrfile/7'],
    [`GET /dvrfile/7?ticket=${'a1'.repeat(20)}&x=1`, 'GET /dvrfile/7?ticket=••••&x=1'],
    ['GET /dvrfile/7?auth=Pab.c-9 -- 403', 'GET /dvrfile/7?auth=•••• -- 403'],
  ])('masks the secret in "%s"', (logtxt, expected) => {
    const body = JSON.stringify({
      boxid: '1',
      messages: [{ notificationClass: 'logmessage', logtxt }],
    });

    expect(parseNotifications(body).logLines).toEqual([expected]);
  });
});
