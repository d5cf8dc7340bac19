import { generateData } from '@test/standInServer';
import { findGrid } from '@test/support/guideSteps';
import { openTab, renderApp } from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { screen } from '@testing-library/react-native';

async function countMountedRows(channelCount: number) {
  const server = await startTestServer({ data: generateData({ channelCount, dayCount: 1 }) });
  const app = await renderApp({ server });
  const listRowCount = (await screen.findAllByRole('button', { name: /^Play / })).length;
  await openTab('Guide');
  const guideRowCount = (await findGrid()).getAllByTestId('guide-row').length;
  app.quit();
  return { listRowCount, guideRowCount };
}

it('mounts as many rows in Channels and the Guide for 5,000 channels as for 500', async () => {
  const rowCounts = await countMountedRows(500);

  expect(await countMountedRows(5000)).toEqual(rowCounts);
});
