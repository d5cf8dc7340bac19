import { TEST_LOGINS } from '@dev/credentials';
import { createInput, createSubscription, type StandInServer } from '@test/standInServer';
import { openTab, press, pullToRefresh } from '@test/support/renderApp';
import { renderStatus, waitForLogPoll } from '@test/support/statusSteps';
import { screen, waitFor } from '@testing-library/react-native';

const DISK_SPACE = { freeBytes: 1.7e12, totalBytes: 4e12 };
const ADMIN_EXPLANATION = 'The rest is for administrators';

function listStatusRequests(server: StandInServer) {
  return server.requests.filter(({ path }) => path.startsWith('/api/status/'));
}

describe('server summary', () => {
  it('shows the version and the disk space', async () => {
    await renderStatus({ data: { diskSpace: DISK_SPACE } });

    expect(await screen.findByText('1.7 TB')).toBeOnTheScreen();
    expect(screen.getByText('Tvheadend 4.3')).toBeOnTheScreen();
  });

  it('has no disk space where the server does not report it', async () => {
    await renderStatus({ version: '4.0' });

    expect(await screen.findByText(/^Tvheadend 4\.0/)).toBeOnTheScreen();
    expect(screen.queryByText('Free space')).not.toBeOnTheScreen();
  });
});

describe('tuners', () => {
  it.each([
    [
      'decibel',
      { signal: -48_500, signalScale: 2, snr: 31_200, snrScale: 2 },
      '-48.5 dBm',
      '31.2 dB',
    ],
    ['relative', { signal: 56_360, signalScale: 1, snr: 32_768, snrScale: 1 }, '86%', '50%'],
  ] as const)(
    'shows a %s scale in its unit',
    async (_scale, values, expectedSignal, expectedSnr) => {
      await renderStatus({ data: { inputs: [createInput(values)] } });

      expect(await screen.findByText(expectedSignal)).toBeOnTheScreen();
      expect(screen.getByText(expectedSnr)).toBeOnTheScreen();
    },
  );

  it('shows no meters for an IPTV input', async () => {
    const input = createInput({
      name: 'IPTV #1',
      stream: 'Webcam in Streams',
      signalScale: 0,
      snrScale: 0,
    });
    await renderStatus({ data: { inputs: [input] } });

    expect(await screen.findByText('Webcam in Streams · 4.8 Mb/s')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Signal|SNR)$/)).not.toBeOnTheScreen();
  });

  it('shows an idle tuner without its last measurements', async () => {
    await renderStatus({ data: { inputs: [createInput({ stream: undefined })] } });

    expect(await screen.findByText('Idle')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Signal|SNR)$/)).not.toBeOnTheScreen();
  });

  it('shows the mux of a tuned adapter on 3.2', async () => {
    await renderStatus({ version: '3.2', data: { inputs: [createInput()] } });

    expect(await screen.findByText(/^506 MHz/)).toBeOnTheScreen();
  });

  it('updates the values while the screen is open', async () => {
    const input = createInput({ snr: 31_200 });
    const { server } = await renderStatus({ data: { inputs: [input] } });
    await screen.findByText('31.2 dB');

    server.state.inputs = [{ ...input, snr: 18_000 }];

    expect(await screen.findByText('18.0 dB')).toBeOnTheScreen();
  });

  it('shows the bit rate that the long poll reports', async () => {
    const input = createInput();
    const { server } = await renderStatus({ data: { inputs: [input] } });
    await screen.findByText('506 MHz · 4.8 Mb/s');
    await waitForLogPoll(server);
    // The next response for the inputs would restore the previous bit rate.
    server.injectFault({ kind: 'hang', path: '/api/status/inputs' });

    server.emitInputStatus({ ...input, bitsPerSecond: 7_800_000 });

    expect(await screen.findByText('506 MHz · 7.8 Mb/s')).toBeOnTheScreen();
  });

  it('keeps the last values under the banner while the server is off', async () => {
    const { server } = await renderStatus({ data: { inputs: [createInput({ snr: 31_200 })] } });
    await screen.findByText('31.2 dB');

    server.configure({ isOff: true });

    expect(await screen.findByText('Can’t reach Living room')).toBeOnTheScreen();
    expect(screen.getByText('31.2 dB')).toBeOnTheScreen();
  });

  it('names the cause of a failed request and recovers by itself', async () => {
    const { server } = await renderStatus({ data: { inputs: [createInput()] } });
    const removeFault = server.injectFault({ kind: 'serverError', path: '/api/status/inputs' });
    await screen.findByText('The server reported an error');

    removeFault();

    await waitFor(() =>
      expect(screen.queryByText('The server reported an error')).not.toBeOnTheScreen(),
    );
  });
});

describe('subscriptions', () => {
  it('shows who streams what, with the bit rate and the errors', async () => {
    const subscription = createSubscription({
      username: 'bedroom',
      client: 'Kodi',
      errorCount: 14,
    });
    await renderStatus({ data: { subscriptions: [subscription] } });

    expect(await screen.findByText('Aurora One')).toBeOnTheScreen();
    expect(screen.getByText('4.8 Mb/s · bedroom · 192.0.2.10 · Kodi')).toBeOnTheScreen();
    expect(screen.getByText('14 errors')).toBeOnTheScreen();
  });

  it('says that nothing is streaming', async () => {
    await renderStatus();

    expect(await screen.findByText('Nothing is streaming')).toBeOnTheScreen();
  });
});

it('hides Muxes and the subscriptions on 3.2', async () => {
  await renderStatus({ version: '3.2', data: { inputs: [createInput()] } });

  await screen.findByText('DVB-T Tuner #0');

  expect(screen.queryByRole('button', { name: 'Muxes' })).not.toBeOnTheScreen();
  expect(screen.queryByText('Streaming now')).not.toBeOnTheScreen();
});

describe('a user without admin rights', () => {
  it.each(['4.3', '4.2'] as const)(
    'sees an explanation on %s, and causes no admin request',
    async version => {
      const { server } = await renderStatus(
        { version, data: { diskSpace: DISK_SPACE } },
        { login: TEST_LOGINS.viewer },
      );

      await screen.findByText('1.7 TB');

      expect(screen.getByText(ADMIN_EXPLANATION)).toBeOnTheScreen();
      expect(listStatusRequests(server)).toEqual([]);
      expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
    },
  );

  it('can open the server form to sign in as another user', async () => {
    await renderStatus({}, { login: TEST_LOGINS.viewer });

    await press('Sign in as another user');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('causes no retry after losing the right while connected', async () => {
    const { server } = await renderStatus({ version: '4.2' });
    await screen.findByText('Nothing is streaming');
    server.configure({ rights: { admin: ['webInterface', 'streaming', 'dvr'] } });
    await screen.findByText(ADMIN_EXPLANATION);
    await openTab('Search');
    await waitFor(() => expect(server.requests.every(request => request.processingMs)).toBe(true));
    server.clearRequests();

    await openTab('Status');
    pullToRefresh();

    await waitForLogPoll(server);
    expect(listStatusRequests(server)).toEqual([]);
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });
});
