import { MEDIA_CENTRE_LOGIN, WRONG_PASSWORD } from '@dev/credentials';
import { createTestDevice, saveActiveServer } from '@test/support/createTestDevice';
import { launchApp, press, typeText } from '@test/support/renderApp';
import { saveTestMediaCentre, startTestMediaCentre } from '@test/support/startTestMediaCentre';
import { startTestServer } from '@test/support/startTestServer';
import { screen } from '@testing-library/react-native';

async function renderSettings({ hasSavedMediaCentre }: { hasSavedMediaCentre: boolean }) {
  const kodi = await startTestMediaCentre({ login: MEDIA_CENTRE_LOGIN });
  const device = await createTestDevice();
  await saveActiveServer(device, await startTestServer());
  if (hasSavedMediaCentre) {
    await saveTestMediaCentre(device, kodi, MEDIA_CENTRE_LOGIN);
  }
  const app = await launchApp(device);
  await press('Settings');
  return { ...app, kodi };
}

describe('a new media centre', () => {
  async function fillForm() {
    const app = await renderSettings({ hasSavedMediaCentre: false });
    await press('Add media centre');
    await typeText('Name', 'Bedroom Kodi');
    await typeText('Host', `http://${app.kodi.host}:${app.kodi.port}/#home`);
    await typeText('Password', MEDIA_CENTRE_LOGIN.password);
    return app;
  }

  it('shows the Kodi version when a pasted address is tested', async () => {
    await fillForm();

    await press('Test');

    expect(await screen.findByText('Kodi 20.1')).toBeOnTheScreen();
  });

  it('removes the test result when the login changes', async () => {
    await fillForm();
    await press('Test');
    await screen.findByText('Connected');

    await typeText('Password', WRONG_PASSWORD);

    expect(screen.queryByText('Connected')).not.toBeOnTheScreen();
  });

  it('is listed after Save', async () => {
    await fillForm();

    await press('Save');

    expect(await screen.findByRole('button', { name: 'Bedroom Kodi' })).toBeOnTheScreen();
  });

  it('has its password only in the secret store', async () => {
    const { passwords, sqlite, runtime } = await fillForm();

    await press('Save');
    await screen.findByText('“Bedroom Kodi” saved');

    expect([...passwords.values()]).toContain(MEDIA_CENTRE_LOGIN.password);
    const storedData = [sqlite.exec('SELECT * FROM media_centres'), runtime.store.getState()];
    expect(JSON.stringify(storedData)).not.toContain(MEDIA_CENTRE_LOGIN.password);
  });

  it('is not saved with an invalid port', async () => {
    const { services } = await fillForm();
    await typeText('Port', '70000');

    await press('Save');

    expect(await screen.findByText(/65535/)).toBeOnTheScreen();
    expect(await services.database.mediaCentres.getAll()).toEqual([]);
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await fillForm();

    await press('Back');
    await press('Keep editing');

    expect(await screen.findByDisplayValue('Bedroom Kodi')).toBeOnTheScreen();
  });

  it('stays in the form when it cannot be stored', async () => {
    const { services, reportedErrors } = await fillForm();
    jest.spyOn(services.database.mediaCentres, 'save').mockRejectedValue(new Error('Disk full'));

    await press('Save');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bedroom Kodi')).toBeOnTheScreen();
    expect(reportedErrors.splice(0)).toHaveLength(1);
  });
});

describe('a saved media centre', () => {
  it('is tested with its stored password', async () => {
    await renderSettings({ hasSavedMediaCentre: true });

    await press('Options for Bedroom Kodi');
    await press('Test');

    expect(await screen.findByText('Kodi 20.1')).toBeOnTheScreen();
  });

  it('keeps its password when it is renamed', async () => {
    const { services } = await renderSettings({ hasSavedMediaCentre: true });
    await press('Bedroom Kodi');
    await typeText('Name', 'Attic Kodi');

    await press('Save');
    await screen.findByRole('button', { name: 'Attic Kodi' });

    const [mediaCentre] = await services.database.mediaCentres.getAll();
    expect(await services.secrets.getPassword(mediaCentre!.id)).toBe(MEDIA_CENTRE_LOGIN.password);
  });

  it('is deleted with its password after a confirmation', async () => {
    const { services, passwords } = await renderSettings({ hasSavedMediaCentre: true });
    await press('Options for Bedroom Kodi');
    await press('Delete');
    await screen.findByText('Delete “Bedroom Kodi”?');

    await press('Delete');
    await screen.findByText('“Bedroom Kodi” deleted');

    expect(await services.database.mediaCentres.getAll()).toEqual([]);
    expect([...passwords.values()]).not.toContain(MEDIA_CENTRE_LOGIN.password);
  });

  it('stays when the deletion is cancelled', async () => {
    await renderSettings({ hasSavedMediaCentre: true });
    await press('Options for Bedroom Kodi');
    await press('Delete');

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Bedroom Kodi' })).toBeOnTheScreen();
  });
});
