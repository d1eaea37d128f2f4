import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListVisitDosesQuery } from '../../../api/generated';
import {
  Button,
  ListGroup,
  ListRow,
  QueryView,
  SectionHeader,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { spacing } from '../../../theme';
import { DoseButtons } from './DoseButtons';
import { DoseRow } from './DoseRow';
import { getDoseId } from './doses';
import { useDoseRefresh } from './useDoseRefresh';
import { useDoseSheet } from './useDoseSheet';

interface VisitDoseCheckProps {
  bookingId: string;
  elderId: string;
}

/** The carer's dose check, and the link to the summary for the doctor. */
export function VisitDoseCheck({ bookingId, elderId }: VisitDoseCheckProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListVisitDosesQuery({ bookingId });
  const { openDose, sheet } = useDoseSheet(elderId, query.currentData);
  const count = query.currentData?.unresolvedCount;
  useDoseRefresh(query.currentData?.refreshAt);

  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('medication.visit.title')}
        detail={count ? t('medication.visit.unresolved', { count }) : undefined}
      />
      <QueryView
        query={query}
        errorTitle={t('medication.dose.loadFailed')}
        skeleton={<Skeleton cardCount={1} />}
      >
        {({ doses, isCarerPresent }) => (
          <>
            <ListGroup>
              {doses.length === 0 && (
                <ListRow icon="pill" tone="neutral" title={t('medication.visit.empty')} />
              )}
              {doses.map(dose => (
                <Stack key={getDoseId(dose)} gap="xs">
                  <Touchable onPress={() => openDose(dose)}>
                    <DoseRow dose={dose} />
                  </Touchable>
                  {(dose.canMarkMissed || dose.canUndo) && (
                    <Stack gap="xs" style={!dose.canMarkMissed && styles.lastAction}>
                      <DoseButtons elderId={elderId} dose={dose} size="compact" />
                      {dose.canMarkMissed && (
                        <Button
                          label={t('medication.dose.addNote')}
                          accessibilityLabel={`${t('medication.dose.addNote')}: ${dose.name}`}
                          icon="edit-3"
                          variant="text"
                          size="compact"
                          onPress={() => openDose(dose)}
                        />
                      )}
                    </Stack>
                  )}
                </Stack>
              ))}
              <ListRow
                icon="clipboard"
                tone="teal"
                title={t('medication.summary.title')}
                subtitle={t('medication.summary.description')}
                onPress={() => navigation.navigate('DoctorSummary', { elderId })}
              />
            </ListGroup>
            {!isCarerPresent && doses.length > 0 && (
              <Text variant="caption" color="secondary">
                {t('medication.visit.beforeArrival')}
              </Text>
            )}
          </>
        )}
      </QueryView>
      {sheet}
    </Stack>
  );
}

const styles = StyleSheet.create({
  lastAction: { paddingBottom: spacing.md },
});
