import { createChannel, createEvent, getNowSeconds } from '@test/standInServer';
import { press, renderApp } from '@test/support/renderApp';
import { openSearchResult, searchFor } from '@test/support/searchSteps';
import { startTestServer } from '@test/support/startTestServer';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { SECONDS_PER_HOUR } from '@/configs/time';

const TITLE = 'Harbour Street';

const channel = createChannel();

/** The subtitle identifies the airing on screen. */
function createAiring(hourOffset: number, title = TITLE) {
  const start = getNowSeconds() + hourOffset * SECONDS_PER_HOUR;
  return createEvent({ channelUuid: channel.uuid, title, start, subtitle: `Hour ${hourOffset}` });
}

function startServer(events: ReturnType<typeof createAiring>[]) {
  return startTestServer({ data: { channels: [channel], events } });
}

async function findAiringList() {
  return within(await screen.findByLabelText('Other airings'));
}

async function findListedSubtitles() {
  const captions = (await findAiringList()).getAllByText(/Hour \d+$/);
  return captions.map(caption => caption.props.children.split(' · ').at(-1));
}

it('lists the other 2 of 3 airings, sorted by start', async () => {
  await renderApp({ server: await startServer([30, 2, 8].map(hour => createAiring(hour))) });

  await openSearchResult(TITLE);

  expect(await findListedSubtitles()).toEqual(['Hour 8', 'Hour 30']);
});

it.each([
  ['M*A*S*H', 'm*a*s*h'],
  ['C++', 'c++'],
  ['News (HD) +1', 'NEWS (hd) +1'],
  ['?!', '?!'],
  ['Über', 'über'],
])('matches the title %s literally, as a whole and in any case', async (title, otherCase) => {
  const events = [createAiring(2, title), createAiring(4, otherCase), createAiring(6, `${title}2`)];
  await renderApp({ server: await startServer(events) });

  await openSearchResult(title);

  expect(await findListedSubtitles()).toEqual(['Hour 4']);
});

it('says when there is no other airing', async () => {
  await renderApp({ server: await startServer([createAiring(2)]) });

  await openSearchResult(TITLE);

  expect(await screen.findByText(/^The guide has no other airings/)).toBeOnTheScreen();
});

it('shows the airings after the fifth on request', async () => {
  const events = [1, 2, 3, 4, 5, 6, 7, 8].map(hour => createAiring(hour));
  await renderApp({ server: await startServer(events) });
  await openSearchResult(TITLE);

  await press('Show 2 more');

  expect(await findListedSubtitles()).toHaveLength(7);
});

it('records the airing whose Record button is pressed', async () => {
  const otherAiring = createAiring(8);
  const server = await startServer([createAiring(2), otherAiring]);
  await renderApp({ server });
  await openSearchResult(TITLE);

  await press(/^Record: Harbour Street/);

  await screen.findByRole('button', { name: /^Scheduled: Harbour Street/ });
  expect(server.state.recordings).toMatchObject([{ eventId: otherAiring.eventId }]);
});

it('returns from an opened airing to the first event', async () => {
  await renderApp({ server: await startServer([createAiring(2), createAiring(8)]) });
  await openSearchResult(TITLE);
  fireEvent.press((await findAiringList()).getByRole('button', { name: /Hour 8$/ }));
  await screen.findByText('Hour 8');

  await press('Back');

  expect(await screen.findByText('Hour 2')).toBeOnTheScreen();
});

it('loads the airings on Retry after a server error', async () => {
  const server = await startServer([createAiring(2), createAiring(8)]);
  await renderApp({ server });
  await searchFor(TITLE);
  const [firstRow] = await screen.findAllByRole('button', { name: /^Harbour Street · / });
  server.injectFault({ kind: 'serverError', path: '/api/epg/events/grid' });
  fireEvent.press(firstRow!);
  await screen.findByText('The server reported an error');
  server.clearFaults();

  await press('Retry');

  expect(await findListedSubtitles()).toEqual(['Hour 8']);
});

it('lists the cached airings while offline', async () => {
  const server = await startServer([createAiring(-0.5), createAiring(1), createAiring(120)]);
  await renderApp({ server });
  await screen.findByText(/\d Harbour Street$/);
  server.configure({ isOff: true });

  await openSearchResult(TITLE);

  expect(await findListedSubtitles()).toEqual(['Hour 1']);
  expect(screen.getByText(/^From the part of the guide saved/)).toBeOnTheScreen();
});
