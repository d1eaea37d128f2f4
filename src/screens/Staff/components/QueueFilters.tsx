import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { SearchField, SelectField, Stack, type Option } from '../../../components';
import { useShortcut } from './useShortcut';

interface QueueFiltersProps<Status extends string> {
  searchLabel: string;
  search: string | undefined;
  status: Status | undefined;
  statusOptions: Option<Status>[];
  onChange: (filters: { search?: string; status?: Status }) => void;
}

/** A search field, which `/` focuses, above a status filter. */
export function QueueFilters<Status extends string>({
  searchLabel,
  search = '',
  status,
  statusOptions,
  onChange,
}: QueueFiltersProps<Status>): ReactElement {
  const { t } = useTranslation();
  const searchRef = useRef<TextInput>(null);
  useShortcut('Slash', () => searchRef.current?.focus());

  return (
    <Stack gap="sm">
      <SearchField
        ref={searchRef}
        label={searchLabel}
        value={search}
        onChangeText={text => onChange({ search: text || undefined })}
      />
      <SelectField<Status | 'all'>
        label={t('staff.status')}
        isLabelHidden
        options={[{ value: 'all', label: t('staff.allStatuses') }, ...statusOptions]}
        value={status ?? 'all'}
        onChange={value => onChange({ status: value === 'all' ? undefined : value })}
      />
    </Stack>
  );
}
