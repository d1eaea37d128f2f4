import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { radii, spacing, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  primary: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert-triangle',
} as const satisfies Record<string, IconName>;

interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Rendered on the right, or below in a narrow window, such as a `Countdown`. */
  trailing?: ReactNode;
  /** Has the screen reader speak the notice when it appears. */
  isAlert?: boolean;
}

export function Notice({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  trailing,
  isAlert = false,
}: NoticeProps): ReactElement {
  const { touchTarget, isNarrow, getFontStyle } = useTheme();
  const { foreground, background } = tones[tone];
  const textStyle = { color: foreground };
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <View style={[styles.icon, { height: getFontStyle('body', 'regular').lineHeight }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <View style={styles.content}>
        {title ? (
          <Text weight="semibold" style={textStyle}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'body'} style={textStyle}>
            {message}
          </Text>
        ) : null}
        {isNarrow && trailing}
        {action && (
          <Touchable onPress={action.onPress} style={[styles.action, { minHeight: touchTarget }]}>
            <Text weight="semibold" style={[styles.actionLabel, textStyle]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {!isNarrow && trailing}
    </View>
  );
}

/** Shows why a request failed. Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger" isAlert message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  icon: { justifyContent: 'center' },
  content: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
