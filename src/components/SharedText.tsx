import { memo, type ReactElement, type ReactNode } from 'react';
import type { FieldSource } from '../domain/import/confirmation';
import { t } from '../locales';
import { paletteStyles } from '../theme/usePalette';
import { Card } from './Card';
import { Words } from './Words';

const useStyles = paletteStyles(({ fitsWash }) => ({
  found: { backgroundColor: fitsWash, borderRadius: 4 },
}));

/** A shared text, with the places that fields were read from highlighted. */
export const SharedText = memo(function SharedText({
  text,
  sources = [],
}: {
  text: string;
  sources?: FieldSource[];
}): ReactElement {
  const styles = useStyles();
  const pieces: ReactNode[] = [];
  let shownTo = 0;
  for (const { start, end } of [...sources].sort((a, b) => a.start - b.start)) {
    if (end <= shownTo) continue;
    const from = Math.max(start, shownTo);
    pieces.push(
      text.slice(shownTo, from),
      <Words key={from} variant="strong" tone="fits" style={styles.found}>
        {text.slice(from, end)}
      </Words>,
    );
    shownTo = end;
  }
  return (
    <Card>
      <Words variant="label" tone="muted">
        {t('reading.sharedText')}
      </Words>
      <Words selectable>
        {pieces}
        {text.slice(shownTo)}
      </Words>
    </Card>
  );
});
