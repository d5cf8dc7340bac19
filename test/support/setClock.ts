import { addCleanup } from './addCleanup';

/** Moves `Date.now` to `time` until the end of the test. The clock and all timers keep running. */
export function setClock(time: Date): void {
  const offsetMs = time.getTime() - performance.now();
  const spy = jest.spyOn(Date, 'now');
  spy.mockImplementation(() => Math.floor(performance.now() + offsetMs));
  addCleanup(() => spy.mockRestore());
}
