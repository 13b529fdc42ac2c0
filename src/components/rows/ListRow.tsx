import type { ReactElement, ReactNode } from 'react';
import { layout } from '../../theme/metrics';
import { paletteStyles } from '../../theme/usePalette';
import { Box } from '../primitives/Box';
import { Touchable } from '../primitives/Touchable';
import { Icon, type IconName } from '../Icon';
import { Words } from '../Words';
import { Chip, type ChipProps } from './Chip';

export interface ListRowProps {
  icon?: IconName;
  title: string;
  detail?: string;
  chips?: ChipProps[];
  amount?: string;
  /** A control of its own at the row's end. */
  action?: ReactNode;
  onPress?: () => void;
}

const useStyles = paletteStyles(({ field }) => ({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 46 },
  icon: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: field,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
}));

/** A round icon, a name over its detail and chips, and a bold amount. Screen readers read it as one. */
export function ListRow({
  icon,
  title,
  detail,
  chips = [],
  amount,
  action,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <Box style={styles.icon}>
          <Icon name={icon} size={20} />
        </Box>
      )}
      <Box style={layout.fill}>
        <Box style={layout.spread}>
          <Words style={layout.shrink}>{title}</Words>
          {amount ? <Words variant="strong">{amount}</Words> : null}
        </Box>
        <Box style={styles.details}>
          {detail ? (
            <Words variant="small" tone="muted" style={layout.shrink}>
              {detail}
            </Words>
          ) : null}
          {chips.map((chip) => (
            <Chip key={chip.text} {...chip} />
          ))}
        </Box>
      </Box>
    </>
  );
  const label = [title, amount, detail, ...chips.map(({ text }) => text)].filter(Boolean).join(', ');
  return (
    <Box style={layout.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <Box accessible role="group" aria-label={label} style={styles.main}>
          {content}
        </Box>
      )}
      {action}
    </Box>
  );
}
