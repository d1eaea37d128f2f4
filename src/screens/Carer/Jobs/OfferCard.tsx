import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  type Offer,
} from '../../../api/generated';
import {
  Button,
  Card,
  ConfirmDialog,
  Grid,
  IconTile,
  OfflineHint,
  Pill,
  Row,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useTheme } from '../../../theme';
import { formatBaht, joinDetails } from '../../../utils/text';
import { SERVICE_ICONS } from '../../Booking/useBookingText';
import { DetailLine } from '../DetailLine';
import { useJobText } from '../useJobText';

export const OfferCard = memo(function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatJobTime, formatAppointment } = useJobText();
  const { showSuccess, showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const [acceptOffer, acceptance] = useAcceptOfferMutation();
  const [declineOffer, refusal] = useDeclineOfferMutation();
  const [isDeclining, setIsDeclining] = useState(false);
  const { isOnline } = useConnection();
  const { isNarrow } = useTheme();
  const { id: offerId, service, source, distanceKm } = offer;
  const job = joinDetails(t(`codes.service.${service}`), formatJobTime(offer));

  // The result is a toast, because an offer that was taken leaves the list with its card.
  async function sendAnswer(answer: 'accepted' | 'declined'): Promise<void> {
    const { error } = await (answer === 'accepted' ? acceptOffer : declineOffer)({ offerId });
    setIsDeclining(false);
    if (error) {
      showError(getErrorMessage(error));
    } else {
      showSuccess(t(`carer.offer.${answer}`));
    }
  }

  return (
    <Card>
      {source !== 'best_match' && (
        <Pill label={t(`carer.offer.${source}`)} icon="heart" tone="teal" />
      )}
      <Row isWrapping>
        {!isNarrow && <IconTile icon={SERVICE_ICONS[service]} />}
        <View style={styles.heading}>
          <Text weight="semibold" role="heading">
            {t(`codes.service.${service}`)}
          </Text>
        </View>
        <Text variant="header" color="primary">
          {formatBaht(offer.price)}
        </Text>
      </Row>
      <Stack gap="xs">
        <DetailLine icon="clock" text={formatJobTime(offer)} />
        <DetailLine
          icon="map-pin"
          text={
            distanceKm === null
              ? t('carer.offer.sameProvince')
              : t('carer.offer.distance', { distanceKm })
          }
        />
        {offer.hospital && <DetailLine icon="plus-square" text={formatAppointment(offer)} />}
      </Stack>
      <Grid>
        <Button
          label={t('carer.offer.decline')}
          accessibilityLabel={t('carer.offer.declineLabel', { job })}
          variant="neutral"
          size="compact"
          isDisabled={!isOnline || acceptance.isLoading}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label={t('carer.offer.accept')}
          accessibilityLabel={t('carer.offer.acceptLabel', { job })}
          icon="check"
          size="compact"
          isDisabled={!isOnline}
          isLoading={acceptance.isLoading}
          onPress={() => sendAnswer('accepted')}
        />
      </Grid>
      <OfflineHint />
      <ConfirmDialog
        isVisible={isDeclining}
        title={t('carer.offer.declineTitle')}
        message={t('carer.offer.declineMessage', {
          service: t(`codes.service.${service}`),
          time: formatJobTime(offer),
        })}
        confirmLabel={t('carer.offer.decline')}
        cancelLabel={t('carer.offer.keep')}
        requiresConnection
        isLoading={refusal.isLoading}
        onConfirm={() => sendAnswer('declined')}
        onCancel={() => setIsDeclining(false)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
});
