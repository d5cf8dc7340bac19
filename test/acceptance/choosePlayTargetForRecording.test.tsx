import { createRecording, type StandInRecording } from '@test/standInServer';
import { openTab, press, pullToRefresh, renderApp } from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { screen, waitFor } from '@testing-library/react-native';

async function renderPlaySheet(overrides: Partial<StandInRecording> = {}) {
  const recording = createRecording(overrides);
  const server = await startTestServer({ data: { recordings: [recording] } });
  const app = await renderApp({ server });
  await openTab('Recordings');
  await press(/^More options for/);
  await press('Play on…');
  return { ...app, server, recording };
}

it.each([
  ['Resume from 10:00', 600],
  ['Start over', 0],
])('"%s" starts a partly watched recording at %i s', async (name, startPositionSeconds) => {
  const { videoEngines } = await renderPlaySheet({ playPositionSeconds: 600 });

  await press(name);

  await waitFor(() =>
    expect(videoEngines.streams[0]?.props.source).toMatchObject({ startPositionSeconds }),
  );
});

it('offers neither Start over nor a profile for a new recording', async () => {
  await renderPlaySheet();

  await screen.findByRole('button', { name: 'Watch here' });

  expect(screen.queryByText(/Start over|Stream profile/)).not.toBeOnTheScreen();
});

it('gives an external player the file URL', async () => {
  const { externalPlayers, recording } = await renderPlaySheet();

  await press('Open in VLC');

  await waitFor(() =>
    expect(externalPlayers.openedStreams[0]?.url).toContain(`/dvrfile/${recording.uuid}?`),
  );
});

it('says when the recording has been removed from the server', async () => {
  const { server } = await renderPlaySheet();
  await screen.findByRole('button', { name: 'Watch here' });
  server.state.recordings = [];

  pullToRefresh();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
