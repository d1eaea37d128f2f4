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

/** The width of each language's longest tab label and its margins, in multiples of the font size. */
const LONGEST_LABEL_WIDTH_EM = { th: 4.5, en: 5.4 };

interface TabButtonProps {
  name: TabName;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, width, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t(`navigation.tabs.${name}`);
  const preferredFont = useTheme().getFontStyle('micro', 'regular');
  // The label follows the text size until it fills its tab, and never wraps.
  const maxFontSize = width / LONGEST_LABEL_WIDTH_EM[i18n.language === 'th' ? 'th' : 'en'];
  const scale = Math.min(fontScale, maxFontSize / preferredFont.fontSize);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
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
          <Icon name={TAB_ICONS[name]} color={isSelected ? colors.inverse : colors.textSecondary} />
        </View>
      </View>
      <Text
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'primary' : 'secondary'}
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: preferredFont.fontSize * scale,
          lineHeight: Math.ceil(preferredFont.lineHeight * scale),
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
  const barWidth = useWindowDimensions().width - 2 * (spacing.md + spacing.xs);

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
          style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as TabName}
              width={barWidth / state.routes.length}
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
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  tile: {
    width: 42,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
