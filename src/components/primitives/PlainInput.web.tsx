import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

const SLOT: CSSProperties = { display: 'flow-root', flex: 1, minWidth: 0 };

const { contained } = StyleSheet.create({
  contained: { display: 'block', width: '100%', contain: 'size layout' } as unknown as TextStyle,
});

/** As a flex item, an input has the whole screen laid out again for each key. */
export function PlainInput({ style, ...props }: TextInputProps): ReactElement {
  return (
    <div style={SLOT}>
      <TextInput style={[style, contained]} {...props} />
    </div>
  );
}
