import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Screen, Text } from '../../../components';
import { useTheme } from '../../../theme';

const SECTIONS = [
  { key: 'collected', icon: 'archive' },
  { key: 'health', icon: 'heart' },
  { key: 'purpose', icon: 'target' },
  { key: 'access', icon: 'eye' },
  { key: 'security', icon: 'lock' },
  { key: 'retention', icon: 'clock' },
  { key: 'rights', icon: 'user-check' },
] as const;

/** Also shown before sign-up, so it needs no session. */
export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasSideColumn } = useTheme();
  return (
    <Screen title={t('privacy.notice.title')} subtitle={t('privacy.notice.version')}>
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key}>
          <Row>
            {hasSideColumn && <IconTile icon={icon} />}
            <Text variant="section" role="heading" style={styles.title}>
              {t(`privacy.notice.sections.${key}.title`)}
            </Text>
          </Row>
          <Text>{t(`privacy.notice.sections.${key}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
