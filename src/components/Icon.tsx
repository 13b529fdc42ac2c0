import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';
import { PlainText } from './primitives/PlainText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT: string = MaterialCommunityIcons.getFontFamily();

export const glyphOf = (name: IconName): string =>
  String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: screen readers skip it. The font is loaded before the first screen, so this is plain text. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <PlainText
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: ICON_FONT, fontSize: size, color }}
    >
      {glyphOf(name)}
    </PlainText>
  );
});
