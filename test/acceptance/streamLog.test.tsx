import { TEST_LOGINS } from '@dev/credentials';
import type { StandInOptions, StandInServer } from '@test/standInServer';
import { changeAppState, openTab, press, TABLET_WINDOW, typeText } from '@test/support/renderApp';
import { listOpenLogPolls, renderStatus, waitForLogPoll } from '@test/support/statusSteps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectLogLines } from '@/store/log/selectors';
import { settingsChanged } from '@/store/settings/slice';

/** An idle poll outlasts the test, so only the app can end it. */
const IDLE_POLL_MS = 120_000;

async function renderLog(
  serverOptions?: StandInOptions,
  appOptions?: Parameters<typeof renderStatus>[1],
) {
  const environment = await renderStatus(
    { idlePollMs: IDLE_POLL_MS, ...serverOptions },
    appOptions,
  );
  await waitForLogPoll(environment.server);
  return environment;
}

async function emitAndFindLine(server: StandInServer, message: string) {
  server.emitLogLine(`dvr: ${message}`);
  return screen.findByText(`dvr ${message}`);
}

function emitNumberedLines(server: StandInServer, lineCount: number) {
  for (let number = 1; number <= lineCount; number += 1) {
    server.emitLogLine(`dvr: line ${number}`);
  }
}

function scrollLogTo(y: number) {
  const size = { width: 400, height: 900 };
  fireEvent.scroll(screen.getByTestId('logList'), {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: size, contentSize: size },
  });
}

it.each(['4.3', '3.2'] as const)('shows a line that a %s server emits', async version => {
  const { server } = await renderLog({ version });

  expect(await emitAndFindLine(server, 'Evening News scheduled')).toBeOnTheScreen();
});

it('shows the log to an ordinary user where the server sends it to everyone', async () => {
  const { server } = await renderLog({ version: '4.0' }, { login: TEST_LOGINS.viewer });

  expect(await emitAndFindLine(server, 'Evening News scheduled')).toBeOnTheScreen();
});

it('never lists more than logCap lines', async () => {
  const { server, app } = await renderLog({}, { window: TABLET_WINDOW });
  act(() => void app.runtime.store.dispatch(settingsChanged({ logCap: 5 })));

  emitNumberedLines(server, 20);

  await screen.findByText('dvr line 20');
  expect(screen.getAllByTestId('logLine')).toHaveLength(5);
});

it('mounts only the visible lines of a full log', async () => {
  const { server, app } = await renderLog({}, { window: TABLET_WINDOW });

  emitNumberedLines(server, 2000);

  await screen.findByText('dvr line 2000');
  expect(selectLogLines(app.runtime.store.getState())).toHaveLength(500);
  expect(screen.getAllByTestId('logLine').length).toBeLessThan(50);
});

it('masks a ticket', async () => {
  const { server } = await renderLog();

  server.emitLogLine(`http: using ticket ${'3f'.repeat(20)} for /stream`);

  expect(await screen.findByText('http using ticket •••• for /stream')).toBeOnTheScreen();
});

it('withholds lines during a pause and shows them on resume', async () => {
  const { server } = await renderLog();
  await press('Pause log');
  server.emitLogLine('dvr: withheld');
  await screen.findByText('Paused · 1 new line');
  expect(screen.queryByText('dvr withheld')).not.toBeOnTheScreen();

  await press('Resume log');

  expect(await screen.findByText('dvr withheld')).toBeOnTheScreen();
});

it('filters the full log by text', async () => {
  const { server } = await renderLog();
  server.emitLogLine('epgdb: snapshot start');
  await emitAndFindLine(server, 'Evening News scheduled');
  await press('Open the full log');

  await typeText('Filter the log', 'SNAPSHOT');

  expect(await screen.findByText('epgdb snapshot start')).toBeOnTheScreen();
  expect(screen.getAllByTestId('logLine')).toHaveLength(1);
});

it('keeps the same long poll while the full log opens and closes', async () => {
  const { server } = await renderLog();
  const [poll] = listOpenLogPolls(server);

  await press('Open the full log');
  await press('Back');
  await emitAndFindLine(server, 'after closing');

  expect(poll?.status).toBe(200);
});

it('withholds new lines while the list is scrolled, until the user requests them', async () => {
  const { server } = await renderLog({}, { window: TABLET_WINDOW });
  await emitAndFindLine(server, 'being read');
  scrollLogTo(40);
  server.emitLogLine('dvr: newer');
  await screen.findByRole('button', { name: '1 new line' });
  expect(screen.queryByText('dvr newer')).not.toBeOnTheScreen();

  await press('1 new line');

  expect(await screen.findByText('dvr newer')).toBeOnTheScreen();
});

it('follows the newest line again when the user scrolls back to it', async () => {
  const { server } = await renderLog({}, { window: TABLET_WINDOW });
  await emitAndFindLine(server, 'being read');
  scrollLogTo(40);

  scrollLogTo(0);

  expect(await emitAndFindLine(server, 'newer')).toBeOnTheScreen();
});

it('stops polling when another tab opens', async () => {
  const { server } = await renderLog();

  await openTab('Search');

  await waitFor(() => expect(listOpenLogPolls(server)).toEqual([]));
});

it('stops polling in the background, and catches up in the foreground', async () => {
  const { server } = await renderLog();
  changeAppState('background');
  await waitFor(() => expect(listOpenLogPolls(server)).toEqual([]));
  server.emitLogLine('dvr: while away');

  changeAppState('active');

  expect(await screen.findByText('dvr while away')).toBeOnTheScreen();
});

it('continues after a server restart and keeps the earlier lines', async () => {
  const { server } = await renderLog();
  await emitAndFindLine(server, 'before the restart');
  await waitForLogPoll(server);
  const previousMailboxId = listOpenLogPolls(server)[0]?.params.boxid;

  await server.restart();
  await waitFor(() =>
    expect(listOpenLogPolls(server).some(poll => poll.params.boxid !== previousMailboxId)).toBe(
      true,
    ),
  );

  expect(await emitAndFindLine(server, 'after the restart')).toBeOnTheScreen();
  expect(screen.getByText('dvr before the restart')).toBeOnTheScreen();
});

it('reports a failing poll, and recovers by itself without losing a line', async () => {
  const { server } = await renderLog();
  const removeFault = server.injectFault({ kind: 'serverError', path: '/comet/poll' });
  await emitAndFindLine(server, 'before the fault');
  await screen.findByText('The log was interrupted');
  server.emitLogLine('dvr: during the fault');

  removeFault();

  expect(await screen.findByText('dvr during the fault')).toBeOnTheScreen();
  expect(screen.queryByText('The log was interrupted')).not.toBeOnTheScreen();
});
