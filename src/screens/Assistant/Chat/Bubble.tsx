import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, radii, shadows, spacing } from '../../../theme';

interface ReplyBubbleProps {
  isEmergency?: boolean;
  children: ReactNode;
}

export function QuestionBubble({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bubble, styles.question]}>
      <Text color="inverse" aria-label={t('assistant.questionLabel', { text })}>
        {text}
      </Text>
    </View>
  );
}

export function ReplyBubble({ isEmergency = false, children }: ReplyBubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, styles.reply, isEmergency && styles.emergency]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  reply: {
    ...shadows.card,
    alignSelf: 'flex-start',
    maxWidth: '92%',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  emergency: { backgroundColor: colors.dangerTint },
});
