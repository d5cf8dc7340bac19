import type { Settings } from '@/models/settings';

import type { RootState } from '../rootReducer';

export function selectSettings(state: RootState): Settings {
  return state.settings;
}
