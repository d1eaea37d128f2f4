import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, Role, StyleProp, View, ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role'> {
  role?: Role;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The base of every pressable control: it has a role and shows its pressed state. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
