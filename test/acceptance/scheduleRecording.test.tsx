import { TEST_LOGINS } from '@dev/credentials';
import {
  createChannel,
  createEvent,
  createRecordingOfEvent,
  getNowSeconds,
  type StandInData,
  type StandInOptions,
} from '@test/standInServer';
import { openEvent, openSegment } from '@test/support/recordingSteps';
import { press, renderApp } from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { fireEvent, screen } from '@testing-library/react-native';

import { SECONDS_PER_DAY } from '@/configs/time';

const channel = createChannel({ name: 'Aurora One' });
const otherChannel = createChannel({ name: 'Arena', number: 2 });
const event = createEvent({ channelUuid: channel.uuid, title: 'Evening News' });
const repeat = createEvent({
  channelUuid: otherChannel.uuid,
  start: event.start + SECONDS_PER_DAY,
});
const overlappingEvent = createEvent({ channelUuid: otherChannel.uuid, title: 'Cup Night' });

function startServer(data: Partial<StandInData> = {}, options: StandInOptions = {}) {
  const channels = [channel, otherChannel];
  return startTestServer({ data: { channels, events: [event], ...data }, ...options });
}

async function openEventDetail(data?: Partial<StandInData>, options?: StandInOptions) {
  const server = await startServer(data, options);
  await renderApp({ server });
  await openEvent('Aurora One', 'Evening News');
  return server;
}

describe('Record', () => {
  it('shows the event as scheduled', async () => {
    await openEventDetail();

    await press('Record');

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  });

  it.each(['4.3', '3.2'] as const)('lists the event under Upcoming on %s', async version => {
    await openEventDetail({}, { version });

    await press('Record');
    await screen.findByText('Recording scheduled');
    await press('Back');
    await press('Back');
    await openSegment('Upcoming 1');

    expect(await screen.findByRole('button', { name: 'Evening News' })).toBeOnTheScreen();
  });

  it('creates one entry for a double tap', async () => {
    const server = await openEventDetail();
    const button = await screen.findByRole('button', { name: 'Record' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Recording scheduled');
    expect(server.state.recordings).toHaveLength(1);
  });

  it('says that the guide has changed instead of recording another programme', async () => {
    const server = await openEventDetail();
    server.state.events = [{ ...event, title: 'Party Political Broadcast' }];

    await press('Record');

    expect(await screen.findByText('The guide has changed')).toBeOnTheScreen();
    expect(server.state.recordings).toEqual([]);
  });

  it('shows no success when the server accepts the request without effect', async () => {
    const server = await openEventDetail();
    server.injectFault({ kind: 'rawBody', path: /create_by_event/, status: 200, body: '{}' });

    await press('Record');

    expect(await screen.findByText('The server didn’t make the change')).toBeOnTheScreen();
    expect(screen.queryByText('Scheduled')).toBeNull();
  });

  it('cancels a scheduled event after a confirmation', async () => {
    const server = await openEventDetail({ recordings: [createRecordingOfEvent(event)] });

    await press('Cancel recording');
    await screen.findByText('Cancel the recording of “Evening News”?');
    await press('Cancel recording');

    expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
    expect(server.state.recordings).toEqual([]);
  });

  it('is absent for a user without DVR rights', async () => {
    await renderApp({ server: await startServer(), login: TEST_LOGINS.watcher });

    await openEvent('Aurora One', 'Evening News');

    await screen.findByRole('heading', { name: 'Other airings' });
    expect(screen.queryByRole('button', { name: /^Record/ })).toBeNull();
  });
});

describe('overlap notice', () => {
  async function openNotice() {
    const server = await openEventDetail({
      events: [event, overlappingEvent, repeat],
      recordings: [createRecordingOfEvent(overlappingEvent)],
    });
    await press('Record');
    await screen.findByText('Overlaps another recording');
    return server;
  }

  it('names the other recording before anything is scheduled', async () => {
    const server = await openNotice();

    expect(screen.getByText('Cup Night')).toBeOnTheScreen();
    expect(server.state.recordings).toHaveLength(1);
  });

  it('lets the user record anyway', async () => {
    const server = await openNotice();

    await press('Record anyway');

    await screen.findByText('Recording scheduled');
    expect(server.state.recordings.at(-1)).toMatchObject({ eventId: event.eventId });
  });

  it('records the suggested airing instead', async () => {
    const server = await openNotice();

    await press('Record this one instead');

    await screen.findByText('Recording scheduled');
    expect(server.state.recordings.at(-1)).toMatchObject({ eventId: repeat.eventId });
  });
});

describe('Record series', () => {
  it('schedules the episodes', async () => {
    await openEventDetail();

    await press('Record series');
    await press('Record all');

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop recording series' })).toBeOnTheScreen();
  });
});

describe('Record now', () => {
  it('starts recording the running event', async () => {
    const running = { ...event, start: getNowSeconds() - 600 };
    await renderApp({ server: await startServer({ events: [running] }) });
    await press(/Aurora One · Evening News/);

    await press('Record now');

    expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  it('shows the overlap notice for a chosen duration', async () => {
    const recordings = [createRecordingOfEvent(overlappingEvent)];
    await renderApp({ server: await startServer({ events: [], recordings }) });
    await press(/^1\s+Aurora One/);

    await press('Record now');
    await press('2 h');

    expect(await screen.findByText('Overlaps another recording')).toBeOnTheScreen();
  });

  it('asks for a duration on a channel without guide data', async () => {
    const server = await startServer({ events: [] });
    await renderApp({ server });
    await press(/^1\s+Aurora One/);

    await press('Record now');
    await press('2 h');

    await screen.findByText('Recording started');
    expect(server.state.recordings.map(({ start, stop }) => stop - start)).toEqual([7200]);
  });
});
