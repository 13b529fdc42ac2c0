import type { ReactElement } from 'react';
import type { BoxProps } from './boxProps';
import { cssOf } from './cssOf';

/** A bare div, without the touch and layout handling that react-native-web sets up for each view. */
export function Box({ style, accessible: _accessible, ...props }: BoxProps): ReactElement {
  return <div {...props} {...cssOf('box', style)} />;
}
