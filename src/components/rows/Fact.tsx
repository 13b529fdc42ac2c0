import type { ReactElement } from 'react';
import { layout } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Box } from '../primitives/Box';
import { Words } from '../Words';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its figure on one line. */
export function Fact({ label, value, tone }: Props): ReactElement {
  return (
    <Box accessible role="group" aria-label={`${label}: ${value}`} style={layout.spread}>
      <Words tone="muted" style={layout.shrink}>
        {label}
      </Words>
      <Words variant="strong" tone={tone} style={layout.shrink}>
        {value}
      </Words>
    </Box>
  );
}
