import { generateData } from '@test/standInServer';
import {
  findCell,
  findGrid,
  openGuide,
  scrollToHour,
  scrollToRow,
  TIMELINE_START,
} from '@test/support/guideSteps';
import type { RenderedApp } from '@test/support/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getUnixTime } from 'date-fns';

import { isRangeLoaded } from '@/models/guide';
import { selectChannelGuide } from '@/store/guide/selectors';
import { clockTicked } from '@/store/lifecycle/slice';
import { settingsChanged } from '@/store/settings/slice';

const START_SECONDS = getUnixTime(TIMELINE_START);

async function openGeneratedGuide(channelCount: number, epgDays: number) {
  // The programmes depend on the generated size, so every test generates the same one.
  const data = generateData({ channelCount: 2000, dayCount: 14, nowSeconds: START_SECONDS });
  const channels = data.channels.slice(0, channelCount);
  const { app } = await openGuide({ data: { ...data, channels } });
  act(() => void app.runtime.store.dispatch(settingsChanged({ epgDays })));
  await findCell(/^Schedule for 1\s/);
  await waitForWindows(app);
  return app;
}

/** Resolves when every area of every open window is in the store. */
async function waitForWindows({ runtime }: RenderedApp) {
  await waitFor(() => {
    const state = runtime.store.getState();
    const areas = Object.values(state.guide.windows).flatMap(window => window.areas);
    const isLoaded = areas.every(area =>
      area.channelUuids.every(uuid => isRangeLoaded(selectChannelGuide(state, uuid), area)),
    );
    expect(isLoaded).toBe(true);
  });
  await act(async () => undefined);
}

async function countUsage({ runtime }: RenderedApp) {
  const grid = await findGrid();
  const guides = Object.values(runtime.store.getState().guide.channels);
  return {
    rowCount: grid.getAllByTestId('guide-row').length,
    cellCount: grid.getAllByLabelText(/\d\d:\d\d – /).length,
    storedEventCount: guides.flatMap(guide => guide.events).length,
  };
}

it('mounts and stores as much for 2,000 channels and 14 days as for 100 and 2', async () => {
  const smallApp = await openGeneratedGuide(100, 2);
  const smallUsage = await countUsage(smallApp);
  smallApp.quit();

  const largeApp = await openGeneratedGuide(2000, 14);

  expect(await countUsage(largeApp)).toEqual(smallUsage);
});

it('releases the rows, cells and events that were scrolled past', async () => {
  const app = await openGeneratedGuide(2000, 14);

  for (const step of [1, 2, 3, 4]) {
    scrollToRow(step * 490);
    scrollToHour(step * 78);
    await waitForWindows(app);
  }

  const { rowCount, cellCount, storedEventCount } = await countUsage(app);
  expect(await findCell(/^Schedule for 1961\s/)).toBeOnTheScreen();
  expect(rowCount).toBeLessThanOrEqual(25);
  expect(cellCount).toBeLessThan(250);
  expect(storedEventCount).toBeLessThan(1000);
});

it('re-renders only the time line and its label on a clock tick', async () => {
  const { runtime } = await openGeneratedGuide(2000, 14);
  const dispatchTick = (seconds: number) =>
    act(() => void runtime.store.dispatch(clockTicked(START_SECONDS + seconds)));
  const getView = (testID: string) => screen.getByTestId(testID, { includeHiddenElements: true });
  const listViews = () =>
    ['guide-ruler', 'guide-vertical-scroll'].flatMap(testID =>
      getView(testID).findAll(node => typeof node.type === 'string'),
    );
  dispatchTick(38 * 60 + 10);
  const labelViews = new Set(getView('guide-time-label').findAll(() => true));
  // A view gets a new props object whenever the component that returns it renders.
  const previousProps = new Set(listViews().map(view => view.props));

  dispatchTick(38 * 60 + 20);

  const renderedViews = listViews().filter(
    view => !previousProps.has(view.props) && !labelViews.has(view),
  );
  expect(renderedViews.map(view => view.props.testID)).toEqual(['guide-time-line']);
});
