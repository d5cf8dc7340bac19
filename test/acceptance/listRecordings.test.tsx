import { TEST_LOGINS } from '@dev/credentials';
import { createRecording, getNowSeconds, type StandInRecording } from '@test/standInServer';
import { chooseFromMenu, openSegment } from '@test/support/recordingSteps';
import {
  openTab,
  press,
  pullToRefresh,
  renderApp,
  TABLET_WINDOW,
  typeText,
} from '@test/support/renderApp';
import { setClock } from '@test/support/setClock';
import { startTestServer } from '@test/support/startTestServer';
import { screen, waitFor } from '@testing-library/react-native';

const harbourStreet = createRecording({ title: 'Harbour Street', fileSizeBytes: 2_100_000_000 });
const oldForest = createRecording({ title: 'Über den Wald', start: harbourStreet.start - 3600 });

async function openFinished(recordings: StandInRecording[], window?: typeof TABLET_WINDOW) {
  const server = await startTestServer({ data: { recordings } });
  const app = await renderApp({ server, window });
  await openTab('Recordings');
  await screen.findByRole('tab', { name: /^Finished \d+$/ });
  return { server, ...app };
}

it('counts the recordings of each segment', async () => {
  await openFinished([
    harbourStreet,
    oldForest,
    createRecording({ start: getNowSeconds() + 3600 }),
    createRecording({ state: 'missed' }),
  ]);

  for (const name of ['Upcoming 1', 'Finished 2', 'Failed 1']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});

it('shows the channel, time, size and status in a row', async () => {
  await openFinished([harbourStreet]);

  expect(await screen.findByRole('button', { name: 'Play Harbour Street' })).toHaveTextContent(
    /\d\d:\d\d · Aurora One · 1 h2\.1 GB · New/,
  );
});

it('shows a title with markup and placeholders as it is', async () => {
  const title = "<b>x</b> %s {{count}} '); --";
  await openFinished([createRecording({ title })]);

  await chooseFromMenu(title, 'Delete');

  expect(await screen.findByText(`Delete “${title}”?`)).toBeOnTheScreen();
});

it('filters by text, ignoring case and accents', async () => {
  await openFinished([harbourStreet, oldForest]);

  await press('Filter recordings');
  await typeText('Title or channel', 'wald uber');

  await screen.findByRole('tab', { name: 'Finished 1' });
  expect(screen.getByText('Über den Wald')).toBeOnTheScreen();
});

it('groups the recordings of a series', async () => {
  const nextEpisode = createRecording({ title: 'Harbour Street', subtitle: 'Low Tide' });
  await openFinished([harbourStreet, nextEpisode]);

  await press('Group recordings');
  await press('By series', 'radio');
  await press('Harbour Street, 2 recordings');

  expect(await screen.findByText('Low Tide')).toBeOnTheScreen();
});

it('mounts a bounded number of rows for 5,000 recordings', async () => {
  await openFinished(Array.from({ length: 5000 }, () => createRecording()));

  const rows = await screen.findAllByLabelText('Play Harbour Mysteries');

  expect(rows.length).toBeLessThan(40);
});

it('does not render a row again after a refresh without changes', async () => {
  // Every row renders again at midnight.
  setClock(new Date(2027, 0, 11, 14, 37));
  const { runtime } = await openFinished([createRecording({ title: 'Harbour Street' })]);
  const { props } = await screen.findByText('Harbour Street');

  pullToRefresh();
  await waitFor(() => expect(runtime.store.getState().recordings.list.isRefreshing).toBe(false));

  expect(screen.getByText('Harbour Street').props).toBe(props);
});

it('offers to resume from a position that another client set', async () => {
  await openFinished([{ ...harbourStreet, playPositionSeconds: 600 }]);

  await press('Play Harbour Street');

  expect(await screen.findByRole('button', { name: 'Resume from 10:00' })).toBeOnTheScreen();
});

it('resumes at once from Continue watching', async () => {
  const { videoEngines } = await openFinished([{ ...harbourStreet, playPositionSeconds: 600 }]);

  await press('Resume Harbour Street');

  await waitFor(() => expect(videoEngines.streams).toHaveLength(1));
  expect(videoEngines.streams[0]?.props.source.startPositionSeconds).toBe(600);
});

it('shows the selected recording beside the list in a wide window', async () => {
  await openFinished([harbourStreet, oldForest], TABLET_WINDOW);

  await press('Über den Wald');

  expect(await screen.findByRole('heading', { name: 'Über den Wald' })).toBeOnTheScreen();
});

it('keeps the list and disables changes while offline', async () => {
  const { server } = await openFinished([harbourStreet]);
  server.configure({ isOff: true });

  pullToRefresh();
  await screen.findByText('Can’t reach Living room');
  await press('More options for Harbour Street');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('loads the list on Retry after an error', async () => {
  const server = await startTestServer({ data: { recordings: [harbourStreet] } });
  const removeFault = server.injectFault({ kind: 'serverError', path: '/api/dvr/entry/grid' });
  await renderApp({ server });
  await openTab('Recordings');
  await screen.findByText('The server reported an error');

  removeFault();
  await press('Retry');

  expect(await screen.findByText('Harbour Street')).toBeOnTheScreen();
});

it('explains a failure in the user’s words', async () => {
  await openFinished([{ ...harbourStreet, state: 'noFreeTuner' }]);
  await openSegment('Failed 1');

  await press('Harbour Street');

  expect(await screen.findByText(/^Every tuner was busy/)).toBeOnTheScreen();
});

it('explains the missing DVR right and requests no recordings', async () => {
  const server = await startTestServer();
  await renderApp({ server, login: TEST_LOGINS.watcher });

  await openTab('Recordings');

  expect(await screen.findByText('Recording isn’t available')).toBeOnTheScreen();
  expect(server.requests.filter(({ path }) => path.startsWith('/api/dvr'))).toEqual([]);
});
