import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffBooking } from '../../../api/generated';
import { Avatar, Button, CallButton, Row } from '../../../components';
import { formatPhone, joinDetails } from '../../../utils/text';
import { DetailSection, TableCell, useStaffNavigation } from '../components';

export function BookingPeople({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStaffNavigation();
  const { family, carerContact, carer } = booking;
  const contacts = carerContact ? [carerContact, ...family] : family;

  return (
    <DetailSection title={t('staff.bookings.people')}>
      {contacts.map(({ id, name, role, phone }) => (
        <Row key={id}>
          <Avatar name={name} photoFileId={id === carer?.id ? carer.photoFileId : null} size={44} />
          <TableCell
            title={name || t('staff.deletedName')}
            detail={joinDetails(t(`codes.role.${role}`), phone && formatPhone(phone))}
          />
          {role === 'carer' && (
            <Button
              label={t('staff.carers.profile')}
              variant="text"
              size="compact"
              onPress={() => navigation.push('Carers', { carerId: id })}
            />
          )}
          {phone ? <CallButton name={name} phone={phone} /> : null}
        </Row>
      ))}
    </DetailSection>
  );
}
