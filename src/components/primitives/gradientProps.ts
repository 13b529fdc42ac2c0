import type { ViewProps } from 'react-native';

export interface GradientProps extends ViewProps {
  colors: [string, string];
  /** Otherwise it runs from top to bottom. */
  isDiagonal?: boolean;
}
