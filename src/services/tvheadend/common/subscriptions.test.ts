import { API_FIXTURE_VERSIONS, readFixture } from '@test/fixtures/readFixture';

import { parseSubscriptions } from './subscriptions';

describe('parseSubscriptions', () => {
  it.each(API_FIXTURE_VERSIONS)('reads a viewer on %s', version => {
    expect(parseSubscriptions(readFixture(version, 'status_subscriptions'))).toMatchObject([
      { kind: 'viewer', channelName: 'Aurora One', client: 'okhttp/4.12.0', hasSignal: true },
    ]);
  });

  it('reads a viewer on 3.4', () => {
    expect(parseSubscriptions(readFixture('3.4', 'subscriptions-http'))).toMatchObject([
      { kind: 'viewer', channelName: 'Harbour One', client: 'ExamplePlayer/1.0' },
    ]);
  });

  it.each(API_FIXTURE_VERSIONS)('reads a recording without signal on %s', version => {
    expect(
      parseSubscriptions(readFixture(version, 'status_subscriptions_recording')),
    ).toContainEqual(
      expect.objectContaining({ kind: 'recording', title: 'Dead Long', hasSignal: false }),
    );
  });

  it('converts the rate from bytes to bits', () => {
    const [subscription] = parseSubscriptions(readFixture('4.3', 'status_subscriptions'));

    expect(subscription?.bitsPerSecond).toBe(68_244 * 8);
  });
});
