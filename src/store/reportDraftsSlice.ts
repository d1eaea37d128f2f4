import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Department, Help, Meals, Mood, Readings } from '../api/generated';
import { DAY_MS } from '../utils/thaiTime';
import { isAccountChange } from './sessionSlice';

/** A draft outlasts a job that overruns, but is deleted this long after its last edit. */
const DRAFT_LIFETIME_MS = DAY_MS;

export interface ReportFormValues {
  mood: Mood | null;
  meals: Meals | null;
  help: Help[];
  readings: Record<keyof Readings, string>;
  note: string;
  doctorInstructions: string;
  nextAppointment: { date: string | null; time: string | null; department: Department | null };
}

interface ReportDraft {
  elderId: string;
  /** In epoch milliseconds on the server's clock. */
  savedAt: number;
  values: ReportFormValues;
}

export interface ReportDraftsState {
  byBookingId: Record<string, ReportDraft>;
}

const initialState: ReportDraftsState = { byBookingId: {} };

function deleteDrafts(state: ReportDraftsState, predicate: (draft: ReportDraft) => boolean): void {
  Object.entries(state.byBookingId)
    .filter(([, draft]) => predicate(draft))
    .forEach(([bookingId]) => delete state.byBookingId[bookingId]);
}

export const reportDraftsSlice = createSlice({
  name: 'reportDrafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ bookingId: string; draft: ReportDraft }>) {
      state.byBookingId[payload.bookingId] = payload.draft;
    },
    draftSubmitted(state, { payload: bookingId }: PayloadAction<string>) {
      delete state.byBookingId[bookingId];
    },
    elderDraftsDropped(state, { payload: elderId }: PayloadAction<string>) {
      deleteDrafts(state, draft => draft.elderId === elderId);
    },
    expiredDraftsDropped(state, { payload: now }: PayloadAction<number>) {
      deleteDrafts(state, draft => draft.savedAt + DRAFT_LIFETIME_MS <= now);
    },
  },
  extraReducers: builder => builder.addMatcher(isAccountChange, () => initialState),
});

export const { draftSaved, draftSubmitted, elderDraftsDropped, expiredDraftsDropped } =
  reportDraftsSlice.actions;
