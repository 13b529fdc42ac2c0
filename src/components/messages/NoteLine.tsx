import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Icon, type IconName } from '../Icon';
import { Box } from '../primitives/Box';
import { Words } from '../Words';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export const NoteLine = memo(function NoteLine({ icon, text, tone = 'text' }: Props): ReactElement {
  return (
    <Box style={styles.line}>
      <Icon name={icon} size={18} tone={tone} />
      <Words variant={tone === 'over' ? 'smallStrong' : 'small'} tone={tone} style={layout.fill}>
        {text}
      </Words>
    </Box>
  );
});

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 6 } });
