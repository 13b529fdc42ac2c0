import { compareDays, type Day } from '../dates/day';
import { DEBT_KINDS, type Debt, type DebtKind, type Ledger } from '../ledger/records';
import { nearbyCardPayments } from '../months/cardSource';
import type { MonthBook } from '../months/monthBook';
import { installmentsByDebt, isOpen } from '../schedules/installments';
import { statementsOf } from './cards';

export interface DebtStanding {
  debt: Debt;
  /** What is still open; for a card, its last confirmed balance. */
  balanceCents: number;
  /** The earliest unpaid date, which may be past. Null for a closed debt. */
  nextDate: Day | null;
  isOverdue: boolean;
}

function cardStanding(ledger: Ledger, debt: Debt, today: Day): DebtStanding {
  const next = nearbyCardPayments(ledger, debt, today).find(
    ({ state, date }) => state === 'overdue' || (state === 'open' && date >= today),
  );
  const balanceCents = statementsOf(ledger, debt.id)[0]?.confirmedBalanceCents ?? 0;
  return { debt, balanceCents, nextDate: next?.date ?? null, isOverdue: next?.state === 'overdue' };
}

export function standingOf({ ledger, today }: MonthBook, debt: Debt): DebtStanding {
  if (debt.kind === 'card') return cardStanding(ledger, debt, today);
  let balanceCents = 0;
  let nextDate: Day | null = null;
  for (const installment of installmentsByDebt(ledger.installments).get(debt.id) ?? []) {
    if (!isOpen(installment)) continue;
    balanceCents += installment.amountCents;
    if (debt.status === 'active' && (!nextDate || installment.dueDate < nextDate))
      nextDate = installment.dueDate;
  }
  return { debt, balanceCents, nextDate, isOverdue: nextDate !== null && nextDate < today };
}

export const DEBT_FILTERS = ['active', 'overdue', 'closed'] as const;
export type DebtFilter = (typeof DEBT_FILTERS)[number];

const AFTER_ALL_DAYS = '9';

export interface DebtGroup {
  kind: DebtKind;
  standings: DebtStanding[];
  balanceCents: number;
}

/** The debts that pass a filter, by kind, the soonest due first. */
export function debtGroups(book: MonthBook, filter: DebtFilter): DebtGroup[] {
  const standings = book.ledger.debts
    .filter(({ status }) => (status === 'active') !== (filter === 'closed'))
    .map((debt) => standingOf(book, debt))
    .filter(({ isOverdue }) => isOverdue || filter !== 'overdue')
    .sort((a, b) => compareDays(a.nextDate ?? AFTER_ALL_DAYS, b.nextDate ?? AFTER_ALL_DAYS));
  return DEBT_KINDS.flatMap((kind) => {
    const ofKind = standings.filter(({ debt }) => debt.kind === kind);
    const balanceCents = ofKind.reduce((total, standing) => total + standing.balanceCents, 0);
    return ofKind.length > 0 ? [{ kind, standings: ofKind, balanceCents }] : [];
  });
}
