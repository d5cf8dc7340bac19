import { createFakeCastService } from '@dev/fakeCastService';
import { CHANNELS, playChannel, waitForStream } from '@test/support/playerSteps';
import { press } from '@test/support/renderApp';
import { act, screen } from '@testing-library/react-native';

const CAST_BUTTON_NAME = 'Cast to Kitchen display';

async function castChannel() {
  const cast = createFakeCastService();
  const app = await playChannel({ services: { cast } });
  await press(CAST_BUTTON_NAME);
  await screen.findByText('Playing on Kitchen display');
  return { ...app, cast };
}

it('moves playback to the receiver', async () => {
  const { cast, stream } = await castChannel();

  expect(cast.activeUrl).toContain(`/stream/channel/${CHANNELS[0].uuid}`);
  expect(stream.isOpen).toBe(false);
});

it('shows the cast button only once a receiver is found', async () => {
  const cast = createFakeCastService({ hasReceiver: false });
  await playChannel({ services: { cast } });
  expect(screen.queryByRole('button', { name: CAST_BUTTON_NAME })).toBeNull();

  act(() => cast.announceReceiver());

  expect(await screen.findByRole('button', { name: CAST_BUTTON_NAME })).toBeOnTheScreen();
});

it('returns playback to the device on Stop', async () => {
  const app = await castChannel();

  await press('Stop casting');

  expect((await waitForStream(app, 1)).isOpen).toBe(true);
  expect(app.cast.activeUrl).toBeUndefined();
});

it('continues the same local stream when the cast does not start', async () => {
  const cast = Object.assign(createFakeCastService(), { shouldFailStart: true });
  const { stream } = await playChannel({ services: { cast } });

  await press(CAST_BUTTON_NAME);

  expect(await screen.findByText('Cast failed')).toBeOnTheScreen();
  expect(stream.isOpen).toBe(true);
});

it('resumes local playback when a running cast fails', async () => {
  const app = await castChannel();

  act(() => app.cast.failSession());

  expect(await screen.findByText('Cast failed')).toBeOnTheScreen();
  expect((await waitForStream(app, 1)).isOpen).toBe(true);
});
