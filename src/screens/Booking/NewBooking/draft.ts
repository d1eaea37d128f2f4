import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';

import type {
  CarerKind,
  CarerMatch,
  Department,
  ElderSummary,
  GetBookingQuoteApiArg,
  Service,
} from '../../../api/generated';
import type { Requirements } from '../RequirementFields';
import type { ScheduleChoice } from '../ScheduleFields';
import type { HospitalNames } from '../useBookingText';

export interface BookingDraft extends ScheduleChoice, Requirements {
  elderId?: string;
  service: Service;
  hospital?: HospitalNames & { id: string };
  department?: Department;
  carerKind: CarerKind;
  /** Listed first if they are free. */
  preferredCarerId?: string;
}

export type BookingPrefill = Partial<BookingDraft>;

export const WIZARD_STEPS = ['Service', 'Schedule', 'Requirements', 'Carers', 'Summary'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

export type WizardParams = Record<Exclude<WizardStep, 'Summary'>, undefined> & {
  /** `carer` is null for best match. */
  Summary: { carer: CarerMatch | null };
};

export type StepProps<Step extends WizardStep> = NativeStackScreenProps<WizardParams, Step>;

interface Wizard {
  elder: ElderSummary;
  draft: BookingDraft;
  updateDraft: (change: BookingPrefill) => void;
  openCreatedBooking: (bookingId: string) => void;
}

export const WizardContext = createContext<Wizard | null>(null);

export function useWizard(): Wizard {
  const wizard = useContext(WizardContext);
  if (!wizard) {
    throw new Error('useWizard requires a WizardContext provider');
  }
  return wizard;
}

export function createDraft(prefill: BookingPrefill = {}): BookingDraft {
  const { service = 'home_care', carerKind = 'carer', traits = [], languages = ['thai'] } = prefill;
  return { ...prefill, service, carerKind, traits, languages };
}

/** Returns the fields that identify the job, or undefined until its date and time are chosen. */
export function getJob(elderId: string, draft: BookingDraft): GetBookingQuoteApiArg | undefined {
  const { service, date, slot, appointmentTime, carerKind } = draft;
  if (!date) {
    return undefined;
  }
  const job = { elderId, service, date, carerKind };
  if (service === 'escort') {
    return appointmentTime ? { ...job, appointmentTime } : undefined;
  }
  return slot ? { ...job, slot } : undefined;
}
