import { memo, type ReactElement, useState } from 'react';
import { Card } from '../../../components/Card';
import { MonthChart } from '../../../components/charts/MonthChart';
import { Words } from '../../../components/Words';
import { tightestMonth } from '../../../domain/afford/explain';
import type { Month } from '../../../domain/dates/day';
import { t } from '../../../locales';
import type { Checked } from '../hooks/usePurchase';
import { MonthBreakdown } from './MonthBreakdown';

export const MonthsCard = memo(function MonthsCard({
  checked: { book, answer },
}: {
  checked: Checked;
}): ReactElement {
  const [opened, setOpened] = useState<Month>();
  const openMonth = answer.months.find(({ month }) => month === opened);
  const focusMonth = answer.overMonths[0] ?? tightestMonth(answer)?.month;
  return (
    <Card>
      <MonthChart
        months={answer.months}
        limitCents={book.ledger.settings.monthlyLimitCents}
        focusMonth={focusMonth}
        selectedMonth={openMonth?.month ?? focusMonth}
        onSelect={setOpened}
      />
      {openMonth ? (
        <MonthBreakdown key={opened} book={book} answer={answer} month={openMonth} />
      ) : (
        <Words variant="small" tone="muted">
          {t('afford.chart.hint')}
        </Words>
      )}
    </Card>
  );
});
