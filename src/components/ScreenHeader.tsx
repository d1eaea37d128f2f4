import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  action?: ReactNode;
  isOnWash: boolean;
}

/** A screen without a back button is the root of a tab, and has the larger title. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  action,
  isOnWash,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isElder, isStacked, hasSideColumn } = useTheme();
  const isTitleBelow = onBack !== undefined && (action || subtitle ? isStacked : !hasSideColumn);

  const titles = (
    <>
      {title ? (
        <Text
          role="heading"
          variant={onBack ? 'header' : 'title'}
          color={onBack || (isElder && isOnWash) ? 'text' : 'primary'}
          maxScale={1.5}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="caption" color="secondary" maxScale={1.5} style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <Stack gap="xs">
      <Row>
        {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
        <View style={styles.titles}>{!isTitleBelow && titles}</View>
        {action}
      </Row>
      {isTitleBelow && <View>{titles}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  subtitle: { marginTop: -2 },
});
