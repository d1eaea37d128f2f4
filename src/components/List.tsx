import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, useTheme } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SectionHeader } from './SectionHeader';
import { Divider, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, with an avatar for example. */
  leading?: ReactNode;
  value?: string;
  /** Must not contain a button if the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A white card of rows, with a divider between each two. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <Stack gap="sm">
      {title ? <SectionHeader title={title} /> : null}
      <View style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </Stack>
  );
}

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  isDestructive,
}: RowContentProps): ReactElement {
  const { isStacked, hasSideColumn } = useTheme();
  const accessory = (
    <>
      {value ? (
        <Text color="secondary" style={!isStacked && styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  return (
    <>
      {leading ??
        (icon && hasSideColumn && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={styles.text}>
        <Text weight="semibold" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && accessory}
      </View>
      {!isStacked && accessory}
    </>
  );
}

export function ListRow({ onPress, ...contentProps }: ListRowProps): ReactElement {
  const { touchTarget } = useTheme();
  const rowStyle = [styles.row, { minHeight: touchTarget + spacing.sm }];

  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      <RowContent {...contentProps} />
      <Icon name="chevron-right" color={colors.controlBorder} />
    </Touchable>
  ) : (
    <View style={rowStyle}>
      <RowContent {...contentProps} />
    </View>
  );
}

/** A row that is one switch, so that the whole row is the touch target. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const { touchTarget, isStacked } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, { minHeight: touchTarget + spacing.sm }]}
    >
      <RowContent {...contentProps} icon={isStacked ? undefined : contentProps.icon} />
      <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
        <View style={styles.thumb}>{value && <Icon name="check" size={14} />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: {
    ...shadows.card,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
