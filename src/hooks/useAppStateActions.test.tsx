import { createTestDevice } from '@test/support/createTestDevice';
import { startTestRuntime } from '@test/support/startTestRuntime';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { selectIsForeground } from '@/store/lifecycle/selectors';
import { appBackgrounded } from '@/store/lifecycle/slice';

import { useAppStateActions } from './useAppStateActions';

it('reports the foreground when the app resumed before the hook was mounted', async () => {
  const { store } = await startTestRuntime(await createTestDevice());
  store.dispatch(appBackgrounded());
  AppState.currentState = 'active';

  renderHook(useAppStateActions, { wrapper: props => <Provider store={store} {...props} /> });

  expect(selectIsForeground(store.getState())).toBe(true);
});
