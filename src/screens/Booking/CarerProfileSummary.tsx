import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarerProfile } from '../../api/generated';
import { Avatar, Pill, Row, Stack, Text } from '../../components';
import { colors, radii, spacing, useTheme } from '../../theme';
import { CarerRating } from './CarerRating';

interface CarerProfileSummaryProps {
  carer: CarerProfile;
  /** Replaces the pill that says the carer is verified. */
  badge?: ReactNode;
}

function Statistic({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View accessible style={isStacked ? styles.statisticRow : styles.statistic}>
      {children}
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
    </View>
  );
}

function PillGroup({ title, labels }: { title: string; labels: string[] }): ReactElement | null {
  return labels.length === 0 ? null : (
    <Stack gap="xs">
      <Text weight="semibold" role="heading">
        {title}
      </Text>
      <Row gap="sm" isWrapping>
        {labels.map(label => (
          <Pill key={label} label={label} />
        ))}
      </Row>
    </Stack>
  );
}

export function CarerProfileSummary({ carer, badge }: CarerProfileSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <Row gap="lg" isWrapping>
        <Avatar name={carer.name} photoFileId={carer.photoFileId} size={92} />
        <View style={styles.identity}>
          <Text variant="title">{carer.name}</Text>
          <Text color="secondary">{t(`codes.carerKind.${carer.kind}`)}</Text>
          {badge ?? <Pill tone="success" icon="shield" label={t('booking.carer.verified')} />}
        </View>
      </Row>
      <Row gap="sm" isWrapping style={styles.statistics}>
        <Statistic label={t('booking.carer.experience')}>
          <Text weight="semibold">
            {t('booking.carer.years', { count: carer.yearsExperience })}
          </Text>
        </Statistic>
        <Statistic label={t('booking.carer.rating')}>
          <CarerRating carer={carer} hasCount={false} />
        </Statistic>
        <Statistic label={t('booking.carer.reviews')}>
          <Text weight="semibold">{carer.ratingCount}</Text>
        </Statistic>
      </Row>
      <PillGroup
        title={t('booking.carer.specialties')}
        labels={carer.specialties.map(code => t(`codes.specialty.${code}`))}
      />
      <PillGroup
        title={t('booking.carer.traits')}
        labels={carer.traits.map(code => t(`codes.trait.${code}`))}
      />
      <PillGroup
        title={t('booking.carer.languages')}
        labels={carer.languages.map(code => t(`codes.spokenLanguage.${code}`))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  identity: { flexShrink: 1, gap: 2 },
  statistics: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.muted },
  statistic: { flexGrow: 1, alignItems: 'center' },
  statisticRow: {
    width: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
