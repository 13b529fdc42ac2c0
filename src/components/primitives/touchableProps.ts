import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export type TouchableAccess = Pick<
  PressableProps,
  | 'role'
  | 'accessibilityHint'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-selected'
  | 'aria-valuetext'
>;

export interface TouchableProps extends TouchableAccess {
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress(): void;
}
