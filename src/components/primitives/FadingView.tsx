import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { FADE } from '../../theme/metrics';

const FADE_IN: CSSAnimationProperties = { animationName: FADE.keyframes, animationDuration: FADE.ms };

export function FadingView({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return <Animated.View style={[style, !useReducedMotion() && FADE_IN]}>{children}</Animated.View>;
}
