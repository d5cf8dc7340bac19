import {
  createChannel,
  createEvent,
  createRecording,
  createRecordingOfEvent,
  createSeriesRule,
  getNowSeconds,
  type StandInData,
} from '@test/standInServer';
import { chooseFromMenu, openSegment } from '@test/support/recordingSteps';
import { openTab, press, pullToRefresh, renderApp } from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { screen, waitFor } from '@testing-library/react-native';

import { SECONDS_PER_DAY } from '@/configs/time';

const channel = createChannel();
const event = createEvent({ channelUuid: channel.uuid, title: 'Evening News' });
const repeat = createEvent({ channelUuid: channel.uuid, start: event.start + SECONDS_PER_DAY });
const scheduled = createRecordingOfEvent(event);
const finished = createRecording({ title: 'Harbour Street' });

async function openRecordings(segment: string, data: Partial<StandInData>) {
  const server = await startTestServer({
    data: { channels: [channel], events: [event, repeat], ...data },
  });
  const app = await renderApp({ server });
  await openSegment(segment);
  return { server, ...app };
}

describe('a finished recording', () => {
  it('is kept when the user declines the confirmation that names it', async () => {
    const { server } = await openRecordings('Finished 1', { recordings: [finished] });
    await chooseFromMenu('Harbour Street', 'Delete');
    await screen.findByText('Delete “Harbour Street”?');

    await press('Keep it');

    await screen.findByRole('button', { name: 'Play Harbour Street' });
    expect(server.requests.filter(({ path }) => path.includes('idnode'))).toEqual([]);
  });

  it('is not under Failed after it was deleted', async () => {
    const { runtime } = await openRecordings('Finished 1', { recordings: [finished] });
    await chooseFromMenu('Harbour Street', 'Delete');
    await screen.findByText('Delete “Harbour Street”?');
    await press('Delete');
    await screen.findByText('Recording deleted');

    pullToRefresh();
    await waitFor(() => expect(runtime.store.getState().recordings.list.isRefreshing).toBe(false));
    await openTab('Failed 0');

    expect(await screen.findByText('Nothing has failed')).toBeOnTheScreen();
  });

  it('is marked as watched on the server', async () => {
    const { server } = await openRecordings('Finished 1', { recordings: [finished] });

    await chooseFromMenu('Harbour Street', 'Mark as watched');

    expect(await screen.findByText('Watched')).toBeOnTheScreen();
    await waitFor(() => expect(server.state.recordings).toMatchObject([{ playCount: 1 }]));
  });
});

describe('a failed recording', () => {
  it('can be played when it has a file', async () => {
    const recordings = [{ ...finished, state: 'badSignal' as const }];
    const { videoEngines } = await openRecordings('Failed 1', { recordings });
    await press('Harbour Street');

    await press('Play');

    await waitFor(() => expect(videoEngines.streams[0]?.props.source.url).toContain('/dvrfile/'));
  });

  it('offers to record another airing', async () => {
    const recordings = [createRecording({ title: 'Evening News', state: 'missed' })];
    await openRecordings('Failed 1', { recordings, events: [repeat] });
    await press('Evening News');

    await press(/^Record: Evening News/);

    expect(await screen.findByText('Recording scheduled')).toBeOnTheScreen();
  });
});

describe('a running recording', () => {
  it('moves to Finished when it is stopped', async () => {
    const running = createRecording({ title: 'Cup Night', start: getNowSeconds() - 600 });
    await openRecordings('Upcoming 1', { recordings: [running] });

    await chooseFromMenu('Cup Night', 'Stop recording');
    await screen.findByText('What has been recorded so far is kept.');
    await press('Stop recording');

    expect(await screen.findByRole('tab', { name: 'Finished 1' })).toBeOnTheScreen();
  });
});

describe('a scheduled recording', () => {
  async function openDetail(data: Partial<StandInData> = {}) {
    const { server } = await openRecordings('Upcoming 1', { recordings: [scheduled], ...data });
    await press('Evening News');
    return server;
  }

  async function confirmCancellation() {
    await press('Cancel recording');
    await screen.findByText('Cancel the recording of “Evening News”?');
    await press('Cancel recording');
  }

  it('returns to the list when it is cancelled', async () => {
    await openDetail();

    await confirmCancellation();

    expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
  });

  it('is not cancelled once it has finished', async () => {
    const server = await openDetail();
    server.state.recordings = [{ ...scheduled, state: 'completed', fileSizeBytes: 1000 }];

    await confirmCancellation();

    expect(await screen.findByText('This recording has changed')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it.each([
    ['Start early', 'startExtraMinutes'],
    ['End late', 'stopExtraMinutes'],
  ])('saves the option %s', async (option, field) => {
    const server = await openDetail();

    await press(option);
    await press('10 min', 'radio');

    await screen.findByText('Times saved');
    expect(server.state.recordings).toMatchObject([{ [field]: 10 }]);
  });

  it('moves to another airing in one step', async () => {
    const server = await openDetail();

    await press(/^Move to /);

    await screen.findByText('Recording moved');
    expect(server.state.recordings).toMatchObject([{ eventId: repeat.eventId }]);
  });

  it('asks before it moves to a different episode', async () => {
    await openDetail({
      recordings: [{ ...scheduled, seasonNumber: 1, episodeNumber: 1 }],
      events: [event, { ...repeat, seasonNumber: 1, episodeNumber: 2 }],
    });

    await press(/^Move to /);

    expect(await screen.findByText('Move to a different episode?')).toBeOnTheScreen();
  });
});

describe('a series rule', () => {
  async function requestDeletion() {
    const rule = createSeriesRule({ title: 'Evening News' });
    const recordings = [event, repeat].map(airing =>
      createRecordingOfEvent(airing, { seriesRuleUuid: rule.uuid }),
    );
    await openRecordings('Upcoming 2', { recordings, seriesRules: [rule] });
    await press('Series recordings');
    await press('Delete series Evening News');
  }

  it('says how many scheduled recordings its deletion cancels', async () => {
    await requestDeletion();

    expect(await screen.findByText(/^2 scheduled recordings will be cancelled/)).toBeOnTheScreen();
  });

  it('is deleted together with its scheduled recordings', async () => {
    await requestDeletion();

    await press('Delete series');

    await screen.findByRole('tab', { name: 'Upcoming 0' });
    expect(screen.queryByText('Series recordings')).toBeNull();
  });
});
