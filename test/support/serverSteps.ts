import { TEST_LOGINS, type TestLogin } from '@dev/credentials';

import { press, typeText } from './renderApp';

/** Opens the server form of a fresh install and fills it in. */
export async function fillFirstServer(address: string, login?: TestLogin): Promise<void> {
  await press('Add your TV server');
  await fillServerForm('Living room', address, login);
}

export async function fillServerForm(
  name: string,
  address: string,
  login: TestLogin = TEST_LOGINS.viewer,
): Promise<void> {
  await typeText('Name', name);
  await typeText('Host', address);
  await typeText('Username', login.username);
  await typeText('Password', login.password);
}

export function openServers(): Promise<void> {
  return press(/Switch server$/);
}
