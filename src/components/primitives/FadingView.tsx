import type { ReactElement } from 'react';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { FADE } from '../../theme/metrics';
import type { BoxProps } from './boxProps';

const FADE_IN: CSSAnimationProperties = { animationName: FADE.keyframes, animationDuration: FADE.ms };

export function FadingView({ style, children }: Pick<BoxProps, 'style' | 'children'>): ReactElement {
  return <Animated.View style={[style, !useReducedMotion() && FADE_IN]}>{children}</Animated.View>;
}
