import { type Day, dayInMonth, dayOfMonth, monthNumber } from '../dates/day';
import { statementsOf } from '../debts/cards';
import type { Debt, Ledger } from '../ledger/records';
import type { DueItem, MonthlySource } from './dueItem';

export function cardSource(ledger: Ledger, card: Debt, today: Day): MonthlySource {
  const statements = statementsOf(ledger, card.id);
  const months = statements.map(({ month }) => monthNumber(month));

  /** The month's own statement or, failing that, the latest before it. */
  function basisFor(month: number): number {
    let index = 0;
    while (index < months.length && months[index]! > month) index++;
    return index;
  }

  function centsIn(month: number): number {
    const index = basisFor(month);
    const basis = statements[index];
    if (!basis) return 0;
    const isKept = card.status !== 'archived' || (months[index] === month && basis.paidAt);
    return isKept ? basis.plannedPaymentCents : 0;
  }

  function itemsIn(month: number): DueItem[] {
    const amountCents = centsIn(month);
    if (amountCents === 0) return [];
    const index = basisFor(month);
    const basis = statements[index]!;
    const statement = months[index] === month ? basis : null;
    const date = statement?.dueDate ?? dayInMonth(month, card.dueDay ?? dayOfMonth(basis.dueDate));
    // A later confirmed balance already contains whatever an earlier month left unpaid.
    const isOverdue = statement === statements[0] && date < today;
    const state = statement?.paidAt ? 'paid' : isOverdue ? 'overdue' : 'open';
    const key = `${card.id}:${month}`;
    return [
      {
        source: 'card',
        key,
        name: card.name,
        date,
        amountCents,
        state,
        countsToLimit: true,
        debt: card,
        statement,
      },
    ];
  }

  return {
    centsIn,
    itemsIn,
    overdue: () =>
      months[0] === undefined ? [] : itemsIn(months[0]).filter(({ state }) => state === 'overdue'),
  };
}

/** An overdue payment from further back, then last month's through the month after next. */
export function nearbyCardPayments(ledger: Ledger, card: Debt, today: Day): DueItem[] {
  const source = cardSource(ledger, card, today);
  const lastMonth = monthNumber(today) - 1;
  return [
    ...source.overdue().filter(({ date }) => monthNumber(date) < lastMonth),
    ...[0, 1, 2, 3].flatMap((ahead) => source.itemsIn(lastMonth + ahead)),
  ];
}
