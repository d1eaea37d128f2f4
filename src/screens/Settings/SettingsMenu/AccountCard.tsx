import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, IconButton, Row, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useTheme } from '../../../theme';
import { formatPhone } from '../../../utils/text';
import { NameSheet } from './NameSheet';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const { displayName, phone, role } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <Row>
        {!isStacked && <Avatar name={displayName} size={60} tone="solid" />}
        <View style={styles.text}>
          <Text variant="section">{displayName}</Text>
          <Text variant="caption" color="secondary">
            {t(`codes.role.${role}`)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatPhone(phone)}
          </Text>
        </View>
        {role !== 'carer' && (
          <IconButton
            icon="edit-2"
            variant="tinted"
            label={t('settings.name.edit')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Row>
      {role === 'carer' && (
        <Text variant="caption" color="secondary">
          {t('settings.name.carerNote')}
        </Text>
      )}
      {isEditing && <NameSheet displayName={displayName} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
