import { createChannel, createEvent, generateData, getNowSeconds } from '@test/standInServer';

import { SECONDS_PER_DAY } from '@/configs/time';

import {
  API_VERSIONS,
  buildLogin,
  connectTvServer,
  startAndConnect,
  SUPPORTED_VERSIONS,
} from '../support/connections';
import { buildRangeFromNow } from '../support/describeContract';

const firstChannel = createChannel({ name: 'First', number: 1 });
const secondChannel = createChannel({ name: 'Second', number: 2 });
const thirdChannel = createChannel({ name: 'Third', number: 3 });

/** Each channel has one event, which has the channel's name as its title. */
function createGuideData(channels = [firstChannel, secondChannel, thirdChannel]) {
  return {
    channels: channels.map(channel => ({ ...channel })),
    events: channels.map(({ uuid, name }) => createEvent({ channelUuid: uuid, title: name })),
  };
}

function listTitles(events: { title: string }[]): string[] {
  return events.map(({ title }) => title).sort();
}

describe.each(SUPPORTED_VERSIONS)('guide on %s', version => {
  it('finds the events of a channel that was renamed since the last start', async () => {
    const { server, client } = await startAndConnect({ version, data: createGuideData() });
    const cachedChannels = (await client.channels.getChannels()).slice(0, 2);
    server.state.channels[0]!.name = 'Renamed';
    const nextClient = await connectTvServer(buildLogin(server));

    const events = await nextClient.guide.getEvents(cachedChannels, buildRangeFromNow(0, 3));

    expect(listTitles(events)).toEqual(['First', 'Second']);
  });

  it('shows no other events under a channel that the server has just deleted', async () => {
    const { server, client } = await startAndConnect({ version, data: createGuideData() });
    const [deletedChannel] = await client.channels.getChannels();
    server.state.channels.shift();

    expect(await client.guide.getEvents([deletedChannel!], buildRangeFromNow(0, 3))).toEqual([]);
  });

  it('keeps an event without a title, and one with a control character', async () => {
    const events = [
      createEvent({ channelUuid: firstChannel.uuid, title: '' }),
      createEvent({ channelUuid: firstChannel.uuid, title: 'Quiz', description: 'a\u0019b' }),
    ];
    const { client } = await startAndConnect({
      version,
      data: { channels: [firstChannel], events },
    });

    const result = await client.guide.getEvents(
      await client.channels.getChannels(),
      buildRangeFromNow(0, 3),
    );

    expect(result).toMatchObject([{ title: '' }, { title: 'Quiz', description: 'a b' }]);
  });

  it.each([
    ['m*a*s*h', 'M*A*S*H'],
    ['C++', 'C++ for Gardeners'],
    ['News (HD) +1', 'News (HD) +1'],
    ['?!', 'What?!'],
    ['über', 'Über uns'],
    ['новости культуры', 'Новости культуры'],
    ['a b c d e f g h i j k', 'A B C D E F G H I J K'],
    ['spin-off', 'The Spin-off'],
    ['<b>x</b> %s {{count}}', "<b>x</b> %s {{count}} '); --"],
  ])('finds only the literal match of "%s", a week ahead', async (text, title) => {
    const start = getNowSeconds() + 7 * SECONDS_PER_DAY;
    const events = [title, 'MASH', 'Cooking', 'News HD 1'].map(eventTitle =>
      createEvent({ channelUuid: firstChannel.uuid, title: eventTitle, start }),
    );
    const { client } = await startAndConnect({
      version,
      data: { channels: [firstChannel], events },
    });

    expect(
      listTitles(await client.guide.searchEvents({ text, scope: 'title', limit: 100 })),
    ).toEqual([title]);
  });
});

describe.each(API_VERSIONS)('guide requests on %s', version => {
  it('separates channels that have the same name', async () => {
    const data = createGuideData([firstChannel, secondChannel, { ...thirdChannel, name: 'First' }]);
    const { client } = await startAndConnect({ version, data });

    const events = await client.guide.getEvents(
      [firstChannel, secondChannel].map(({ uuid, name }) => ({ uuid, name, tagUuids: [] })),
      buildRangeFromNow(0, 3),
    );

    expect(listTitles(events)).toEqual(['First', 'Second']);
  });

  it('sends one request for 40 channels of 2,000', async () => {
    const { server, client } = await startAndConnect({
      version,
      data: generateData({ channelCount: 2_000 }),
    });
    const channels = (await client.channels.getChannels()).slice(1_000, 1_040);
    server.clearRequests();

    await client.guide.getEvents(channels, buildRangeFromNow(0, 3));

    expect(server.requests).toHaveLength(1);
  });
});

describe('large lists', () => {
  it.each(['3.4', '4.3'] as const)(
    'reads 5,000 channels and 5,000 recordings on %s',
    async version => {
      const data = generateData({ channelCount: 5_000, recordingCount: 5_000 });
      const { client } = await startAndConnect({ version, data });

      expect(await client.channels.getChannels()).toHaveLength(5_000);
      expect(await client.recordings.getRecordings()).toHaveLength(5_000);
    },
  );
});
