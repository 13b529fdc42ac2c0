import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ComponentProps, memo, type ReactElement } from 'react';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: screen readers skip it. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
