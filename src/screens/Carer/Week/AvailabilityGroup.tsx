import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Availability } from '../../../api/generated';
import { ListGroup, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { TimeOffRow } from './TimeOffRow';
import { TimeOffSheet } from './TimeOffSheet';
import { WEEKDAYS_FROM_MONDAY, WeekdaysSheet } from './WeekdaysSheet';

export function AvailabilityGroup({ availability }: { availability: Availability }): ReactElement {
  const { t } = useTranslation();
  const { shortWeekdayNames } = useFormat();
  const [openSheet, setOpenSheet] = useState<'weekdays' | 'timeOff' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { workingWeekdays, timeOff } = availability;
  const names = WEEKDAYS_FROM_MONDAY.filter(weekday => workingWeekdays.includes(weekday)).map(
    weekday => shortWeekdayNames[weekday],
  );

  return (
    <>
      <ListGroup title={t('carer.week.availability')}>
        <ListRow
          icon="repeat"
          title={t('carer.week.weekdays')}
          subtitle={
            names.length === shortWeekdayNames.length
              ? t('carer.week.everyDay')
              : names.join(', ') || t('carer.week.noWeekdays')
          }
          onPress={() => setOpenSheet('weekdays')}
        />
        {timeOff.map(period => (
          <TimeOffRow key={period.id} timeOff={period} />
        ))}
        <ListRow
          icon="plus"
          tone="teal"
          title={t('carer.timeOff.add')}
          onPress={() => setOpenSheet('timeOff')}
        />
      </ListGroup>
      {openSheet === 'weekdays' && (
        <WeekdaysSheet weekdays={workingWeekdays} onClose={closeSheet} />
      )}
      {openSheet === 'timeOff' && <TimeOffSheet onClose={closeSheet} />}
    </>
  );
}
