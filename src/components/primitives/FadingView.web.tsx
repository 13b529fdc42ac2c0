import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { FADE } from '../../theme/metrics';

const fadeIn = StyleSheet.create({
  view: { animationKeyframes: [FADE.keyframes], animationDuration: `${FADE.ms}ms` } as ViewStyle,
}).view;

const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Plain CSS. Reanimated sets the animation again each time the content changes. */
export function FadingView({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return <View style={[style, !isMotionReduced && fadeIn]}>{children}</View>;
}
