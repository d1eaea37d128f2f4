import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarerMatch, Trait } from '../../../api/generated';
import { Avatar, Card, Icon, Pill, Row, Text } from '../../../components';
import { colors, spacing, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { CarerRating } from '../CarerRating';

const MAX_SPECIALTY_COUNT = 2;

interface CarerMatchCardProps {
  carer: CarerMatch;
  /** The card names only these traits. The profile lists all of them. */
  requiredTraits: Trait[];
  /** The carer that the screen's primary action continues with. */
  isHighlighted: boolean;
  onPress: () => void;
}

export function CarerMatchCard({
  carer,
  requiredTraits,
  isHighlighted,
  onPress,
}: CarerMatchCardProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isStacked } = useTheme();
  const tags = [
    ...carer.specialties.slice(0, MAX_SPECIALTY_COUNT).map(code => t(`codes.specialty.${code}`)),
    ...carer.traits
      .filter(trait => requiredTraits.includes(trait))
      .map(code => t(`codes.trait.${code}`)),
  ];
  const details = (
    <Text variant="caption" color="secondary">
      {joinDetails(
        t(`codes.carerKind.${carer.kind}`),
        t('booking.carer.years', { count: carer.yearsExperience }),
        carer.distanceKm !== null &&
          t('booking.carer.distance', { distance: carer.distanceKm.toFixed(1) }),
      )}
    </Text>
  );

  return (
    <Card onPress={onPress} style={[styles.card, isHighlighted && styles.highlighted]}>
      {(carer.isBestMatch || carer.hasVisitedBefore || isHighlighted) && (
        <Row gap="sm">
          <Row gap="sm" isWrapping style={styles.fill}>
            {carer.isBestMatch && (
              <Pill tone="solid" icon="award" label={t('booking.wizard.carers.bestMatch')} />
            )}
            {carer.hasVisitedBefore && (
              <Pill tone="success" icon="heart" label={t('booking.wizard.carers.visitedBefore')} />
            )}
          </Row>
          {isHighlighted && <Icon name="check-circle" size={22} />}
        </Row>
      )}
      <Row>
        <Avatar name={carer.name} photoFileId={carer.photoFileId} size={56} />
        <View style={styles.fill}>
          <Row gap="sm">
            <Row gap="xs" style={styles.fill}>
              <Text variant="section" style={styles.name}>
                {carer.name}
              </Text>
              <Icon name="shield" size={16} color={colors.success} />
            </Row>
            {!isNarrow && <CarerRating carer={carer} />}
          </Row>
          {!isStacked && details}
          {isNarrow && <CarerRating carer={carer} />}
        </View>
      </Row>
      {isStacked && details}
      {tags.length > 0 && (
        <Row isWrapping style={styles.tags}>
          {tags.map(tag => (
            <Pill key={tag} label={tag} />
          ))}
        </Row>
      )}
      <Row gap="sm">
        <Icon name="globe" size={16} color={colors.textSecondary} />
        <Text variant="caption" color="secondary" style={styles.fill}>
          {carer.languages.map(code => t(`codes.spokenLanguage.${code}`)).join(', ')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  highlighted: { borderColor: colors.primary },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  tags: { gap: 6 },
});
