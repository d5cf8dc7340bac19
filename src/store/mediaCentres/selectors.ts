import type { RootState } from '../rootReducer';
import { mediaCentreAdapter } from './slice';

export const { selectAll: selectMediaCentres, selectById: selectMediaCentre } =
  mediaCentreAdapter.getSelectors((state: RootState) => state.mediaCentres);
