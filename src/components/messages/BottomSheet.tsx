import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { t } from '../../locales';
import { GAP, layout } from '../../theme/metrics';
import { paletteStyles } from '../../theme/usePalette';
import { IconButton } from '../buttons/IconButton';
import { Box } from '../primitives/Box';
import { Words } from '../Words';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

const useStyles = paletteStyles(({ scrim, card, muted }) => ({
  layer: { flex: 1, justifyContent: 'flex-end', backgroundColor: scrim },
  sheet: { maxHeight: '85%', backgroundColor: card, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  head: { paddingLeft: 18, paddingRight: 8 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    marginTop: 8,
    backgroundColor: muted,
  },
  body: { paddingHorizontal: 14, gap: GAP },
}));

/** Drawn in the app's own view, not a native modal, so that the lock's cover hides it too. */
export function BottomSheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onEnd(onClose);
  useBackButton(onClose);
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.layer}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Box style={[layout.column, styles.sheet]}>
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.head}>
              <Box style={styles.handle} />
              <Box style={layout.row}>
                <Words variant="heading" style={layout.fill}>
                  {title}
                </Words>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Box>
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={[styles.body, { paddingBottom: bottom + 20 }]}>
            {children}
          </ScrollView>
        </Box>
      </View>
    </Portal>
  );
}
