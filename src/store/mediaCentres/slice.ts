import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import type { MediaCentre } from '@/models/mediaCentre';

export const mediaCentreAdapter = createEntityAdapter<MediaCentre>();

export const mediaCentresSlice = createSlice({
  name: 'mediaCentres',
  initialState: mediaCentreAdapter.getInitialState(),
  reducers: {
    mediaCentresRestored: mediaCentreAdapter.setAll,
    mediaCentreSaved: mediaCentreAdapter.setOne,
    mediaCentreDeleted: mediaCentreAdapter.removeOne,
  },
});

export const { mediaCentresRestored, mediaCentreSaved, mediaCentreDeleted } =
  mediaCentresSlice.actions;
