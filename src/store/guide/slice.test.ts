import { guideSlice, guideWindowOpened, guideWindowSettled } from './slice';

const FAILURE = { kind: 'timeout' } as const;

function openWindow(channelUuids: string[]) {
  return guideWindowOpened({ id: 'window', areas: [{ channelUuids, start: 0, stop: 1 }] });
}

function moveFailedWindow(channelUuids: string[]) {
  const actions = [
    openWindow(['one', 'two']),
    guideWindowSettled({ id: 'window', failure: FAILURE }),
    openWindow(channelUuids),
  ];
  return actions.reduce(guideSlice.reducer, guideSlice.getInitialState()).windows.window;
}

it('keeps the failure of a window that still has one of its channels', () => {
  expect(moveFailedWindow(['two'])).toMatchObject({ isLoading: true, failure: FAILURE });
});

it('clears the failure of a window that moves to other channels', () => {
  expect(moveFailedWindow(['three'])?.failure).toBeUndefined();
});
