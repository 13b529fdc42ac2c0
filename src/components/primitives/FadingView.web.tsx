import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { FADE } from '../../theme/metrics';
import { Box } from './Box';
import type { BoxProps } from './boxProps';

const fadeIn = StyleSheet.create({
  view: { animationKeyframes: [FADE.keyframes], animationDuration: `${FADE.ms}ms` } as ViewStyle,
}).view;

const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Plain CSS. Reanimated sets the animation again each time the content changes. */
export function FadingView({ style, children }: Pick<BoxProps, 'style' | 'children'>): ReactElement {
  return <Box style={[style, !isMotionReduced && fadeIn]}>{children}</Box>;
}
