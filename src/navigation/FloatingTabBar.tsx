import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '../components';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { colors, gradients, radii, shadows, spacing, useTheme } from '../theme';
import { TAB_ICONS, type TabName } from './tabs';

/** The widths of each language's tab labels with their margins, in multiples of the font size. */
const LABEL_WIDTHS_EM = { th: { average: 3.6, longest: 4.3 }, en: { average: 4.2, longest: 4.9 } };
const MAX_LABEL_SCALE = 1.25;
/** Below this window width, an elder's labels need most of the bar's side margins. */
const NARROW_WINDOW_WIDTH = 360;

interface TabButtonProps {
  name: TabName;
  averageWidth: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, averageWidth, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t(`navigation.tabs.${name}`);
  const { isElder, touchTarget, secondaryTextColor, getFontStyle } = useTheme();
  const variant = isElder ? 'caption' : 'micro';
  const baseFont = getFontStyle(variant, 'regular', 1);
  const labelWidths = LABEL_WIDTHS_EM[i18n.language === 'th' ? 'th' : 'en'];
  // The labels follow the text size until they fill the bar, and never wrap.
  const fontSize = Math.min(
    getFontStyle(variant, 'regular').fontSize * fontScale,
    baseFont.fontSize * MAX_LABEL_SCALE,
    averageWidth / labelWidths.average,
  );
  // Tabs have equal widths if the longest label allows it, and otherwise follow their labels.
  const flexBasis = fontSize * labelWidths.longest <= averageWidth ? 0 : 'auto';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, { flexBasis, minWidth: touchTarget }]}
    >
      <View style={styles.tile}>
        {isSelected && (
          <LinearGradient
            colors={gradients.activeTab}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View>
          <Icon
            name={TAB_ICONS[name]}
            size={isElder ? 24 : 20}
            color={isSelected ? colors.inverse : secondaryTextColor}
          />
        </View>
      </View>
      <Text
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'primary' : 'secondary'}
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: Math.ceil((baseFont.lineHeight * fontSize) / baseFont.fontSize),
        }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { width } = useWindowDimensions();
  const { isElder } = useTheme();
  const marginHorizontal = isElder && width < NARROW_WINDOW_WIDTH ? spacing.xs : spacing.md;
  const barWidth = width - 2 * (marginHorizontal + spacing.xs);

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  // Screens pad their content by the reported height, which is 0 while the keyboard is open.
  return (
    <View
      style={styles.container}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={[0, 0.7]}
        style={styles.backdrop}
      />
      {!isKeyboardVisible && (
        <View
          role="tablist"
          style={[
            styles.bar,
            { marginHorizontal, marginBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as TabName}
              averageWidth={barWidth / state.routes.length}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  // Fades the content that would otherwise show in the gap below the bar.
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  tile: {
    width: 42,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
