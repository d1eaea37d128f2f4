import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEmergencyCardQuery } from '../../../api/generated';
import { EmptyState, QueryView, Screen, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import type { ScreenProps } from '../../../navigation/types';
import { isForbidden, NoAccessState } from '../../Carer/NoAccessState';
import { AmbulanceButton } from '../AmbulanceButton';
import { CardContent } from './CardContent';

/** The call button depends on no data, so it works in every state. */
function EmergencyCardView({ elderId }: { elderId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useGetEmergencyCardQuery(elderId ? { elderId } : skipToken);

  function renderContent(): ReactElement {
    if (role === 'carer' && (!elderId || isForbidden(query))) {
      return <NoAccessState />;
    }
    if (!elderId) {
      return <EmptyState illustration="document" title={t('emergency.noElder')} />;
    }
    return <QueryView query={query}>{card => <CardContent card={card} />}</QueryView>;
  }

  return (
    <Screen
      title={t('emergency.title')}
      subtitle={query.currentData?.name}
      query={elderId ? query : undefined}
      footer={
        <>
          <AmbulanceButton variant="danger" />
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
  const { elder } = useSelectedElder();
  return <EmergencyCardView elderId={route.params?.elderId ?? elder?.id} />;
}

export function CarerEmergencyCardScreen({ route }: ScreenProps<'EmergencyCard'>): ReactElement {
  return <EmergencyCardView elderId={route.params?.elderId} />;
}
