import type { ReactElement } from 'react';
import { TOUCH_TARGET } from '../../theme/metrics';
import { paletteStyles } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../primitives/Touchable';

interface Props {
  icon: IconName;
  label: string;
  /** The round black button. */
  isMain?: boolean;
  onPress(): void;
}

const useStyles = paletteStyles(({ text }) => ({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  main: { width: 58, height: 58, borderRadius: 29, backgroundColor: text },
}));

export function IconButton({ icon, label, isMain, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isMain && styles.main]}>
      <Icon name={icon} size={isMain ? 30 : 24} tone={isMain ? 'inverse' : 'text'} />
    </Touchable>
  );
}
