import { playChannel, pressControl } from '@test/support/playerSteps';

let mockIsScreenKeptAwake = false;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    jest.requireActual('react').useEffect(() => {
      mockIsScreenKeptAwake = true;
      return () => {
        mockIsScreenKeptAwake = false;
      };
    }, []);
  },
}));

it('keeps the screen awake during playback', async () => {
  await playChannel();

  expect(mockIsScreenKeptAwake).toBe(true);
});

it('lets the screen sleep during a pause', async () => {
  await playChannel();

  pressControl('Pause');

  expect(mockIsScreenKeptAwake).toBe(false);
});
