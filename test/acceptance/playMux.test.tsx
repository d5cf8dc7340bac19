import { createMux, createNetwork, generateData } from '@test/standInServer';
import {
  launchApp,
  openTab,
  press,
  pullToRefresh,
  TABLET_WINDOW,
  typeText,
} from '@test/support/renderApp';
import { renderMuxes } from '@test/support/statusSteps';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const SEARCH_LABEL = 'Search muxes';

const aerial = createNetwork({ name: 'Aerial' });
const dish = createNetwork({ name: 'Dish' });
const terrestrialMux = createMux({ networkUuid: aerial.uuid });
const satelliteMux = createMux({
  networkUuid: dish.uuid,
  name: '11493.75H',
  deliverySystem: 'DVB-S2',
  frequency: 11_493_750,
  enabled: 'disabled',
  scanState: 'active',
  scanResult: 'failed',
});
const data = { networks: [aerial, dish], muxes: [terrestrialMux, satelliteMux] };

it.each(['4.3', '3.4'] as const)('streams a tapped mux from /stream/mux on %s', async version => {
  const { app } = await renderMuxes({ version, data });

  await press(/^506 MHz/);
  await press('Watch here');

  await waitFor(() => expect(app.videoEngines.streams).toHaveLength(1));
  const streamUrl = new URL(app.videoEngines.streams[0]?.props.source.url ?? '');
  expect(streamUrl.pathname).toBe(`/stream/mux/${terrestrialMux.uuid}`);
});

it('shows the frequency, enabled flag, scan state and scan result of a mux', async () => {
  await renderMuxes({ data });

  const name = /^11\.494 GHz H · Disabled · Scanning · Scan failed/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('collapses a network', async () => {
  await renderMuxes({ data });

  await press(/^Aerial/);

  await waitFor(() => expect(screen.queryByText('506 MHz')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: /^Aerial/ })).toBeCollapsed();
});

it('finds a mux in a collapsed network', async () => {
  await renderMuxes({ data });
  await press(/^Aerial/);

  await typeText(SEARCH_LABEL, '506');

  expect(await screen.findByText('506 MHz')).toBeOnTheScreen();
  expect(screen.getAllByTestId('muxRow')).toHaveLength(1);
});

it('shows the selected mux beside the list in a wide window, and plays it from there', async () => {
  await renderMuxes({ data }, { window: TABLET_WINDOW });

  await press(/^11\.494 GHz H/);
  await screen.findByRole('heading', { name: '11.494 GHz H' });
  await press('Play');

  expect(await screen.findByRole('button', { name: 'Watch here' })).toBeOnTheScreen();
});

it('mounts only the visible rows of 3,000 muxes', async () => {
  await renderMuxes({ data: generateData({ channelCount: 1, dayCount: 1, muxCount: 3000 }) });
  const networkRows = await screen.findAllByRole('button', { name: /300 muxes/ });
  expect(networkRows).toHaveLength(10);

  networkRows.reverse().forEach(row => fireEvent.press(row));

  expect((await screen.findAllByTestId('muxRow')).length).toBeLessThan(50);
});

it('lists the cached muxes when the app starts offline', async () => {
  const { server, app } = await renderMuxes({ data });
  await screen.findByText('506 MHz');
  app.quit();
  server.configure({ isOff: true });

  await launchApp(app);
  await openTab('Status');
  await press('Muxes');

  expect(await screen.findByText('506 MHz')).toBeOnTheScreen();
  expect(await screen.findByText(/^Showing the list from/)).toBeOnTheScreen();
});

it('explains a refusal instead of listing the muxes', async () => {
  const { server } = await renderMuxes({ data });
  await screen.findByText('506 MHz');
  server.configure({ rights: { admin: ['webInterface', 'streaming'] } });

  pullToRefresh();

  expect(await screen.findByText('Muxes are for administrators')).toBeOnTheScreen();
});
