import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTones } from '../theme/usePalette';
import { PlainText } from './primitives/PlainText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT: string = MaterialCommunityIcons.getFontFamily();

export const glyphOf = (name: IconName): string =>
  String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));

const SIZES = [12, 16, 18, 20, 22, 24, 26, 28, 30, 32] as const;

const sizeStyles = StyleSheet.create(
  Object.fromEntries(SIZES.map((fontSize) => [fontSize, { fontFamily: ICON_FONT, fontSize }])),
);

interface Props {
  name: IconName;
  size?: (typeof SIZES)[number];
  tone?: Tone;
}

/** Decoration only: screen readers skip it. The font is loaded before the first screen, so this is plain text. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
  const tones = useTones();
  return (
    <PlainText
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[sizeStyles[size], tones[tone]]}
    >
      {glyphOf(name)}
    </PlainText>
  );
});
