import { createChannel, createEvent, type StandInOptions } from '@test/standInServer';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { addMinutes, getUnixTime } from 'date-fns';
import { Dimensions } from 'react-native';

import { SECONDS_PER_HOUR } from '@/configs/time';
import { calculateMetrics } from '@/screens/GuideScreen/geometry';

import { changeAppState, openTab, type PHONE_WINDOW, renderApp } from './renderApp';
import { setClock } from './setClock';
import { startTestServer } from './startTestServer';

/** The timeline starts here, 37 minutes before the clock of each test. It is a Monday. */
export const TIMELINE_START = new Date(2027, 0, 11, 14, 0);

export const GUIDE_CHANNEL = createChannel({ name: 'Aurora One', number: 1 });

export const EPG_PATH = '/api/epg';

/** The times are minutes after TIMELINE_START. */
export function createGuideEvent(
  title: string,
  startMinute: number,
  stopMinute: number,
  channel = GUIDE_CHANNEL,
) {
  return createEvent({
    channelUuid: channel.uuid,
    title,
    start: getUnixTime(addMinutes(TIMELINE_START, startMinute)),
    stop: getUnixTime(addMinutes(TIMELINE_START, stopMinute)),
  });
}

export function startGuideServer({ data, ...options }: StandInOptions = {}) {
  setClock(addMinutes(TIMELINE_START, 37));
  return startTestServer({ data: { channels: [GUIDE_CHANNEL], ...data }, ...options });
}

export async function openGuide(options?: StandInOptions, window?: typeof PHONE_WINDOW) {
  const server = await startGuideServer(options);
  const app = await renderApp({ server, window });
  await openTab('Guide');
  return { server, app };
}

/** Queries within the rows and the channel column, which is much faster than within the app. */
export async function findGrid() {
  return within(await screen.findByTestId('guide-vertical-scroll'));
}

/** The label of a cell is `<title>, <times>, <channel>` and then its day and states. */
export async function findCell(label: string | RegExp) {
  return (await findGrid()).findByLabelText(label, { exact: false });
}

function getMetrics() {
  const { width, height, fontScale } = Dimensions.get('window');
  return calculateMetrics(Math.min(width, height) >= 600, fontScale);
}

export function scrollToHour(hourOffset: number): void {
  const x = hourOffset * SECONDS_PER_HOUR * getMetrics().pointsPerSecond;
  fireEvent.scroll(screen.getByTestId('guide-horizontal-scroll'), {
    nativeEvent: { contentOffset: { x, y: 0 } },
  });
}

export function scrollToRow(rowIndex: number): void {
  fireEvent.scroll(screen.getByTestId('guide-vertical-scroll'), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * getMetrics().rowHeight } },
  });
}

/** Keeps the app in the background until `minuteOffset` minutes after TIMELINE_START. */
export function returnToAppAt(minuteOffset: number): void {
  changeAppState('background');
  setClock(addMinutes(TIMELINE_START, minuteOffset));
  changeAppState('active');
}
