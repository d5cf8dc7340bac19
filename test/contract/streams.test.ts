import type { StreamTarget } from '@/models/stream';

import { requestStatus } from './support/connections';
import { describeContract } from './support/describeContract';

describeContract('streams', context => {
  function getChannelTarget(): StreamTarget {
    return { kind: 'channel', uuid: context.channels[0]!.uuid };
  }

  it('plays a channel with headers', async () => {
    const { url, headers } = await context.client.streams.createHeaderRequest(getChannelTarget());

    expect(await requestStatus(url, headers)).toBe(200);
  });

  it.each(['createHeaderlessUrl', 'createExternalUrl'] as const)(
    'plays a channel with %s',
    async method => {
      const url = await context.client.streams[method](getChannelTarget());

      expect(await requestStatus(url)).toBe(200);
    },
  );

  it('shares a link that plays without the password, where the server has tickets', async () => {
    const { streams, info } = context.client;

    const outcome = await streams.createShareLink(getChannelTarget()).then(
      async ({ url }) => ({ status: await requestStatus(url), hasUserInfo: url.includes('@') }),
      () => 'refused',
    );

    expect(outcome).toEqual(
      info.capabilities.streamTickets ? { status: 200, hasUserInfo: false } : 'refused',
    );
  });

  it('lists stream profiles where the server has them', async () => {
    const profiles = await context.client.streams.getProfiles();

    expect(profiles.some(({ name }) => name === 'pass')).toBe(
      context.client.info.capabilities.streamProfiles,
    );
  });

  it('plays a channel with a profile and without headers', async () => {
    const url = await context.client.streams.createHeaderlessUrl({
      ...getChannelTarget(),
      profile: 'pass',
    });

    expect(await requestStatus(url)).toBe(200);
  });
});
