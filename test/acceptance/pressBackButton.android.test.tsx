import { createChannel } from '@test/standInServer';
import { openPlaySheet } from '@test/support/openPlaySheet';
import { openTab, press, renderApp, typeText } from '@test/support/renderApp';
import { openServers } from '@test/support/serverSteps';
import { startTestServer } from '@test/support/startTestServer';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const CHANNEL = createChannel({ name: 'Terra', number: 5 });

function pressBackButton() {
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
  await renderApp({ server: await startTestServer({ data: { channels: [CHANNEL] } }) });
});

it('closes the channel search', async () => {
  await press('Search channels');

  pressBackButton();

  expect(screen.queryByLabelText('Channel name or number')).not.toBeOnTheScreen();
});

it('leaves a pushed screen before it closes the search below it', async () => {
  await press('Search channels');
  await press('Settings');

  pressBackButton();

  expect(screen.getByLabelText('Channel name or number')).toBeVisible();
});

it('closes the Play sheet', async () => {
  await openPlaySheet(CHANNEL);

  pressBackButton();

  expect(screen.queryByRole('button', { name: 'Watch here' })).not.toBeOnTheScreen();
});

it('closes a dialog and keeps the screen below it', async () => {
  await openTab('Guide');
  await press('Filter channels');

  pressBackButton();

  expect(screen.queryByText('All channels')).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Guide' })).toBeSelected();
});

it('asks before it discards a changed form', async () => {
  await openServers();
  await press('Add server');
  await typeText('Name', 'Cabin');

  pressBackButton();

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
});
