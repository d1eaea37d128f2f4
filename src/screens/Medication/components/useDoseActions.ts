import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  useConfirmDosesMutation,
  useUndoDosesMutation,
  type Dose,
  type DoseKey,
  type DoseOutcome,
} from '../../../api/generated';
import { useToast } from '../../../components';
import { useAppDispatch } from '../../../store/hooks';
import { useMedicationText } from './useMedicationText';

type DoseAction = DoseOutcome | 'undo';

interface DoseActions {
  /** Each resolves to whether the server accepted the request. */
  confirmDoses: (doses: Dose[], outcome: DoseOutcome, note?: string) => Promise<boolean>;
  undoDoses: (doses: Dose[]) => Promise<boolean>;
  runningAction: DoseAction | null;
  error: unknown;
}

function toKeys(doses: Dose[]): DoseKey[] {
  return doses.map(({ medicationId, scheduledAt }) => ({ medicationId, scheduledAt }));
}

export function useDoseActions(elderId: string): DoseActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { getAuthorName } = useMedicationText();
  const [requestConfirm] = useConfirmDosesMutation();
  const [requestUndo] = useUndoDosesMutation();
  const [runningAction, setRunningAction] = useState<DoseAction | null>(null);
  const [error, setError] = useState<unknown>();

  /** Stays busy until the lists have refetched, so that the old button cannot be pressed again. */
  async function runAction(action: DoseAction, send: () => Promise<string>): Promise<boolean> {
    setRunningAction(action);
    setError(undefined);
    try {
      const message = await send();
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
      toast.showSuccess(message);
      return true;
    } catch (requestError) {
      setError(requestError);
      return false;
    } finally {
      setRunningAction(null);
    }
  }

  return {
    runningAction,
    error,
    confirmDoses: (doses, outcome, note) =>
      runAction(outcome, async () => {
        const body = { doses: toKeys(doses), outcome, note };
        const { items } = await requestConfirm({ elderId, body }).unwrap();
        const firstLog = items[0]?.log;
        if (firstLog && !items.some(dose => dose.log?.isOwn)) {
          return t('medication.dose.alreadySaved', { name: getAuthorName(firstLog) });
        }
        return t(outcome === 'taken' ? 'medication.dose.saved' : 'medication.dose.savedMissed');
      }),
    undoDoses: doses =>
      runAction('undo', async () => {
        await requestUndo({ elderId, body: { doses: toKeys(doses) } }).unwrap();
        return t('medication.dose.undone');
      }),
  };
}
