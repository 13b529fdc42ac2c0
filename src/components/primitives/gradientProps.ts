import type { BoxProps } from './boxProps';

export interface GradientProps extends BoxProps {
  colors: [string, string];
  /** Otherwise it runs from top to bottom. */
  isDiagonal?: boolean;
}
