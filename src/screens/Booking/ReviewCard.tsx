import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Review } from '../../api/generated';
import { Card, Pill, Row, StarRating, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';

interface ReviewCardProps {
  title?: string;
  review: Pick<Review, 'stars' | 'text' | 'tags'> & Partial<Review>;
}

export function ReviewCard({ title, review }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { stars, text, tags, authorName, createdAt } = review;

  return (
    <Card title={title} style={styles.card}>
      <Row gap="sm" isWrapping style={styles.header}>
        <StarRating stars={stars} />
        {createdAt ? (
          <Text variant="caption" color="secondary">
            {joinDetails(authorName, formatDate(createdAt))}
          </Text>
        ) : null}
      </Row>
      {text ? <Text>{text}</Text> : null}
      {tags.length > 0 && (
        <Row gap="sm" isWrapping>
          {tags.map(tag => (
            <Pill key={tag} tone="neutral" label={t(`codes.reviewTag.${tag}`)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The border separates the card from a white sheet.
  card: { gap: spacing.sm, borderWidth: 1, borderColor: colors.divider },
  header: { justifyContent: 'space-between' },
});
