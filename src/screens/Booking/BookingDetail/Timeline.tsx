import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking, TimelineStep } from '../../../api/generated';
import { Card, Icon, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, spacing, useTheme } from '../../../theme';

const MARKER_SIZE = 28;

type StepState = 'done' | 'current' | 'not_needed' | 'pending';

interface TimelineProps {
  booking: Pick<Booking, 'status' | 'steps' | 'currentStep'>;
  title?: string;
}

interface TimelineRowProps {
  step: TimelineStep;
  state: StepState;
  /** The following step, which the connecting line leads to. */
  nextStep?: TimelineStep;
}

function TimelineRow({
  step: { step, at, note },
  state,
  nextStep,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { isStacked, getFontStyle } = useTheme();
  // A skipped step is named by its topic, because its label would say that it took place.
  const label =
    state === 'not_needed'
      ? t('booking.timeline.notNeeded', { step: t(`booking.timeline.topics.${step}`) })
      : t(`codes.step.${step}`);
  const time = at && formatTime(at);
  const spokenParts = [
    label,
    time ?? t('booking.timeline.notYet'),
    state === 'current' && t('booking.timeline.current'),
    note,
  ];
  // Centres the marker on the label's first line.
  const markerOffset = Math.max(0, (getFontStyle('body', 'regular').lineHeight - MARKER_SIZE) / 2);
  const inactiveColor = state === 'done' ? 'text' : 'secondary';

  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={[styles.rail, { top: markerOffset }]}>
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' && <Icon name="check" size={16} color={colors.inverse} />}
          {state === 'not_needed' && <Icon name="minus" size={16} color={colors.textSecondary} />}
          {state === 'current' && <View style={styles.dot} />}
        </View>
        {nextStep && (
          <View style={[styles.line, nextStep.outcome !== null && styles.recordedLine]} />
        )}
      </View>
      <View style={[styles.content, nextStep && styles.spacedContent]}>
        <View style={!isStacked && styles.labels}>
          <Text
            weight={state === 'current' ? 'semibold' : 'regular'}
            color={state === 'current' ? 'primary' : inactiveColor}
            style={styles.label}
          >
            {label}
          </Text>
          {time ? (
            <Text variant="caption" color="secondary">
              {time}
            </Text>
          ) : null}
        </View>
        {note ? (
          <View style={styles.note}>
            <Text variant="caption" color="secondary">{`“${note}”`}</Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ booking, title }: TimelineProps): ReactElement | null {
  const { t } = useTranslation();
  const isLive = booking.status === 'in_progress';
  const hasStepsAhead = isLive || booking.status === 'confirmed';
  const steps = booking.steps.filter(step => hasStepsAhead || step.outcome !== null);
  if (steps.length === 0) {
    return null;
  }

  return (
    <Card title={title}>
      <View role="list" aria-label={t('booking.timeline.label')}>
        {steps.map((step, index) => (
          <TimelineRow
            key={step.step}
            step={step}
            state={
              isLive && step.step === booking.currentStep ? 'current' : (step.outcome ?? 'pending')
            }
            nextStep={steps[index + 1]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: colors.success },
  current: {
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 6px ${colors.accentTint}`,
    zIndex: 1,
  },
  not_needed: { backgroundColor: colors.divider },
  pending: { borderWidth: 2, borderColor: colors.border },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.inverse },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  recordedLine: { backgroundColor: colors.success },
  content: { flex: 1, gap: spacing.xs },
  spacedContent: { paddingBottom: spacing.lg },
  labels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.field,
    backgroundColor: colors.muted,
  },
});
