import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { FADE } from '../../theme/metrics';
import { Box } from './Box';
import type { BoxProps } from './boxProps';

const styles = StyleSheet.create({
  fadeIn: { animationKeyframes: [FADE.keyframes], animationDuration: `${FADE.ms}ms` } as ViewStyle,
  // With a transform of its own, a view that is pushed down the page is not painted again.
  movesWhole: { transform: 'translate(0)' },
});

const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Plain CSS. Reanimated sets the animation again each time the content changes. */
export function FadingView({ style, children }: Pick<BoxProps, 'style' | 'children'>): ReactElement {
  return <Box style={[styles.movesWhole, style, !isMotionReduced && styles.fadeIn]}>{children}</Box>;
}
