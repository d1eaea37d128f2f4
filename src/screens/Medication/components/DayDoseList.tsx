import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayDoses, Dose } from '../../../api/generated';
import { ListGroup, Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { DoseRow } from './DoseRow';
import { getDoseId } from './doses';

export interface DayDosesProps {
  elderId: string;
  dayDoses: DayDoses;
}

interface DayDoseListProps {
  dayDoses: DayDoses;
  onOpenDose: (dose: Dose) => void;
}

/** The family's list of one day. A row opens its dose. */
export function DayDoseList({ dayDoses, onOpenDose }: DayDoseListProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { date, doses, presentCarerName } = dayDoses;

  return (
    <>
      <ListGroup>
        {doses.map(dose => (
          <Touchable key={getDoseId(dose)} onPress={() => onOpenDose(dose)}>
            <DoseRow dose={dose} listDate={date} />
          </Touchable>
        ))}
      </ListGroup>
      {presentCarerName && date === today ? (
        <Text variant="caption" color="secondary">
          {t('medication.dose.carerPresent', { name: presentCarerName })}
        </Text>
      ) : null}
    </>
  );
}
