import { createChannel } from '@test/standInServer';
import {
  createGuideEvent,
  EPG_PATH,
  findCell,
  findGrid,
  GUIDE_CHANNEL,
  openGuide,
  returnToAppAt,
  scrollToHour,
  startGuideServer,
} from '@test/support/guideSteps';
import { launchApp, openTab, press, pullToRefresh, renderApp } from '@test/support/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { minutesInDay } from 'date-fns/constants';

const RUNNING_EVENT = createGuideEvent('Harbour Street', 0, 90);
const EVENTS = [
  RUNNING_EVENT,
  createGuideEvent('Tuesday Matinee', minutesInDay, minutesInDay + 90),
];

async function openLoadedGuide() {
  const result = await openGuide({ data: { events: EVENTS } });
  await findCell('Harbour Street');
  return result;
}

describe('unusual events', () => {
  const LONG_TITLE = 'Long title'.repeat(20);

  it.each([
    ['without a title', 'Untitled programme', [createGuideEvent('', 30, 90)]],
    ['with a 200-character title', LONG_TITLE, [createGuideEvent(LONG_TITLE, 30, 90)]],
    ['of 12 hours', 'Marathon', [createGuideEvent('Marathon', -360, 360)]],
    ['of 2 minutes', 'Lottery', [createGuideEvent('Lottery', 60, 62)]],
    ['within another', 'Newsflash', [RUNNING_EVENT, createGuideEvent('Newsflash', 45, 60)]],
    ['under another', 'Harbour Street', [RUNNING_EVENT, createGuideEvent('Substitute', 0, 90)]],
  ])('opens an event %s', async (_description, title, events) => {
    await openGuide({ data: { events } });

    fireEvent.press(await findCell(title));

    expect((await screen.findAllByRole('heading', { name: title }))[0]).toBeOnTheScreen();
  });

  it('shows no text in a cell of 2 minutes, and extends its touch target', async () => {
    await openGuide({ data: { events: [createGuideEvent('Lottery', 60, 62)] } });

    const cell = await findCell('Lottery');

    expect(cell).toHaveTextContent('');
    expect(cell.props.hitSlop.left + cell.props.hitSlop.right).toBeGreaterThan(36);
  });

  it('says that a gap has no information', async () => {
    await openGuide({ data: { events: [RUNNING_EVENT, createGuideEvent('Film', 150, 600)] } });
    await findCell('Film');

    expect((await findGrid()).getByText('No programme information')).toBeOnTheScreen();
  });

  it('says that a channel without a guide has no information', async () => {
    await openGuide();

    expect(await (await findGrid()).findByText('No programme information')).toBeOnTheScreen();
  });
});

describe('unusual responses', () => {
  it('reads a raw U+0019 in a description', async () => {
    const events = [{ ...RUNNING_EVENT, description: 'It\u0019s back' }];

    await openGuide({ version: '4.2', data: { events } });

    expect(await findCell('Harbour Street')).toBeOnTheScreen();
  });

  it('shows the valid rows beside a malformed one', async () => {
    const server = await startGuideServer();
    const entries = [{ eventId: 'broken', start: null }, RUNNING_EVENT];
    server.injectFault({ kind: 'rawBody', path: EPG_PATH, body: JSON.stringify({ entries }) });

    await renderApp({ server });
    await openTab('Guide');

    expect(await findCell('Harbour Street')).toBeOnTheScreen();
  });

  it.each(['4.3', '3.4'] as const)(
    'shows no other channel’s events under a channel that %s has just deleted',
    async version => {
      const otherChannel = createChannel({ name: 'Arena', number: 2 });
      const channels = [GUIDE_CHANNEL, otherChannel];
      const { server } = await openGuide({ version, data: { channels, events: EVENTS } });
      await findCell('Harbour Street');
      server.state.channels = [GUIDE_CHANNEL];

      scrollToHour(24);

      await findCell(/^Tuesday Matinee.*Aurora One/);
      expect((await findGrid()).getAllByLabelText(/^Tuesday Matinee/)).toHaveLength(1);
    },
  );

  it('reads the guide of a 3.4 server', async () => {
    await openGuide({ version: '3.4', data: { events: EVENTS } });

    expect(await findCell('Harbour Street, 14:00 – 15:30')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows skeleton cells until the events arrive', async () => {
    const { server } = await openLoadedGuide();
    const releaseResponse = server.injectFault({ kind: 'hold', path: EPG_PATH });

    scrollToHour(24);

    expect((await findGrid()).getByTestId('guide-skeleton')).toBeOnTheScreen();
    releaseResponse();
    expect(await findCell('Tuesday Matinee')).toBeOnTheScreen();
  });

  it('loads the events on Retry after a server error', async () => {
    const { server } = await openLoadedGuide();
    const removeFault = server.injectFault({ kind: 'serverError', path: EPG_PATH });
    scrollToHour(24);
    await screen.findByText('Not downloaded');
    removeFault();

    await press('Retry');

    expect(await findCell('Tuesday Matinee')).toBeOnTheScreen();
  });

  it('replaces the events on a pull to refresh', async () => {
    const { server } = await openLoadedGuide();
    server.state.events = [createGuideEvent('Election Special', 0, 90)];

    pullToRefresh();

    expect(await findCell('Election Special')).toBeOnTheScreen();
    expect((await findGrid()).queryByText('Harbour Street')).toBeNull();
  });

  it('says that the server has no channels', async () => {
    await openGuide({ data: { channels: [] } });

    expect(await screen.findByText('No channels yet')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function relaunchOffline() {
    const { server, app } = await openLoadedGuide();
    app.quit();
    server.configure({ isOff: true });
    await launchApp(app);
    await openTab('Guide');
    return server;
  }

  it('shows the cached events with their age', async () => {
    await relaunchOffline();

    returnToAppAt(70);

    expect(await findCell('Harbour Street')).toBeOnTheScreen();
    expect(await screen.findByText(/from 3\d minutes ago/)).toBeOnTheScreen();
  });

  it('says which part was not downloaded, and loads it when the server returns', async () => {
    const server = await relaunchOffline();
    await findCell('Harbour Street');
    scrollToHour(24);
    await waitFor(() => expect(screen.getByText('Not downloaded')).toBeOnTheScreen());

    server.configure({ isOff: false });

    expect(await findCell('Tuesday Matinee')).toBeOnTheScreen();
  });
});
