import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { GradientProps } from './gradientProps';

const CORNER_TO_CORNER = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function Gradient({ isDiagonal, ...props }: GradientProps): ReactElement {
  return <LinearGradient {...props} {...(isDiagonal && CORNER_TO_CORNER)} />;
}
