import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking, Matching } from '../../../api/generated';
import { Card, IconTile, Notice, Row, Text } from '../../../components';
import type { IconName } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { formatBaht } from '../../../utils/text';

interface MatchingCardProps {
  booking: Booking;
  matching: Matching;
}

function NextEvent({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { hasSideColumn } = useTheme();
  return (
    <Row style={styles.event}>
      {hasSideColumn && <IconTile icon={icon} size={36} />}
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

/** Why the booking has no carer yet, and what happens next. */
export function MatchingCard({ booking, matching }: MatchingCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const { state, chosenCarer, openOfferCount, nextOfferAt, cancelsAt, returnReason } = matching;
  const isChoiceNeeded = state === 'choice_needed';
  const isDepositKept = booking.cancellationOpensRefund;

  function describeState(): string {
    if (state !== 'offered') {
      return t(isChoiceNeeded ? 'booking.detail.next.choose' : 'booking.detail.next.searching');
    }
    return chosenCarer
      ? t('booking.detail.next.offeredChosen', { name: chosenCarer.name })
      : t('booking.detail.next.offered', { count: openOfferCount });
  }

  return (
    <>
      {isChoiceNeeded && chosenCarer && (
        <Notice
          tone="warning"
          isAlert
          icon="user-x"
          title={t('booking.detail.declined', { name: chosenCarer.name })}
        />
      )}
      {!isChoiceNeeded && returnReason && (
        <Notice tone="warning" title={t(`booking.detail.returned.${returnReason}`)} />
      )}
      {!isChoiceNeeded && matching.isDelayed && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('booking.detail.delayedTitle')}
          message={t('booking.detail.delayedMessage')}
        />
      )}
      <Card title={t('booking.detail.whatsNext')}>
        <NextEvent icon={state === 'offered' ? 'send' : 'search'} text={describeState()} />
        {state === 'offered' && nextOfferAt ? (
          <NextEvent
            icon="users"
            text={t('booking.detail.next.nextOffer', { time: formatTime(nextOfferAt) })}
          />
        ) : null}
        <NextEvent
          icon="credit-card"
          text={
            isDepositKept
              ? t('booking.detail.next.depositKept')
              : t('booking.detail.next.deposit', { amount: formatBaht(booking.deposit) })
          }
        />
        <NextEvent
          icon="clock"
          text={t('booking.detail.next.cancels', {
            time: `${formatDay(cancelsAt)} ${formatTime(cancelsAt)}`,
          })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
