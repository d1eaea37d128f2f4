import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmergencyCard } from '../../../api/generated';
import { Avatar, CallButton, Card, ListGroup, ListRow, Stack, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { formatPhone } from '../../../utils/text';
import { HealthSummary } from '../../Family/HealthSummary';
import { useMedicationText } from '../../Medication/components';
import { ElderIdentity } from '../ElderIdentity';

const COORDINATE_DIGITS = 5;

/** In the order in which a dispatcher asks: where, who, and then their health. */
export function CardContent({ card }: { card: EmergencyCard }): ReactElement {
  const { t } = useTranslation();
  const { describeMedication } = useMedicationText();
  const { isStacked } = useTheme();
  const { pin, medications, contacts } = card;

  return (
    <>
      <Card>
        <Stack gap="xs">
          <Text variant="caption" weight="semibold" color="danger" role="heading">
            {t('emergency.address')}
          </Text>
          <Text variant="header" selectable>
            {`${card.address}\n${t(`codes.province.${card.province}`)}`}
          </Text>
          {pin && (
            <Text variant="caption" color="secondary" selectable>
              {t('emergency.coordinates', {
                latitude: pin.lat.toFixed(COORDINATE_DIGITS),
                longitude: pin.lng.toFixed(COORDINATE_DIGITS),
              })}
            </Text>
          )}
        </Stack>
      </Card>
      <Card>
        <ElderIdentity card={card} />
        <HealthSummary health={card.health} />
      </Card>
      <ListGroup title={t('emergency.medicines')}>
        {medications.length === 0 && (
          <ListRow icon="pill" tone="neutral" title={t('emergency.noMedicines')} />
        )}
        {medications.map(medication => (
          <ListRow
            key={medication.id}
            icon="pill"
            title={medication.name}
            subtitle={describeMedication(medication)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('emergency.contacts')}>
        {contacts.length === 0 && (
          <ListRow icon="users" tone="neutral" title={t('emergency.noContacts')} />
        )}
        {contacts.map(({ userId, name, phone }) => (
          <ListRow
            key={userId}
            leading={!isStacked && <Avatar name={name} size={44} />}
            title={name}
            subtitle={formatPhone(phone)}
            trailing={
              <CallButton name={name} phone={phone} variant={isStacked ? 'labelled' : 'tinted'} />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
