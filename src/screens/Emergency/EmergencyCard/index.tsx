import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEmergencyCardQuery } from '../../../api/generated';
import { QueryView, Screen, Skeleton, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import type { ScreenProps } from '../../../navigation/types';
import { isForbidden, NoAccessState } from '../../Carer/NoAccessState';
import { NoElderState } from '../../Family/ElderGate';
import { AmbulanceButton } from '../AmbulanceButton';
import { CardContent } from './CardContent';

interface EmergencyCardViewProps {
  elderId: string | undefined;
  /** Rendered while there is no `elderId`. */
  fallback: ReactElement;
}

/** The call button depends on no data, so it works in every state. */
function EmergencyCardView({ elderId, fallback }: EmergencyCardViewProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useGetEmergencyCardQuery(elderId ? { elderId } : skipToken);

  function renderContent(): ReactElement {
    if (!elderId) {
      return fallback;
    }
    if (role === 'carer' && isForbidden(query)) {
      return <NoAccessState />;
    }
    return (
      <QueryView query={query} skeleton={<Skeleton heroHeight={160} />}>
        {card => <CardContent card={card} />}
      </QueryView>
    );
  }

  return (
    <Screen
      title={t('emergency.title')}
      subtitle={query.currentData?.name}
      query={elderId ? query : undefined}
      footer={
        <>
          <AmbulanceButton isEmergencyScreen />
          <Text variant="caption" color="secondary" align="center">
            {t('emergency.callHint')}
          </Text>
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}

export function FamilyEmergencyCardScreen({ route }: ScreenProps<'EmergencyCard'>): ReactElement {
  const { elder, query } = useSelectedElder();
  return (
    <EmergencyCardView
      elderId={route.params?.elderId ?? elder?.id}
      fallback={<QueryView query={query}>{() => <NoElderState />}</QueryView>}
    />
  );
}

export function CarerEmergencyCardScreen({ route }: ScreenProps<'EmergencyCard'>): ReactElement {
  return <EmergencyCardView elderId={route.params?.elderId} fallback={<NoAccessState />} />;
}
