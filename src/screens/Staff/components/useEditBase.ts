import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { rebaseForm } from '../../../utils/forms';
import type { Fact } from './DetailPane';

interface EditBaseOptions<Base, Values> {
  /** The record when the form opened. Undefined for a new one. */
  record: Base | undefined;
  fetchLatest: () => Promise<{ data?: Base; error?: unknown }>;
  getFormValues: (record: Base | undefined) => Values;
  listFacts: (record: Base) => Fact[];
}

export type LoadLatest = () => Promise<{ changes?: Fact[]; error?: unknown }>;

interface EditBase<Base> {
  base: Base | undefined;
  setBase: (record: Base) => void;
  /** Loads the newest values into the unedited fields, and returns the facts that changed. */
  loadLatest: LoadLatest;
}

/** Tracks the record that the edit in `form` is based on, whose `version` the server checks. */
export function useEditBase<Base, Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { record, fetchLatest, getFormValues, listFacts }: EditBaseOptions<Base, Values>,
): EditBase<Base> {
  const [base, setBase] = useState(record);

  async function loadLatest(): ReturnType<LoadLatest> {
    const { data: latest, error } = await fetchLatest();
    if (error || !latest) {
      return { error };
    }
    rebaseForm(form, getFormValues(base), getFormValues(latest));
    setBase(latest);

    const baseFacts = new Map(base && listFacts(base));
    return {
      changes: listFacts(latest).filter(([label, value]) => baseFacts.get(label) !== value),
    };
  }

  return { base, setBase, loadLatest };
}
