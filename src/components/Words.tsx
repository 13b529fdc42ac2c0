import { memo, type ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { typeScale } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { useTones } from '../theme/usePalette';
import { PlainText } from './primitives/PlainText';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
}

const HEADINGS = new Set(['display', 'title', 'heading']);

/** All text in the app. */
export const Words = memo(function Words({
  variant = 'body',
  tone = 'text',
  style,
  ...props
}: Props): ReactElement {
  const tones = useTones();
  const role = HEADINGS.has(variant) ? 'heading' : undefined;
  return <PlainText role={role} style={[typeScale[variant], tones[tone], style]} {...props} />;
});
