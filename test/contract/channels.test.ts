import { compareChannels } from '@/models/channel';
import { buildBaseUrl } from '@/models/server';

import { requestStatus } from './support/connections';
import { describeContract } from './support/describeContract';

describeContract('channels', context => {
  it('lists the channels in order', () => {
    expect(context.channels.length).toBeGreaterThan(1);
    expect(context.channels).toEqual([...context.channels].sort(compareChannels));
  });

  it('lists the tags that channels refer to', async () => {
    const tags = await context.client.channels.getTags();

    const referencedUuids = context.channels.flatMap(channel => channel.tagUuids);
    expect(tags.some(tag => referencedUuids.includes(tag.uuid))).toBe(true);
  });

  it("loads the server's own icons with the image headers", async () => {
    const iconUrls = context.channels
      .flatMap(channel => channel.iconUrl ?? [])
      .filter(url => url.startsWith(`${buildBaseUrl(context.login)}/`));

    const statuses = await Promise.all(
      iconUrls.map(url => requestStatus(url, context.client.images.getHeaders(url))),
    );

    expect(statuses).toEqual(iconUrls.map(() => 200));
  });
});
