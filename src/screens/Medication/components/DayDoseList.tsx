import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayDoses } from '../../../api/generated';
import { ListGroup, Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { DoseRow } from './DoseRow';
import { getDoseId } from './doses';
import { DoseSheet } from './DoseSheet';

export interface DayDosesProps {
  elderId: string;
  dayDoses: DayDoses;
}

/** The family's list of one day. A row opens its dose. */
export function DayDoseList({ elderId, dayDoses }: DayDosesProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const { date, doses, presentCarerName } = dayDoses;
  const openDose = doses.find(dose => getDoseId(dose) === openDoseId);

  return (
    <>
      <ListGroup>
        {doses.map(dose => (
          <Touchable key={getDoseId(dose)} onPress={() => setOpenDoseId(getDoseId(dose))}>
            <DoseRow dose={dose} listDate={date} />
          </Touchable>
        ))}
      </ListGroup>
      {presentCarerName && date === today ? (
        <Text variant="caption" color="secondary">
          {t('medication.dose.carerPresent', { name: presentCarerName })}
        </Text>
      ) : null}
      {openDose && (
        <DoseSheet
          elderId={elderId}
          dose={openDose}
          presentCarerName={presentCarerName}
          onClose={() => setOpenDoseId(null)}
        />
      )}
    </>
  );
}
