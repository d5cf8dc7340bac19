import type { StandInServer } from '@test/standInServer';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions, RefreshControl } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/AppServices';
import { type AppRuntime, startRuntime } from '@/store';

import { addCleanup } from './addCleanup';
import {
  createTestDevice,
  saveActiveServer,
  type SavedServerOptions,
  type TestDevice,
} from './createTestDevice';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1194, height: 834 };

export interface RenderedApp extends TestDevice {
  runtime: AppRuntime;
  /** Closes the app. Its device keeps the stored data for the next `launchApp`. */
  quit(): void;
}

interface RenderAppOptions extends SavedServerOptions {
  /** The active server. Without it the app starts as a fresh install. */
  server?: StandInServer;
  services?: Partial<AppServices>;
  window?: typeof PHONE_WINDOW;
}

/** Starts the whole app on a new device. */
export async function renderApp({
  server,
  services,
  window,
  ...serverOptions
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const device = await createTestDevice(services);
  if (server) {
    await saveActiveServer(device, server, serverOptions);
  }
  return launchApp(device, window);
}

/** Starts the app on `device`. The test fails if it leaves an entry in `reportedErrors`. */
export async function launchApp(device: TestDevice, window = PHONE_WINDOW): Promise<RenderedApp> {
  // Responses and timers update a running app at any time, so no act() call can contain them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  resizeWindow(window);
  const runtime = startRuntime(device.services);
  const view = render(<App runtime={runtime} />);
  let isRunning = true;

  function quit(): void {
    if (isRunning) {
      isRunning = false;
      view.unmount();
      runtime.stop();
    }
  }

  addCleanup(() => expect(device.reportedErrors).toEqual([]));
  addCleanup(quit);
  await waitFor(() => expect(runtime.store.getState().lifecycle.startup).not.toBe('loading'));
  return { ...device, runtime, quit };
}

export function resizeWindow(size: typeof PHONE_WINDOW): void {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export function changeAppState(appState: AppStateStatus): void {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([type, listener]) => type === 'change' && listener(appState)));
}

/** Waits for the control and presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function openTab(name: string): Promise<void> {
  return press(name, 'tab');
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  await act(async () => fireEvent(input, 'blur'));
}

/** Pulls the list that was mounted last. */
export function pullToRefresh(): void {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
}
