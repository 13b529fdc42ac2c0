import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import type { FieldProps } from '../../hooks/useForm';
import { layout, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Box } from '../primitives/Box';
import { Touchable } from '../primitives/Touchable';
import { Words } from '../Words';

interface Props extends FieldProps<boolean> {
  label: string;
  hint?: string;
}

// The row is the control. In a browser only `inert` keeps the keyboard off the switch inside it.
const DECORATION = Platform.OS === 'web' ? { inert: true } : {};

export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  const { chart } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
    >
      <Box style={layout.fill}>
        <Words>{label}</Words>
        {hint ? (
          <Words variant="small" tone="muted">
            {hint}
          </Words>
        ) : null}
      </Box>
      <View aria-hidden style={styles.decoration} {...DECORATION}>
        <Switch value={value} color={chart} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  decoration: { pointerEvents: 'none' },
});
