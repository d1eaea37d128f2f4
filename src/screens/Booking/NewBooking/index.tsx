import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryView, Screen } from '../../../components';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../navigation/types';
import { CarersStep } from './CarersStep';
import { WizardContext, createDraft } from './draft';
import type { BookingPrefill, WizardParams } from './draft';
import { RequirementsStep } from './RequirementsStep';
import { ScheduleStep } from './ScheduleStep';
import { ServiceStep } from './ServiceStep';
import { SummaryStep } from './SummaryStep';

const Steps = createNativeStackNavigator<WizardParams>();

/** The steps are a stack of their own, so the back button and gesture return one step. */
export function NewBookingScreen({ route, navigation }: ScreenProps<'NewBooking'>): ReactElement {
  const { t } = useTranslation();
  const selection = useSelectedElder();
  const [draft, setDraft] = useState(() => createDraft(route.params));
  const { dialog, allowLeaving } = useUnsavedChangesGuard(draft.date !== route.params?.date);
  const elder = selection.elders.find(({ id }) => id === draft.elderId) ?? selection.elder;

  function updateDraft(change: BookingPrefill): void {
    // Fixing `elderId` keeps a later change of the selected elder from changing this booking.
    setDraft(current => ({ ...current, elderId: elder?.id, ...change }));
  }

  function openCreatedBooking(bookingId: string): void {
    allowLeaving();
    navigation.replace('BookingDetail', { bookingId });
  }

  if (!elder) {
    return (
      <Screen title={t('booking.bookCare')}>
        <QueryView query={selection.query}>
          {() => (
            <EmptyState
              illustration="calendar"
              title={t('booking.wizard.noElderTitle')}
              message={t('booking.wizard.noElderMessage')}
            >
              <Button
                label={t('booking.wizard.addElder')}
                icon="user-plus"
                onPress={() => navigation.navigate('AddElder')}
              />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <WizardContext value={{ elder, draft, updateDraft, openCreatedBooking }}>
      <Steps.Navigator
        initialRouteName={route.params?.service ? 'Schedule' : 'Service'}
        screenOptions={{ headerShown: false }}
      >
        <Steps.Screen name="Service" component={ServiceStep} />
        <Steps.Screen name="Schedule" component={ScheduleStep} />
        <Steps.Screen name="Requirements" component={RequirementsStep} />
        <Steps.Screen name="Carers" component={CarersStep} />
        <Steps.Screen name="Summary" component={SummaryStep} />
      </Steps.Navigator>
      {dialog}
    </WizardContext>
  );
}
