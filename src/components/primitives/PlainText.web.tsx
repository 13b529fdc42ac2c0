import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { cssOf } from './cssOf';

/** A bare span, without the touch and layout handling that react-native-web sets up for each text. */
export function PlainText(props: TextProps): ReactElement {
  if (props.numberOfLines) return <Text {...props} />;
  const { role, style, children } = props;
  return (
    <span
      dir="auto"
      role={role}
      aria-level={role === 'heading' ? 1 : undefined}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      {...cssOf(props.selectable === false ? 'text unselectable' : 'text', style)}
    >
      {children}
    </span>
  );
}
