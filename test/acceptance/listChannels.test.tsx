import {
  createChannel,
  createEvent,
  createRecordingOfEvent,
  createTag,
  generateData,
  getNowSeconds,
} from '@test/standInServer';
import { launchApp, press, renderApp, TABLET_WINDOW, typeText } from '@test/support/renderApp';
import { setClock } from '@test/support/setClock';
import { startTestServer } from '@test/support/startTestServer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getUnixTime } from 'date-fns';

import { SECONDS_PER_HOUR } from '@/configs/time';

async function renderChannels(data, options = {}) {
  const server = await startTestServer({ data });
  const app = await renderApp({ server, ...options });
  await screen.findAllByRole('button', { name: /^Play / });
  return app;
}

function createRunningEvent(channel, title = `On ${channel.name}`) {
  return createEvent({
    channelUuid: channel.uuid,
    title,
    start: getNowSeconds() - SECONDS_PER_HOUR / 2,
  });
}

/** The label of each row that starts with a channel number. */
function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /^[\d.]+ +\w/ })
    .map(row => row.props.accessibilityLabel);
}

it('lists five channels by number, each with its current programme', async () => {
  const channels = [4, 1, 5, 3, 2].map(number => createChannel({ number, name: `C${number}` }));

  await renderChannels({ channels, events: channels.map(channel => createRunningEvent(channel)) });

  await waitFor(() =>
    expect(getRowLabels()).toEqual([1, 2, 3, 4, 5].map(n => `${n}  C${n} · On C${n}`)),
  );
});

it('orders minor numbers numerically', async () => {
  const channels = ['10.1', '5.10', 5, '5.2', '5.1'].map(number =>
    createChannel({ number, name: 'C' }),
  );

  await renderChannels({ channels });

  expect(getRowLabels()).toEqual(['5  C', '5.1  C', '5.2  C', '5.10  C', '10.1  C']);
});

describe('a row', () => {
  const channel = createChannel({ name: 'Terra' });

  it('shows the next programme', async () => {
    const current = createRunningEvent(channel);
    const next = createEvent({ channelUuid: channel.uuid, title: 'Weather', start: current.stop });

    await renderChannels({ channels: [channel], events: [current, next] });

    expect(await screen.findByText(/^\d\d:\d\d Weather$/)).toBeVisible();
  });

  it('says that its programme is being recorded', async () => {
    const event = createRunningEvent(channel);

    await renderChannels({
      channels: [channel],
      events: [event],
      recordings: [createRecordingOfEvent(event)],
    });

    expect(
      await screen.findByRole('button', { name: '1  Terra · On Terra · Recording' }),
    ).toBeVisible();
  });

  it('plays a channel without guide data in one tap', async () => {
    const { videoEngines } = await renderChannels({ channels: [channel] });
    await screen.findByText('No programme information');

    await press('Play Terra');

    await waitFor(() =>
      expect(videoEngines.streams[0].props.source.url).toContain(`/stream/channel/${channel.uuid}`),
    );
  });

  it('opens the Play sheet on a long press', async () => {
    await renderChannels({ channels: [channel] });

    fireEvent(screen.getByRole('button', { name: /^1 +Terra/ }), 'longPress');

    expect(await screen.findByRole('button', { name: 'Watch here' })).toBeVisible();
  });

  it('opens the schedule, grouped by day', async () => {
    setClock(new Date(2027, 0, 11, 14, 37));
    const noonTomorrow = getUnixTime(new Date(2027, 0, 12, 12));
    const events = [
      createEvent({ channelUuid: channel.uuid, title: 'Weather', start: noonTomorrow }),
    ];
    await renderChannels({ channels: [channel], events });

    await press(/^1 +Terra/);

    expect(await screen.findByRole('button', { name: '12:00 · Weather' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  });
});

describe('filtering', () => {
  const newsTag = createTag({ name: 'News' });
  const channels = [
    createChannel({ number: 1, name: 'Télé Côte' }),
    createChannel({ number: 23, name: 'North News', tagUuids: [newsTag.uuid] }),
  ];

  it('shows the channels of a tag', async () => {
    await renderChannels({ channels, tags: [newsTag] });

    await press('News');

    expect(getRowLabels()).toEqual(['23  North News']);
  });

  it.each([
    [' TELE  cote', '1  Télé Côte'],
    ['2', '23  North News'],
  ])('finds a channel by %j', async (text, expectedLabel) => {
    await renderChannels({ channels });
    await press('Search channels');

    await typeText('Channel name or number', text);

    await waitFor(() => expect(getRowLabels()).toEqual([expectedLabel]));
  });

  it('keeps favourites for the next start', async () => {
    const app = await renderChannels({ channels }, { window: TABLET_WINDOW });
    await press(/^23 +North News/);
    await press('Add to favourites');
    await waitFor(() =>
      expect(app.sqlite.exec('SELECT 1 FROM server_preferences')).toHaveLength(1),
    );
    app.quit();
    await launchApp(app);

    await press('Favourites');

    expect(getRowLabels()).toEqual(['23  North News']);
  });
});

describe('2,000 channels', () => {
  const data = generateData({ channelCount: 2000, dayCount: 1 });

  it('mounts only the rows near the window', async () => {
    await renderChannels(data);

    expect(getRowLabels().length).toBeLessThan(30);
  });

  it('finds the last one', async () => {
    const { name } = data.channels.at(-1);
    await renderChannels(data);
    await press('Search channels');

    await typeText('Channel name or number', name);

    expect(await screen.findByRole('button', { name: `Play ${name}` })).toBeEnabled();
  });
});
