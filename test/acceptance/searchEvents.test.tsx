import {
  createChannel,
  createEvent,
  getNowSeconds,
  type StandInEvent,
  type StandInOptions,
} from '@test/standInServer';
import { openTab, press, renderApp, TABLET_WINDOW } from '@test/support/renderApp';
import { openSearchResult, searchFor } from '@test/support/searchSteps';
import { setClock } from '@test/support/setClock';
import { startTestServer } from '@test/support/startTestServer';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getUnixTime } from 'date-fns';

import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@/configs/time';
import { clockTicked } from '@/store/lifecycle/slice';
import { colors } from '@/themes';

const EVENTS_PATH = '/api/epg/events/grid';
const NEWS_GENRE_CODE = 32;

const channel = createChannel();

function startServer(programmes: Partial<StandInEvent>[], options: StandInOptions = {}) {
  const events = programmes.map((programme, index) =>
    createEvent({
      channelUuid: channel.uuid,
      start: getNowSeconds() + (index + 1) * SECONDS_PER_HOUR,
      ...programme,
    }),
  );
  return startTestServer({ data: { channels: [channel], events }, ...options });
}

function createRunningNews(): Partial<StandInEvent> {
  return { title: 'Evening News', start: getNowSeconds() - 600, genres: [NEWS_GENRE_CODE] };
}

describe('searching', () => {
  it.each(['4.3', '3.4'] as const)('finds "Evening News" for "news" on %s', async version => {
    const programmes = [{ title: 'Evening News' }, { title: 'Quiz Night' }];
    await renderApp({ server: await startServer(programmes, { version }) });

    await searchFor('news');

    await screen.findByText('1 result');
    expect(screen.getByRole('button', { name: /^Evening News · / })).toBeOnTheScreen();
  });

  it.each([
    ['M*A*S*H', 'M*A*S*H'],
    ['C++', 'C++ for Beginners'],
    ['News (HD) +1', 'News (HD) +1'],
    ['?!', 'Really?!'],
    ['über', 'Über uns'],
    ['  evening   NEWS ', 'Evening News'],
    ["keeper's", 'The Keeper’s Light'],
    ['children’s', "Children's Hour"],
    ["<b>x</b> %s {{count}} '); --", "<b>x</b> %s {{count}} '); --"],
  ])('finds only the literal match of "%s"', async (text, title) => {
    const programmes = [{ title }, { title: 'MASH on CC News HD 1' }];
    await renderApp({ server: await startServer(programmes) });

    await searchFor(text);

    await screen.findByText('1 result');
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('finds a title on day 7 when 3 days are loaded', async () => {
    const start = getNowSeconds() + 6.5 * SECONDS_PER_DAY;
    await renderApp({ server: await startServer([{ title: 'Quiz Night', start }]) });

    await searchFor('quiz');

    expect(await screen.findByText('Quiz Night')).toBeOnTheScreen();
  });

  it('asks for a second character', async () => {
    await renderApp({ server: await startServer([]) });

    await searchFor(' n ');

    expect(screen.getByText('Type at least 2 characters.')).toBeOnTheScreen();
  });

  it('explains the limit for very long text', async () => {
    await renderApp({ server: await startServer([]) });

    await searchFor('news '.repeat(2000));

    expect(screen.getByText(/^Use 100 characters or fewer/)).toBeOnTheScreen();
  });

  it('repeats the text as typed when nothing matches', async () => {
    await renderApp({ server: await startServer([]) });

    await searchFor('<b>%s {{count}} $t(back)');

    expect(
      await screen.findByText('Nothing found for “<b>%s {{count}} $t(back)”'),
    ).toBeOnTheScreen();
  });

  it('searches again on Retry after a server error', async () => {
    const server = await startServer([{ title: 'Quiz Night' }]);
    await renderApp({ server });
    server.injectFault({ kind: 'serverError', path: EVENTS_PATH });
    await searchFor('quiz');
    await screen.findByText('The server reported an error');
    server.clearFaults();

    await press('Retry');

    expect(await screen.findByText('Quiz Night')).toBeOnTheScreen();
  });
});

describe('the results', () => {
  it('highlights the match', async () => {
    await renderApp({ server: await startServer([{ title: 'Quiz Night' }]) });

    await searchFor('nig');

    expect(await screen.findByText('Nig')).toHaveStyle({ color: colors.accent });
  });

  it('groups the running events first and the others by day', async () => {
    setClock(new Date(2027, 0, 11, 14, 37));
    const start = getUnixTime(new Date(2027, 0, 12, 12));
    await renderApp({ server: await startServer([createRunningNews(), { start }]) });

    await searchFor('news');

    await screen.findByText('2 results');
    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings).toEqual(['Search', 'On now', 'Tomorrow']);
  });

  it('says when the cap of 100 is reached', async () => {
    await renderApp({ server: await startServer(Array(120).fill({ title: 'Evening News' })) });

    await searchFor('news');

    expect(await screen.findByText(/^The first 100 results/)).toBeOnTheScreen();
  });

  it('shows the pressed result beside the list in a wide window', async () => {
    const programmes = [{ title: 'Evening News' }, { title: 'Late News' }];
    await renderApp({ server: await startServer(programmes), window: TABLET_WINDOW });
    await searchFor('news');

    await press(/^Late News · /);

    expect(await screen.findByRole('heading', { name: 'Late News' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Late News · / })).toBeSelected();
  });
});

describe('descriptions', () => {
  const programmes = [{ title: 'Northern Skies', description: 'The aurora returns.' }];

  it('finds a word of a description on request', async () => {
    await renderApp({ server: await startServer(programmes) });
    await searchFor('aurora');

    await press('Search descriptions too');

    expect(await screen.findByText('The aurora returns.')).toBeOnTheScreen();
  });

  it('omits the option on a server that cannot search them', async () => {
    await renderApp({ server: await startServer(programmes, { version: '3.4' }) });

    await searchFor('aurora');

    await screen.findByText(/^Nothing found/);
    expect(screen.queryByRole('button', { name: /descriptions/ })).toBeNull();
  });
});

describe('before typing', () => {
  it('shows the running events by genre', async () => {
    await renderApp({ server: await startServer([createRunningNews()]) });

    await openTab('Search');

    expect(await screen.findByRole('heading', { name: 'News' })).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /^Evening News · Aurora One/ }),
    ).toBeOnTheScreen();
  });

  it('opens a running event without a title', async () => {
    await renderApp({ server: await startServer([{ ...createRunningNews(), title: '' }]) });
    await openTab('Search');

    await press(/^Untitled programme · /);

    expect(await screen.findByRole('heading', { name: 'Untitled programme' })).toBeOnTheScreen();
  });

  it('replaces a running event when it ends', async () => {
    const server = await startServer([createRunningNews()]);
    const { runtime } = await renderApp({ server });
    await openTab('Search');
    await screen.findByRole('heading', { name: 'News' });
    const start = getNowSeconds() - 60;
    const stop = start + SECONDS_PER_DAY;
    server.state.events = [createEvent({ channelUuid: channel.uuid, title: 'Quiz', start, stop })];

    act(() => void runtime.store.dispatch(clockTicked(getNowSeconds() + SECONDS_PER_HOUR)));

    expect(await screen.findByRole('button', { name: /^Quiz · Aurora One/ })).toBeOnTheScreen();
  });

  it('repeats a search whose result was opened', async () => {
    await renderApp({ server: await startServer([{ title: 'Quiz Night' }]) });
    await openSearchResult('quiz night');
    await press('Back');
    await press('Clear');

    await press('quiz night');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  it('clears the recent searches', async () => {
    await renderApp({ server: await startServer([]) });
    await searchFor('quiz');
    fireEvent(screen.getByLabelText('Search programmes'), 'submitEditing');
    await press('Clear');

    await press('Clear recent searches');

    expect(screen.queryByRole('button', { name: 'quiz' })).toBeNull();
  });
});

describe('offline', () => {
  async function searchOffline(title = 'Evening News', text = 'news') {
    const lateNews = { title: 'Late News', start: getNowSeconds() + 5 * SECONDS_PER_DAY };
    const server = await startServer([{ ...createRunningNews(), title }, lateNews]);
    await renderApp({ server });
    await screen.findByText(title);
    server.configure({ isOff: true });
    await searchFor(text);
    await screen.findByText('1 result from the titles saved on this device');
    return server;
  }

  it('searches the cached guide and states its age', async () => {
    await searchOffline();

    expect(screen.getByRole('button', { name: /^Evening News · / })).toBeOnTheScreen();
    expect(screen.getByText(/^Showing the list from/)).toBeOnTheScreen();
  });

  it('finds a cached title with markup and SQL as typed', async () => {
    const title = "<b>x</b> %s {{count}} '); --";

    await searchOffline(title, "%s {{count}} '); --");

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('searches the whole guide when the server returns', async () => {
    const server = await searchOffline();

    server.configure({ isOff: false });

    expect(await screen.findByText('Late News')).toBeOnTheScreen();
  });
});
