import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AuditAction } from '../../../api/generated';
import { Button, DateField, Pill, Row, SearchField, SelectField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { AuditLogParams } from '../../../navigation/staffRoutes/operations';

interface AuditFiltersProps {
  filters: AuditLogParams;
  onChange: (filters: AuditLogParams) => void;
  onClear: () => void;
}

export function AuditFilters({ filters, onChange, onClear }: AuditFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const actionOptions = Object.entries(t('staff.audit.actions', { returnObjects: true })).map(
    ([value, label]) => ({ value: value as AuditAction, label }),
  );

  return (
    <Row gap="sm" isWrapping>
      <View style={styles.wideField}>
        <SearchField
          label={t('staff.audit.searchActor')}
          value={filters.actor ?? ''}
          onChangeText={text => onChange({ actor: text || undefined })}
        />
      </View>
      <View style={styles.wideField}>
        <SelectField<AuditAction | 'all'>
          label={t('staff.audit.action')}
          isLabelHidden
          options={[{ value: 'all', label: t('staff.audit.allActions') }, ...actionOptions]}
          value={filters.action ?? 'all'}
          onChange={value => onChange({ action: value === 'all' ? undefined : value })}
        />
      </View>
      <View style={styles.dateField}>
        <DateField
          label={t('staff.audit.fromDate')}
          isLabelHidden
          placeholder={t('staff.audit.fromDate')}
          value={filters.fromDate}
          maxDate={filters.toDate ?? today}
          onChange={fromDate => onChange({ fromDate })}
        />
      </View>
      <View style={styles.dateField}>
        <DateField
          label={t('staff.audit.toDate')}
          isLabelHidden
          placeholder={t('staff.audit.toDate')}
          value={filters.toDate}
          minDate={filters.fromDate}
          maxDate={today}
          onChange={toDate => onChange({ toDate })}
        />
      </View>
      {filters.bookingId ? <Pill icon="filter" label={t('staff.audit.oneBooking')} /> : null}
      {filters.carerId ? <Pill icon="filter" label={t('staff.audit.oneCarer')} /> : null}
      {Object.values(filters).some(Boolean) && (
        <Button label={t('staff.audit.clear')} variant="text" size="compact" onPress={onClear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  wideField: { flex: 4, minWidth: 220 },
  dateField: { flex: 3, minWidth: 170 },
});
