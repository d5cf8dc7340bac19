import { press, renderApp } from '@test/support/renderApp';
import { fillFirstServer } from '@test/support/serverSteps';
import { startTestServer } from '@test/support/startTestServer';
import { screen } from '@testing-library/react-native';

async function fillOldServer() {
  const server = await startTestServer({ version: '3.0' });
  const app = await renderApp();
  await fillFirstServer(server.url);
  return app;
}

it('blocks Save after Test finds version 3.0', async () => {
  await fillOldServer();

  await press('Test');

  expect(await screen.findByText('Server version not supported')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('saves nothing when Save is pressed without Test', async () => {
  const { services } = await fillOldServer();

  await press('Save');

  await screen.findByText('Server version not supported');
  expect(await services.database.servers.getAll()).toEqual([]);
});

it('applies the version gate to a saved server on first contact', async () => {
  await renderApp({ server: await startTestServer({ version: '3.0' }) });

  expect(await screen.findByText('Server version not supported')).toBeVisible();
});
