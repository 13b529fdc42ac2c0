import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { type AffordMonth, totalOf } from '../../domain/afford/checkAfford';
import type { Month } from '../../domain/dates/day';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import { layout, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Box } from '../primitives/Box';
import { Words } from '../Words';
import { MonthBar, yOf } from './MonthBar';
import { Swatch } from './Swatch';

interface Props {
  months: AffordMonth[];
  limitCents: number | null;
  /** Brought into view whenever it changes. */
  focusMonth: Month | undefined;
  selectedMonth: Month | undefined;
  onSelect(month: Month): void;
}

const MONTHS_DRAWN_AT_FIRST = 12;

export function MonthChart({ months, limitCents, focusMonth, selectedMonth, onSelect }: Props): ReactElement {
  const palette = usePalette();
  const { money } = useFormats();
  const width = Math.round(TOUCH_TARGET * Math.max(1, useWindowDimensions().fontScale * 0.8));
  const list = useRef<FlatList<AffordMonth>>(null);
  const topCents = months.reduce((top, month) => Math.max(top, totalOf(month)), limitCents ?? 1);

  // Two months before it stay in view, for comparison.
  const offset = Math.max(0, months.findIndex(({ month }) => month === focusMonth) - 2) * width;
  useEffect(() => list.current?.scrollToOffset({ offset, animated: false }), [offset]);

  return (
    <Box style={styles.chart}>
      <FlatList
        ref={list}
        horizontal
        data={months}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MONTHS_DRAWN_AT_FIRST}
        windowSize={7}
        keyExtractor={({ month }) => month}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        renderItem={({ item, index }) => (
          <MonthBar
            {...item}
            {...{ limitCents, topCents, width, onSelect }}
            showsYear={index === 0 || item.month.endsWith('-01')}
            isSelected={item.month === selectedMonth}
          />
        )}
      />
      {limitCents !== null && (
        <Box style={[styles.aboveLimit, { height: yOf(limitCents, topCents) - 1 }]}>
          <Words
            variant="tiny"
            maxFontSizeMultiplier={1.2}
            style={[styles.limit, { backgroundColor: palette.card }]}
          >
            {t('afford.chart.limit', { amount: money(limitCents) })}
          </Words>
        </Box>
      )}
      <Box style={layout.wrap}>
        <Swatch colour={palette.chart} label={t('afford.chart.existing')} />
        <Swatch colour={palette.text} label={t('afford.thisPurchase')} />
        <Swatch colour={palette.over} label={t('afford.chart.over')} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2 },
  aboveLimit: { position: 'absolute', top: 0, right: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  limit: { paddingHorizontal: 4, borderRadius: 4 },
});
