import type { ReactElement } from 'react';
import { Box } from '../../../components/primitives/Box';
import { DueRow } from '../../../components/rows/DueRow';
import { FirstFew } from '../../../components/rows/FirstFew';
import { ListRow } from '../../../components/rows/ListRow';
import { KIND_ICONS } from '../../../components/rows/looks';
import { Words } from '../../../components/Words';
import { type AffordAnswer, type AffordMonth, totalOf } from '../../../domain/afford/checkAfford';
import { monthLines } from '../../../domain/afford/explain';
import type { MonthBook } from '../../../domain/months/monthBook';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { layout } from '../../../theme/metrics';

interface Props {
  book: MonthBook;
  answer: AffordAnswer;
  month: AffordMonth;
}

/** Every payment in one bar. */
export function MonthBreakdown({ book, answer, month }: Props): ReactElement {
  const formats = useFormats();
  const { money, weekday } = formats;
  const limitCents = book.ledger.settings.monthlyLimitCents;
  const totalCents = totalOf(month);
  const lines = monthLines(book, answer, month.month);
  return (
    <>
      <Box style={layout.spread}>
        <Words variant="heading">{formats.month(month.month)}</Words>
        <Words variant="strong" tone={totalCents > (limitCents ?? Infinity) ? 'over' : 'text'}>
          {limitCents === null
            ? money(totalCents)
            : t('common.amountOf', { amount: money(totalCents), whole: money(limitCents) })}
        </Words>
      </Box>
      {lines.length === 0 && <Words tone="muted">{t('afford.chart.nothingDue')}</Words>}
      <FirstFew items={lines} atFirst={12}>
        {(line) =>
          'item' in line ? (
            <DueRow key={line.item.key} {...line} />
          ) : (
            <ListRow
              key={line.position}
              icon={KIND_ICONS.purchase}
              title={t('afford.thisPurchase')}
              detail={`${weekday(line.payment.dueDate)} · ${t('common.position', { position: line.position, total: answer.payments.length })}`}
              amount={money(line.payment.amountCents)}
            />
          )
        }
      </FirstFew>
    </>
  );
}
