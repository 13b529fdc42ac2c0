import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { layout } from '../../theme/metrics';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({ style, disabled, onPress, ...props }: Props): ReactElement {
  // A new handler alone is no reason to draw the button again.
  const press = useLatestCallback(() => onPress());
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, (pressed || disabled) && layout.pressed]}
      {...props}
    />
  );
}
