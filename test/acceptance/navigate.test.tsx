import { renderPlayerApp } from '@test/support/playerSteps';
import { press, openTab, renderApp, resizeWindow, TABLET_WINDOW } from '@test/support/renderApp';
import { startTestServer } from '@test/support/startTestServer';
import { act, fireEvent, screen } from '@testing-library/react-native';

it('keeps the selected tab when the window becomes wide', async () => {
  await renderApp({ server: await startTestServer() });
  await openTab('Search');

  resizeWindow(TABLET_WINDOW);

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

it('offers Settings in the navigation rail', async () => {
  await renderApp({ server: await startTestServer(), window: TABLET_WINDOW });

  await openTab('Settings');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

it('closes one screen on a double tap on Back', async () => {
  await renderPlayerApp();
  await press(/Aurora One · Night Train/);
  await press(/Night Train/);
  const backButton = await screen.findByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(screen.getByRole('heading', { name: /Aurora One/ })).toBeOnTheScreen();
});
