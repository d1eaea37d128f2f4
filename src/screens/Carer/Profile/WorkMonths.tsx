import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListWorkMonthsQuery } from '../../../api/generated';
import { Button, ListGroup, ListRow, QueryView, Skeleton } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { formatBaht } from '../../../utils/text';

const RECENT_MONTH_COUNT = 3;

export function WorkMonths(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const { isNarrow } = useTheme();
  const query = useListWorkMonthsQuery();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <QueryView
      query={query}
      errorTitle={t('carer.profile.monthsLoadFailed')}
      skeleton={<Skeleton cardCount={1} />}
    >
      {({ items }) => (
        <ListGroup title={t('carer.profile.months')}>
          {items.length === 0 && (
            <ListRow
              icon="calendar"
              tone="neutral"
              title={t('carer.profile.noMonths')}
              subtitle={t('carer.profile.noMonthsHint')}
            />
          )}
          {(isExpanded ? items : items.slice(0, RECENT_MONTH_COUNT)).map(item => (
            <ListRow
              key={item.month}
              icon={isNarrow ? undefined : 'check-circle'}
              tone="success"
              title={formatMonth(item.month)}
              subtitle={t('carer.week.jobCount', { count: item.jobCount })}
              value={formatBaht(item.totalAmount)}
              onPress={() => navigation.navigate('WorkMonth', { month: item.month })}
            />
          ))}
          {!isExpanded && items.length > RECENT_MONTH_COUNT && (
            <Button
              label={t('carer.profile.allMonths')}
              variant="text"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}
