import type { CSSProperties } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import './primitives.css';

type Style = StyleProp<TextStyle>;

// In react-native-web, StyleSheet is also the function that turns styles into CSS.
const resolve = StyleSheet as unknown as (styles: Style[]) => [classes: string, inline?: CSSProperties];

/** Browser only: an element's class from primitives.css, with React Native styles on top. */
export function cssOf(base: string, style: Style): { className: string; style?: CSSProperties } {
  const [classes, inline] = resolve([style]);
  return { className: `${base} ${classes}`, style: inline };
}
