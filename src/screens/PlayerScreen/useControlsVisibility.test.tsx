import { act, renderHook } from '@testing-library/react-native';

import { CONTROLS_HIDE_DELAY_MS } from '@/configs/playback';

import { useControlsVisibility } from './useControlsVisibility';

function advanceTime(delayFraction) {
  act(() => jest.advanceTimersByTime(CONTROLS_HIDE_DELAY_MS * delayFraction));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides the controls after the delay', () => {
  const { result } = renderHook(() => useControlsVisibility(true));

  advanceTime(1);

  expect(result.current.isVisible).toBe(false);
});

it('restarts the delay on each use of the controls', () => {
  const { result } = renderHook(() => useControlsVisibility(true));

  advanceTime(0.75);
  act(() => result.current.show());
  advanceTime(0.75);

  expect(result.current.isVisible).toBe(true);
});

it('keeps the controls visible after showIndefinitely', () => {
  const { result } = renderHook(() => useControlsVisibility(true));

  act(() => result.current.showIndefinitely());
  advanceTime(10);

  expect(result.current.isVisible).toBe(true);
});

it('shows hidden controls when playback stops', () => {
  const { result, rerender } = renderHook(useControlsVisibility, { initialProps: true });
  advanceTime(1);

  rerender(false);

  expect(result.current.isVisible).toBe(true);
});
