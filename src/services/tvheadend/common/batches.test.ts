import { convertInBatches } from './batches';

const ROWS = Array.from({ length: 1200 }, (_, index) => index);

describe('convertInBatches', () => {
  it('converts every row in order', async () => {
    expect(await convertInBatches(ROWS, rows => rows.map(String))).toEqual(ROWS.map(String));
  });

  it('lets a timer run before the last row of a long list', async () => {
    let hasTimerRun = false;
    setTimeout(() => (hasTimerRun = true), 0);

    const timerStates = await convertInBatches(ROWS, rows => rows.map(() => hasTimerRun));

    expect(timerStates.at(-1)).toBe(true);
  });
});
