import { type CSSProperties, memo, type ReactElement, useLayoutEffect, useReducer, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

// As a flex item, an input has the whole screen laid out again for each key.
const SLOT: CSSProperties = { display: 'flow-root', flex: 1, minWidth: 0 };

const { contained } = StyleSheet.create({
  contained: { display: 'block', width: '100%', contain: 'size layout' } as unknown as TextStyle,
});

const SteadyInput = memo(TextInput);

/** The browser has already drawn what was typed, so only a value from elsewhere is written to the element. */
export function PlainInput({ style, value = '', onChangeText, ...props }: TextInputProps): ReactElement {
  const input = useRef<TextInput & HTMLInputElement>(null);
  const report = useRef(onChangeText);
  // So that the element goes back to the value even when its owner ignores a key.
  const [, checkAgain] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    report.current = onChangeText;
    if (input.current && input.current.value !== value) input.current.value = value;
  });

  function handleChange(text: string): void {
    report.current?.(text);
    checkAgain();
  }

  return (
    <div style={SLOT}>
      <SteadyInput ref={input} style={[style, contained]} onChangeText={handleChange} {...props} />
    </div>
  );
}
