import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Box } from './Box';
import type { GradientProps } from './gradientProps';

/** Plain CSS. Expo's version measures itself, so it draws a tab's first frame at the wrong angle. */
export function Gradient({ colors, isDiagonal, style, ...props }: GradientProps): ReactElement {
  const backgroundImage = `linear-gradient(to bottom${isDiagonal ? ' right' : ''}, ${colors.join()})`;
  return <Box style={[style, { backgroundImage } as ViewStyle]} {...props} />;
}
