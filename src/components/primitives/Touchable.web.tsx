import type { ReactElement } from 'react';
import { cssOf } from './cssOf';
import type { TouchableProps } from './touchableProps';

/** The browser's own button, which follows the pointer and dims itself with no render. */
export function Touchable({ style, onPress, accessibilityHint, ...props }: TouchableProps): ReactElement {
  return (
    <button
      type="button"
      aria-description={accessibilityHint}
      onClick={() => onPress()}
      {...props}
      {...cssOf('touchable', style)}
    />
  );
}
