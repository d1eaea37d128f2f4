import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '../../../api/generated';
import { Card, IconTile, Row, Text } from '../../../components';
import { colors, radii, useTheme } from '../../../theme';
import { CATEGORY_STYLES } from '../categoryStyles';

interface NotificationCardProps {
  notification: Notification;
  time: string;
  onPress: (notification: Notification) => void;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  time,
  onPress,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const { category, title, body, isRead } = notification;
  const { icon, tone } = CATEGORY_STYLES[category];
  // The primary tint is also an unread card's background.
  const tileTone = !isRead && tone === 'primary' ? 'solid' : tone;
  const label = [!isRead && t('notifications.unread'), title, body, time]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      accessibilityLabel={label}
      onPress={() => onPress(notification)}
      style={!isRead && styles.unreadCard}
    >
      <Row style={styles.row}>
        {!isStacked && <IconTile icon={icon} tone={tileTone} />}
        <View style={styles.text}>
          <Text weight={isRead ? 'medium' : 'bold'}>{title}</Text>
          <Text variant="caption" color="secondary">
            {body}
          </Text>
          <Row gap="sm">
            {!isRead && <View style={styles.unreadDot} />}
            <Text variant="caption" color={isRead ? 'secondary' : 'primary'} weight="medium">
              {time}
            </Text>
          </Row>
        </View>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  unreadCard: { borderWidth: 1, borderColor: colors.washBlue, backgroundColor: colors.primaryTint },
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.accent },
});
