import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, IconButton, Row, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useServerNow } from '../../../hooks/useServerNow';
import { spacing, useTheme } from '../../../theme';
import { getShortName } from '../../../utils/shortName';
import { toThaiTime } from '../../../utils/thaiTime';
import { NotificationBell } from '../../Notifications/NotificationBell';

interface HomeHeaderProps {
  hasElders: boolean;
  unreadCount: number;
}

function getDayPart(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '17:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader({ hasElders, unreadCount }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const { isStacked } = useTheme();
  const dayPart = getDayPart(toThaiTime(useServerNow()));

  return (
    <Row>
      {!isStacked && <Avatar name={displayName} tone="solid" />}
      <View style={styles.greeting}>
        <Text variant="caption" color="secondary" maxScale={1.5}>
          {t(`home.greeting.${hasElders ? dayPart : 'welcome'}`)}
        </Text>
        <Text
          variant="section"
          role="heading"
          color="primary"
          numberOfLines={1}
          maxScale={1.5}
          style={styles.name}
        >
          {getShortName(displayName, [])}
        </Text>
      </View>
      {hasElders && (
        <IconButton
          icon="maximize"
          label={t('home.scanQr')}
          onPress={() => navigation.navigate('ScanLink')}
        />
      )}
      <NotificationBell unreadCount={unreadCount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1 },
  name: { marginTop: -spacing.sm },
});
