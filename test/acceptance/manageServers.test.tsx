import { WRONG_PASSWORD } from '@dev/credentials';
import { createChannel, createEvent, createRecording, getNowSeconds } from '@test/standInServer';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { openPlaySheet } from '@test/support/openPlaySheet';
import { playChannel, pressControl } from '@test/support/playerSteps';
import {
  changeAppState,
  launchApp,
  press,
  pullToRefresh,
  renderApp,
  typeText,
} from '@test/support/renderApp';
import { fillServerForm, openServers } from '@test/support/serverSteps';
import { startTestServer } from '@test/support/startTestServer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

function startServerWithChannel(name) {
  const channel = createChannel({ name });
  const events = [createEvent({ channelUuid: channel.uuid, start: getNowSeconds() - 60 })];
  return startTestServer({
    data: { channels: [channel], events, recordings: [createRecording()] },
  });
}

function findChannel(name) {
  return screen.findByRole('button', { name: `Play ${name}` });
}

it('returns to Servers after saving a second server', async () => {
  const secondServer = await startServerWithChannel('Kite');
  await renderApp({ server: await startServerWithChannel('Terra') });
  await openServers();
  await press('Add server');
  await fillServerForm('Cabin', secondServer.url);

  await press('Save');

  expect(await screen.findByRole('button', { name: /^Cabin, / })).not.toBeSelected();
});

it('shows only the channels of the server that was chosen', async () => {
  const device = await createTestDevice();
  await saveActiveServer(device, await startServerWithChannel('Kite'), { name: 'Cabin' });
  await saveActiveServer(device, await startServerWithChannel('Terra'));
  await launchApp(device);
  await findChannel('Terra');
  await openServers();

  await press(/^Cabin, /);

  await findChannel('Kite');
  expect(screen.queryByRole('button', { name: 'Play Terra' })).toBeNull();
});

it('lists the last status of a server that is no longer the active one', async () => {
  const device = await createTestDevice();
  await saveActiveServer(device, await startServerWithChannel('Kite'), { name: 'Cabin' });
  await saveActiveServer(device, await startTestServer({ isOff: true }));
  await launchApp(device);
  await screen.findByRole('button', { name: 'Retry' });
  await openServers();
  await press(/^Cabin, /);
  await findChannel('Kite');

  await openServers();

  expect(
    await screen.findByRole('button', { name: /^Living room, .*, Unreachable$/ }),
  ).toBeVisible();
});

it('opens the form from the swipe action of a row', async () => {
  await renderApp({ server: await startServerWithChannel('Terra') });
  await openServers();

  fireEvent.press(await screen.findByText('Edit', { includeHiddenElements: true }));

  expect(await screen.findByDisplayValue('Living room')).toBeVisible();
});

it('removes every stored row and the password of a deleted server', async () => {
  const { sqlite, passwords } = await renderApp({ server: await startServerWithChannel('Terra') });
  await press(/Terra · Evening News/);
  await press('Add to favourites');
  await press('Back');
  await openServers();
  await press('Options for Living room');
  await press('Delete');

  await screen.findByText('Delete “Living room”?');
  await press('Delete');

  await screen.findByText('“Living room” deleted');
  const tableNames = sqlite
    .exec("SELECT name FROM sqlite_schema WHERE type = 'table'")[0]
    .values.flat();
  expect(tableNames.filter(name => sqlite.exec(`SELECT 1 FROM ${name}`).length > 0)).toEqual([]);
  expect(passwords.size).toBe(0);
});

it('replaces the Play sheet by the server form when the login is rejected', async () => {
  const channel = createChannel({ name: 'Terra', number: 5 });
  const server = await startTestServer({ data: { channels: [channel] } });
  await renderApp({ server });
  await openPlaySheet(channel);
  server.configure({ passwords: { admin: WRONG_PASSWORD } });

  await press('Share link');

  await screen.findByText('Edit server');
  expect(screen.queryByText('Watch here', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

describe('after the password has changed on the server', () => {
  async function changePassword() {
    const server = await startServerWithChannel('Terra');
    await renderApp({ server });
    await findChannel('Terra');
    server.configure({ passwords: { admin: WRONG_PASSWORD } });
    pullToRefresh();
    await screen.findByText('Edit server');
  }

  it('opens the server form with the cause', async () => {
    await changePassword();

    expect(await screen.findByText(/password is wrong/)).toBeVisible();
  });

  it('reconnects when the new password is saved', async () => {
    await changePassword();
    await typeText('Password', WRONG_PASSWORD);

    await press('Save');

    await waitFor(async () => expect(await findChannel('Terra')).toBeEnabled());
  });

  it('offers Sign in on the banner once the form is closed', async () => {
    await changePassword();
    await screen.findByLabelText('Password');

    await press('Back');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

it('keeps the form of another server apart from the form of a rejected login', async () => {
  const device = await createTestDevice();
  const server = await startServerWithChannel('Terra');
  await saveActiveServer(device, await startServerWithChannel('Kite'), { name: 'Cabin' });
  await saveActiveServer(device, server);
  await launchApp(device);
  await findChannel('Terra');
  await openServers();
  await press('Options for Cabin');
  await press('Edit');
  await screen.findByDisplayValue('Cabin');
  server.configure({ passwords: { admin: WRONG_PASSWORD } });

  changeAppState('background');
  changeAppState('active');

  expect(await screen.findByDisplayValue('Living room')).toBeVisible();
});

it('does not restart the player after the server has been edited above it', async () => {
  const { server } = await playChannel();
  server.configure({ passwords: { admin: WRONG_PASSWORD } });
  pressControl('Next channel');
  await typeText('Password', WRONG_PASSWORD);

  await press('Save');

  expect(await screen.findByRole('tab', { name: 'Channels' })).toBeSelected();
});
