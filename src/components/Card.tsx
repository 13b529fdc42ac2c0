import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { BORDER, GAP } from '../theme/metrics';
import { paletteStyles, usePalette } from '../theme/usePalette';
import { Box } from './primitives/Box';
import { FadingView } from './primitives/FadingView';
import { Gradient } from './primitives/Gradient';
import { Words } from './Words';

interface Props {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const useCardStyles = paletteStyles(({ card, border, glow }) => ({
  card: {
    backgroundColor: card,
    borderColor: border,
    borderWidth: BORDER,
    borderRadius: 20,
    padding: 14,
    gap: GAP,
  },
  answer: { borderRadius: 28, padding: 16, overflow: 'hidden' },
  behind: { zIndex: -1 },
  glow: {
    position: 'absolute',
    top: -50,
    right: -40,
    width: 160,
    height: 160,
    borderRadius: 80,
    backgroundColor: glow,
  },
}));

export function Card({ title, style, children }: Props): ReactElement {
  const styles = useCardStyles();
  return (
    <FadingView style={[styles.card, style]}>
      {title ? <Words variant="heading">{title}</Words> : null}
      {children}
    </FadingView>
  );
}

/** A screen's one large gradient card, which holds its answer. */
export function AnswerCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  return (
    <Card style={styles.answer}>
      <Gradient colors={usePalette().answer} isDiagonal style={[StyleSheet.absoluteFill, styles.behind]} />
      <Box style={[styles.glow, styles.behind]} />
      {children}
    </Card>
  );
}
