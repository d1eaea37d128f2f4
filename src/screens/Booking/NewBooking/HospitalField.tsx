import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, useGetElderQuery } from '../../../api/generated';
import type { Hospital, Province } from '../../../api/generated';
import {
  BottomSheet,
  EmptyState,
  PagedList,
  PickerField,
  SearchField,
  SelectRow,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useBookingText } from '../useBookingText';
import { useWizard } from './draft';

interface HospitalSearchProps {
  selectedId?: string;
  nearProvince?: Province;
  onSelect: (hospital: Hospital) => void;
}

function HospitalSearch({ selectedId, nearProvince, onSelect }: HospitalSearchProps): ReactElement {
  const { t } = useTranslation();
  const { getHospitalName } = useBookingText();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = usePagedQuery(api.endpoints.listHospitals, { search, nearProvince });

  function renderHospital(hospital: Hospital): ReactElement {
    const name = getHospitalName(hospital);
    return (
      <SelectRow
        label={name}
        description={joinDetails(
          name !== hospital.nameTh && hospital.nameTh,
          t(`codes.province.${hospital.province}`),
        )}
        isSelected={hospital.id === selectedId}
        onPress={() => onSelect(hospital)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('booking.wizard.hospital.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={query}
        getKey={hospital => hospital.id}
        renderItem={renderHospital}
        contentStyle={styles.list}
        empty={
          <EmptyState
            illustration="search"
            title={t('booking.wizard.hospital.emptyTitle')}
            message={t('booking.wizard.hospital.emptyMessage')}
          />
        }
      />
    </>
  );
}

export function HospitalField(): ReactElement {
  const { t } = useTranslation();
  const { getHospitalName } = useBookingText();
  const { elder, draft, updateDraft } = useWizard();
  const { currentData: profile } = useGetElderQuery({ elderId: elder.id });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('booking.facts.hospital');

  return (
    <>
      <PickerField
        label={label}
        icon="search"
        valueLabel={draft.hospital && getHospitalName(draft.hospital)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        isScrollable={false}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <HospitalSearch
          selectedId={draft.hospital?.id}
          nearProvince={profile?.province}
          onSelect={hospital => {
            updateDraft({ hospital });
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  list: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
