import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller differences are network latency, and would re-render every clock on each response. */
const MIN_OFFSET_CHANGE_MS = 1000;

export const serverClockSlice = createSlice({
  name: 'serverClock',
  /** `offsetMs` is the server's time minus the device's. */
  initialState: { offsetMs: 0 },
  reducers: {
    serverOffsetMeasured(state, action: PayloadAction<number>) {
      if (Math.abs(action.payload - state.offsetMs) >= MIN_OFFSET_CHANGE_MS) {
        state.offsetMs = action.payload;
      }
    },
  },
});

export const { serverOffsetMeasured } = serverClockSlice.actions;
