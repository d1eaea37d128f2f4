import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEmergencyCardQuery, type Job } from '../../../api/generated';
import { CallButton, Card, Divider, QueryView, Skeleton, Stack } from '../../../components';
import { formatPhone, joinDetails } from '../../../utils/text';
import { ElderIdentity } from '../../Emergency/ElderIdentity';
import { HealthSummary } from '../../Family/HealthSummary';
import { DetailLine } from '../DetailLine';
import { isForbidden, NoAccessState } from '../NoAccessState';
import { useJobText } from '../useJobText';

interface ElderCardProps {
  job: Job;
  elderId: string;
}

/** It reads the emergency card, which holds the profile and the family's numbers. */
export function ElderCard({ job, elderId }: ElderCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAppointment } = useJobText();
  const query = useGetEmergencyCardQuery({ elderId });
  const contact = query.currentData?.contacts[0];
  if (isForbidden(query)) {
    return <NoAccessState />;
  }

  return (
    <QueryView
      query={query}
      errorTitle={t('carer.job.elderLoadFailed')}
      skeleton={<Skeleton cardCount={0} heroHeight={300} />}
    >
      {card => (
        <Card>
          <ElderIdentity
            card={card}
            trailing={contact && <CallButton name={contact.name} phone={contact.phone} />}
          />
          <HealthSummary health={card.health} />
          <Divider />
          <Stack gap="xs">
            <DetailLine
              icon="map-pin"
              text={`${card.address}, ${t(`codes.province.${card.province}`)}`}
            />
            {contact && (
              <DetailLine
                icon="phone"
                text={joinDetails(contact.name, formatPhone(contact.phone))}
              />
            )}
            {job.hospital && <DetailLine icon="plus-square" text={formatAppointment(job)} />}
          </Stack>
        </Card>
      )}
    </QueryView>
  );
}
