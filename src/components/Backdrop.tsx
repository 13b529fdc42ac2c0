import type { ReactElement, ReactNode } from 'react';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Gradient } from './primitives/Gradient';

export function Backdrop({ children }: { children?: ReactNode }): ReactElement {
  const { backdrop } = usePalette();
  return (
    <Gradient colors={backdrop} style={layout.fill}>
      {children}
    </Gradient>
  );
}
