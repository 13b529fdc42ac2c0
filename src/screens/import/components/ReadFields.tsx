import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Box } from '../../../components/primitives/Box';
import { Chip, type ChipProps } from '../../../components/rows/Chip';
import { Words } from '../../../components/Words';
import { isForeign } from '../../../domain/forms/importedFields';
import type { Confirmation } from '../../../domain/import/confirmation';
import { isCurrency } from '../../../domain/money/currencies';
import { moneyFormatter } from '../../../domain/money/formatMoney';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { type Formats, intervalText } from '../../../locales/formats';
import { layout } from '../../../theme/metrics';

type ShownField =
  'amountCents' | 'count' | 'interval' | 'firstDate' | 'promoEndDate' | 'ratePct' | 'lender' | 'merchant';

/** The fields that this kind of plan has, in words; undefined where the text is silent. */
function shownValues(
  read: Confirmation,
  { currency, locale, fullDay }: Formats,
): [ShownField, string | undefined][] {
  const { amountCents, count, interval, firstDate, promoEndDate, ratePct, schedule } = read;
  const money = moneyFormatter(read.currency && isCurrency(read.currency) ? read.currency : currency, locale);
  const isZeroPercent = read.kind === 'deferred_interest';
  const values: [ShownField, string | undefined, boolean][] = [
    ['amountCents', amountCents === undefined ? undefined : money(amountCents), true],
    ['count', count?.toString(), !isZeroPercent],
    [
      'interval',
      interval ? intervalText(interval) : schedule && t('reading.asListed'),
      !isZeroPercent && count !== 1,
    ],
    ['firstDate', firstDate && fullDay(firstDate), true],
    ['promoEndDate', promoEndDate && fullDay(promoEndDate), isZeroPercent],
    ['ratePct', ratePct === undefined ? undefined : `${ratePct}%`, isZeroPercent],
    ['lender', read.lender, true],
    ['merchant', read.merchant, true],
  ];
  return values.filter(([, , applies]) => applies).map(([field, value]) => [field, value]);
}

function markOf(read: Confirmation, field: ShownField, isFound: boolean, currency: string): ChipProps {
  if (!isFound) return { text: t('reading.marks.missing'), tone: 'over', icon: 'minus' };
  if (field === 'amountCents' && isForeign(read, currency))
    return { text: t('reading.marks.foreign'), tone: 'caution', icon: 'alert' };
  const guess = read.guessed?.[field];
  return guess
    ? { text: t(`reading.marks.${guess}`), tone: 'caution', icon: 'help' }
    : { text: t('reading.marks.found'), tone: 'fits', icon: 'check' };
}

export function ReadFields({ read }: { read: Confirmation }): ReactElement {
  const formats = useFormats();
  return (
    <Card>
      {shownValues(read, formats).map(([field, value]) => {
        const label = t(`reading.fields.${field}`);
        const mark = markOf(read, field, value !== undefined, formats.currency);
        return (
          <Box
            key={field}
            accessible
            role="group"
            aria-label={[label, value, mark.text].filter(Boolean).join(', ')}
            style={layout.row}
          >
            <Words variant="small" tone="muted" style={styles.label}>
              {label}
            </Words>
            <Box style={[layout.fill, layout.spread]}>
              <Words variant="strong" style={layout.shrink}>
                {value ?? '–'}
              </Words>
              <Chip {...mark} />
            </Box>
          </Box>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { width: '29%' } });
