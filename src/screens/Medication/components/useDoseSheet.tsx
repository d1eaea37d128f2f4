import { useState, type ReactElement } from 'react';

import type { DayDoses, Dose } from '../../../api/generated';
import { getDoseId } from './doses';
import { DoseSheet } from './DoseSheet';

type DoseSource = Pick<DayDoses, 'doses'> & Partial<Pick<DayDoses, 'date' | 'presentCarerName'>>;

interface DoseSheetState {
  openDose: (dose: Dose) => void;
  /** Must be rendered outside the list's loading and empty states. */
  sheet: ReactElement | null;
}

/**
 * Opens one dose of `source` in a sheet. When `source` moves to another date, the sheet keeps the
 * doses that it was opened with, so that a typed note is not lost.
 */
export function useDoseSheet(elderId: string, source: DoseSource | undefined): DoseSheetState {
  const [selection, setSelection] = useState<{ doseId: string; source?: DoseSource }>();
  const shownSource =
    source && source.date === selection?.source?.date ? source : selection?.source;
  const dose = shownSource?.doses.find(item => getDoseId(item) === selection?.doseId);

  if (selection && !dose) {
    // The dose was withdrawn, for example because its medicine was deleted.
    setSelection(undefined);
  }

  return {
    openDose: selectedDose => setSelection({ doseId: getDoseId(selectedDose), source }),
    sheet: dose ? (
      <DoseSheet
        elderId={elderId}
        dose={dose}
        presentCarerName={shownSource?.presentCarerName}
        onClose={() => setSelection(undefined)}
      />
    ) : null,
  };
}
