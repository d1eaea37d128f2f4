import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetStaffHospitalQuery,
  useSetHospitalActiveMutation,
  type StaffHospital,
} from '../../../api/generated';
import {
  Button,
  ConfirmDialog,
  IconTile,
  Notice,
  Pill,
  QueryView,
  Row,
  useToast,
} from '../../../components';
import { useBookingText } from '../../Booking/useBookingText';
import {
  DetailHeader,
  DetailPane,
  DetailSection,
  FactGrid,
  useStaffNavigation,
} from '../components';
import { listHospitalFacts } from './hospitalFacts';

interface HospitalDetailProps {
  hospitalId: string;
  onEdit: (hospital: StaffHospital) => void;
}

function ActivationButton({ hospital }: { hospital: StaffHospital }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [setHospitalActive, { isLoading, error, reset }] = useSetHospitalActiveMutation();
  const [pendingAction, setPendingAction] = useState<'activate' | 'deactivate' | null>(null);
  const nextAction = hospital.active ? 'deactivate' : 'activate';
  const action = pendingAction ?? nextAction;

  function closeDialog(): void {
    setPendingAction(null);
    reset();
  }

  async function confirmAction(): Promise<void> {
    const result = await setHospitalActive({
      hospitalId: hospital.id,
      body: { active: action === 'activate' },
    });
    if (!result.error) {
      toast.showSuccess(t(`staff.hospitals.${action}.done`));
      closeDialog();
    }
  }

  return (
    <>
      <Button
        label={t(`staff.hospitals.${nextAction}.submit`)}
        variant={hospital.active ? 'dangerTinted' : 'successTinted'}
        size="compact"
        onPress={() => setPendingAction(nextAction)}
      />
      <ConfirmDialog
        isVisible={pendingAction !== null}
        title={t(`staff.hospitals.${action}.title`)}
        message={t(`staff.hospitals.${action}.message`, { total: hospital.upcomingBookingCount })}
        confirmLabel={t(`staff.hospitals.${action}.submit`)}
        isDestructive={action === 'deactivate'}
        isLoading={isLoading}
        requiresConnection
        error={error}
        onConfirm={confirmAction}
        onCancel={closeDialog}
      />
    </>
  );
}

export function HospitalDetail({ hospitalId, onEdit }: HospitalDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStaffNavigation();
  const { getHospitalName } = useBookingText();
  const query = useGetStaffHospitalQuery({ hospitalId });

  return (
    <DetailPane>
      <QueryView query={query}>
        {hospital => (
          <>
            <DetailHeader
              leading={<IconTile icon="plus-square" tone="teal" size={64} />}
              title={getHospitalName(hospital)}
              subtitle={t(`codes.province.${hospital.province}`)}
              status={
                <Pill
                  label={t(hospital.active ? 'staff.hospitals.active' : 'staff.hospitals.inactive')}
                  tone={hospital.active ? 'success' : 'neutral'}
                />
              }
            />
            <Row gap="sm">
              <Button
                label={t('common.edit')}
                icon="edit-2"
                variant="tinted"
                size="compact"
                onPress={() => onEdit(hospital)}
              />
              <ActivationButton hospital={hospital} />
            </Row>
            {!hospital.active && hospital.upcomingBookingCount > 0 && (
              <Notice
                tone="warning"
                message={t('staff.hospitals.flagged', { count: hospital.upcomingBookingCount })}
                action={{
                  label: t('staff.hospitals.openFlagged'),
                  onPress: () => navigation.push('Attention'),
                }}
              />
            )}
            <DetailSection title={t('staff.details')}>
              <FactGrid
                facts={[
                  ...listHospitalFacts(hospital, t),
                  [t('staff.hospitals.upcoming'), String(hospital.upcomingBookingCount)],
                ]}
              />
            </DetailSection>
          </>
        )}
      </QueryView>
    </DetailPane>
  );
}
