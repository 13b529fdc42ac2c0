import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { layout } from '../../theme/metrics';
import type { TouchableProps } from './touchableProps';

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactElement {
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
