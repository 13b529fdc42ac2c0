import { type DebtFilter, debtGroups } from '../../domain/debts/standing';
import { RECURRING_TYPES } from '../../domain/ledger/records';
import type { MonthBook } from '../../domain/months/monthBook';
import { t } from '../../locales';
import type { Formats } from '../../locales/formats';
import type { ListEntry } from './components/CardList';
import { DebtRow } from './components/DebtRow';
import { GoalRow, RecurringRow } from './components/RecurringRows';

export function debtEntries(book: MonthBook, filter: DebtFilter, { money }: Formats): ListEntry[] {
  return debtGroups(book, filter).flatMap(({ kind, standings, balanceCents }) => [
    {
      key: kind,
      heading: t(`debts.kinds.${kind}.plural`),
      total: filter === 'closed' ? undefined : t('debts.owed', { amount: money(balanceCents) }),
    },
    ...standings.map((standing) => ({ key: standing.debt.id, row: <DebtRow {...standing} /> })),
  ]);
}

export function recurringEntries(book: MonthBook): ListEntry[] {
  const { recurring, savingsGoals } = book.ledger;
  const group = (kind: 'bill' | 'subscription' | 'goal', rows: ListEntry[]): ListEntry[] =>
    rows.length > 0 ? [{ key: kind, heading: t(`debts.kinds.${kind}.plural`) }, ...rows] : [];
  return [
    ...RECURRING_TYPES.flatMap((type) =>
      group(
        type,
        recurring
          .filter((item) => item.type === type)
          .map((item) => ({ key: item.id, row: <RecurringRow book={book} recurring={item} /> })),
      ),
    ),
    ...group(
      'goal',
      savingsGoals.map((goal) => ({ key: goal.id, row: <GoalRow goal={goal} /> })),
    ),
  ];
}
