import {
  createChannel,
  createEvent,
  createRecording,
  getNowSeconds,
  type StandInData,
  type StandInOptions,
  type StandInRecording,
  type StandInServer,
} from '@test/standInServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { VideoEvent } from '@/models/video';

import type { FakeStream } from './createFakeVideoEngines';
import { openTab, press, renderApp, type RenderedApp } from './renderApp';
import { startTestServer } from './startTestServer';

export const LANDSCAPE_WINDOW = { width: 844, height: 390 };

export const CHANNELS = [
  createChannel({ name: 'Aurora One', number: 1 }),
  createChannel({ name: 'Borealis', number: 2 }),
  createChannel({ name: 'Cirrus', number: 3 }),
] as const;

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]> & { standIn?: StandInOptions };

export interface PlayerApp extends RenderedApp {
  server: StandInServer;
}

/** Starts the app on a server with `CHANNELS`, of which the first is showing "Night Train". */
export async function renderPlayerApp({
  standIn,
  ...options
}: AppOptions = {}): Promise<PlayerApp> {
  const start = getNowSeconds() - 600;
  const events = [createEvent({ channelUuid: CHANNELS[0].uuid, title: 'Night Train', start })];
  const data: Partial<StandInData> = { channels: [...CHANNELS], events, ...standIn?.data };
  const server = await startTestServer({ ...standIn, data });
  return { ...(await renderApp({ ...options, server })), server };
}

/** Plays the first of `CHANNELS`. */
export async function playChannel(
  options?: AppOptions,
): Promise<PlayerApp & { stream: FakeStream }> {
  const app = await renderPlayerApp(options);
  await screen.findByText('Night Train');
  await press('Play Aurora One');
  const stream = await waitForStream(app);
  emitVideoEvents(stream, { type: 'playing' });
  return { ...app, stream };
}

/** Taps a finished recording in the Recordings tab. */
export async function openRecording(
  overrides: Partial<StandInRecording> = {},
  options: AppOptions = {},
): Promise<PlayerApp & { recording: StandInRecording }> {
  const recording = createRecording(overrides);
  const standIn = { ...options.standIn, data: { recordings: [recording] } };
  const app = await renderPlayerApp({ ...options, standIn });
  await openTab('Recordings');
  await press(`Play ${recording.title}`);
  return { ...app, recording };
}

/** `index` counts every stream that the app has opened. */
export function waitForStream({ videoEngines }: RenderedApp, index = 0): Promise<FakeStream> {
  return waitFor(() => {
    const stream = videoEngines.streams[index];
    if (!stream) {
      throw new Error(`Stream ${index} was not opened`);
    }
    return stream;
  });
}

export function emitVideoEvents(stream: FakeStream, ...events: VideoEvent[]): void {
  events.forEach(event => act(() => stream.props.onEvent(event)));
}

/** Shows the controls first, because they hide after a real-time delay. */
function getControl(name: string) {
  const showButton = screen.queryByRole('button', { name: 'Show controls' });
  if (showButton) {
    fireEvent.press(showButton);
  }
  return screen.getByRole('button', { name });
}

export function findControl(name: string) {
  return waitFor(() => getControl(name));
}

export function pressControl(name: string): void {
  fireEvent.press(getControl(name));
}
