import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../../components/Icon';
import type { Marker } from '../../../domain/months/calendar';
import type { Tone } from '../../../theme/palettes';

// Each has its own shape, so colour is never the only difference.
const LOOKS: Record<Marker, { name: IconName; tone: Tone }> = {
  overdue: { name: 'alert', tone: 'over' },
  due: { name: 'circle', tone: 'text' },
  paid: { name: 'check-bold', tone: 'fits' },
  bill: { name: 'square-outline', tone: 'text' },
  payday: { name: 'star', tone: 'fits' },
  goal: { name: 'rhombus', tone: 'caution' },
};

export const MarkerShape = ({ marker }: { marker: Marker }): ReactElement => (
  <Icon {...LOOKS[marker]} size={11} />
);
