import { type Day, type Month, monthNumber } from '../dates/day';
import { type StaleCard, staleCards } from '../debts/cards';
import { type Deadline, openDeadlines } from '../debts/deadlines';
import { remembered } from '../ledger/lists';
import { sumCents } from '../money/sums';
import type { DueItem } from '../months/dueItem';
import type { MonthBook } from '../months/monthBook';
import { nextPayday } from '../months/paydays';
import type { Payment } from '../schedules/buildSchedule';
import { type AffordAnswer, type AffordMonth, chargedMonth, totalOf } from './checkAfford';

/** The fullest month that the proposal touches. Its total is the limit that the plan would take. */
export function tightestMonth({ months }: AffordAnswer): AffordMonth | null {
  return months
    .filter(({ proposedCents }) => proposedCents > 0)
    .reduce<AffordMonth | null>(
      (fullest, month) => (fullest && totalOf(fullest) >= totalOf(month) ? fullest : month),
      null,
    );
}

export type MonthLine = { item: DueItem; isArrears: boolean } | { payment: Payment; position: number };

/** Everything in a month's bar: the proposal first, then arrears, then what is due. */
export function monthLines(book: MonthBook, { payments }: AffordAnswer, month: Month): MonthLine[] {
  const number = monthNumber(month);
  const arrears = number === monthNumber(book.today) ? book.arrears() : [];
  return [
    ...payments
      .map((payment, index) => ({ payment, position: index + 1 }))
      .filter(({ payment }) => chargedMonth(payment, book.today) === number),
    ...arrears.map((item) => ({ item, isArrears: true })),
    ...book.itemsIn(number).flatMap((item) => (item.countsToLimit ? [{ item, isArrears: false }] : [])),
  ];
}

/** What a verdict should not hide. None of it changes the verdict. */
export interface Cautions {
  overdueCents: number;
  staleCards: StaleCard[];
  nearDeadlines: Deadline[];
  monthsAlreadyOver: Month[];
  beforePayday: { date: Day; cents: number; includesPurchase: boolean } | null;
}

const standing = remembered((book: MonthBook) => ({
  overdueCents: sumCents(book.overdue()),
  staleCards: staleCards(book.ledger, book.today),
  nearDeadlines: openDeadlines(book.ledger, book.today).filter(({ urgency }) => urgency !== 'normal'),
  payday: nextPayday(book),
}));

export function cautionsFor(book: MonthBook, { months, payments }: AffordAnswer): Cautions {
  const { payday, ...ofTheLedger } = standing(book);
  const limit = book.ledger.settings.monthlyLimitCents ?? Infinity;
  const purchaseCents = sumCents(payments.filter(({ dueDate }) => payday && dueDate < payday.date));
  const cents = (payday?.dueBeforeCents ?? 0) + purchaseCents;
  return {
    ...ofTheLedger,
    monthsAlreadyOver: months.filter(({ existingCents }) => existingCents > limit).map(({ month }) => month),
    beforePayday:
      payday && cents > 0 ? { date: payday.date, cents, includesPurchase: purchaseCents > 0 } : null,
  };
}
