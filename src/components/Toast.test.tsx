import { renderApp } from '@test/support/renderApp';
import { act, screen } from '@testing-library/react-native';

import { showToast } from './Toast';

afterEach(() => jest.useRealTimers());

it('hides a toast after its duration', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Add your TV server' });
  jest.useFakeTimers();
  act(() => showToast({ tone: 'success', title: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
