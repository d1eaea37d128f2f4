import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetStaffCarerQuery, type StaffCarer } from '../../../api/generated';
import { Avatar, Button, Notice, QueryView, Row } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { formatPhone, joinDetails } from '../../../utils/text';
import {
  DetailHeader,
  DetailPane,
  DetailSection,
  FactGrid,
  useStaffNavigation,
} from '../components';
import { CarerStatusPill } from './CarerStatusPill';
import { PhotoButton } from './PhotoButton';
import { useCarerFacts } from './useCarerFacts';
import { Verification } from './Verification';

interface CarerDetailProps {
  carerId: string;
  onEdit: (carer: StaffCarer) => void;
}

function CarerFacts({ carer }: { carer: StaffCarer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { listProfileFacts } = useCarerFacts();

  return (
    <FactGrid
      facts={[
        ...listProfileFacts(carer),
        [
          t('staff.carers.rating'),
          carer.ratingCount > 0
            ? t('staff.carers.ratingValue', {
                rating: carer.ratingAverage.toFixed(1),
                count: carer.ratingCount,
              })
            : t('staff.carers.unrated'),
        ],
        [t('staff.carers.joined'), formatDate(carer.createdAt)],
      ]}
    />
  );
}

export function CarerDetail({ carerId, onEdit }: CarerDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStaffNavigation();
  const query = useGetStaffCarerQuery({ carerId });

  return (
    <DetailPane>
      <QueryView query={query}>
        {carer => (
          <>
            <DetailHeader
              leading={
                <Avatar name={carer.displayName} photoFileId={carer.photoFileId} size={80} />
              }
              title={carer.displayName}
              subtitle={joinDetails(
                t(`codes.carerKind.${carer.kind}`),
                carer.phone && formatPhone(carer.phone),
              )}
              status={<CarerStatusPill carer={carer} />}
            />
            <Row gap="sm" isWrapping>
              <Button
                label={t('common.edit')}
                icon="edit-2"
                variant="tinted"
                size="compact"
                onPress={() => onEdit(carer)}
              />
              <PhotoButton carer={carer} />
              <Button
                label={t('staff.sidebar.pages.Bookings')}
                accessibilityLabel={t('staff.carers.openBookings')}
                icon="calendar"
                variant="tinted"
                size="compact"
                onPress={() =>
                  navigation.push('Bookings', { search: formatPhone(carer.phone ?? '') })
                }
              />
              <Button
                label={t('staff.activity')}
                icon="list"
                variant="tinted"
                size="compact"
                onPress={() => navigation.push('AuditLog', { carerId })}
              />
            </Row>
            {carer.statusReason ? (
              <Notice
                tone="danger"
                title={t(`staff.carers.statuses.${carer.status}`)}
                message={carer.statusReason}
              />
            ) : null}
            <Verification carer={carer} />
            <DetailSection title={t('staff.carers.profile')}>
              <CarerFacts carer={carer} />
            </DetailSection>
          </>
        )}
      </QueryView>
    </DetailPane>
  );
}
