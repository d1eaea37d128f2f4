import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, type IconName } from '../../components';

interface DetailLineProps {
  icon: IconName;
  text: string;
}

export function DetailLine({ icon, text }: DetailLineProps): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={18} />
      <Text variant="caption" color="secondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
