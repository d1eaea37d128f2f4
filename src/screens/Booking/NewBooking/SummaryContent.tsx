import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetElderQuery } from '../../../api/generated';
import type { CarerMatch, GetBookingQuoteApiArg, Quote } from '../../../api/generated';
import {
  Avatar,
  Button,
  Card,
  Divider,
  KeyValueRow,
  ListGroup,
  ListRow,
  QueryView,
  Skeleton,
  Stack,
  Text,
} from '../../../components';
import { formatBaht } from '../../../utils/text';
import { HealthSummary } from '../../Family/HealthSummary';
import { BookingFacts } from '../BookingFacts';
import { CarerRating } from '../CarerRating';
import { useWizard } from './draft';

interface SummaryContentProps {
  job: GetBookingQuoteApiArg;
  quote: Quote;
  carer: CarerMatch | null;
}

function PriceCard({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('booking.price.title')}>
      <Stack gap="sm">
        {quote.travelFee > 0 && (
          <>
            <KeyValueRow
              label={t('booking.price.care')}
              value={formatBaht(quote.price - quote.travelFee)}
            />
            <KeyValueRow label={t('booking.price.travelFee')} value={formatBaht(quote.travelFee)} />
          </>
        )}
        <KeyValueRow
          isEmphasized
          label={t('booking.price.total')}
          value={formatBaht(quote.price)}
        />
        <Divider />
        <KeyValueRow label={t('booking.price.depositLater')} value={formatBaht(quote.deposit)} />
        <KeyValueRow label={t('booking.price.balanceLater')} value={formatBaht(quote.balance)} />
      </Stack>
    </Card>
  );
}

function HealthCard({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetElderQuery({ elderId });

  return (
    <QueryView query={query} skeleton={<Skeleton cardCount={1} />}>
      {({ health }) => (
        <Card title={t('booking.wizard.summary.health')}>
          <HealthSummary health={health} />
          <Text variant="caption" color="secondary">
            {t('booking.wizard.summary.healthHint')}
          </Text>
          <Button
            label={t('booking.wizard.summary.editHealth')}
            icon="edit-2"
            variant="tinted"
            size="compact"
            onPress={() => navigation.navigate('EditElder', { elderId, section: 'health' })}
          />
        </Card>
      )}
    </QueryView>
  );
}

export function SummaryContent({ job, quote, carer }: SummaryContentProps): ReactElement {
  const { t } = useTranslation();
  const { elder, draft } = useWizard();
  const kindLabel = t(`codes.carerKind.${job.carerKind}`);
  const destination = job.service === 'escort' && {
    hospital: draft.hospital,
    department: draft.department,
  };

  return (
    <>
      <ListGroup>
        {carer ? (
          <ListRow
            leading={<Avatar name={carer.name} photoFileId={carer.photoFileId} />}
            title={carer.name}
            subtitle={kindLabel}
            trailing={<CarerRating carer={carer} />}
          />
        ) : (
          <ListRow
            icon="award"
            tone="solid"
            title={t('booking.wizard.carers.bestMatch')}
            subtitle={t('booking.wizard.summary.bestMatchHint')}
          />
        )}
      </ListGroup>
      <BookingFacts
        elderName={elder.name}
        facts={{
          ...job,
          ...quote,
          ...destination,
          traits: draft.traits,
          languages: draft.languages,
        }}
      >
        <KeyValueRow label={t('booking.wizard.requirements.kind')} value={kindLabel} />
      </BookingFacts>
      <PriceCard quote={quote} />
      <HealthCard elderId={elder.id} />
    </>
  );
}
