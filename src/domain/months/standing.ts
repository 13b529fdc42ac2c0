import { type Day, monthNumber } from '../dates/day';
import { sumCents } from '../money/sums';
import type { MonthBook } from './monthBook';

export interface MonthStanding {
  /** The due total: what counts to the limit, paid or not. Arrears are no part of it. */
  dueCents: number;
  paidCents: number;
  limitCents: number | null;
}

/** A month from its 1st through this day. */
export function standingThrough(book: MonthBook, day: Day): MonthStanding {
  const due = book
    .itemsIn(monthNumber(day))
    .filter(({ countsToLimit, date }) => countsToLimit && date <= day);
  return {
    dueCents: sumCents(due),
    paidCents: sumCents(due.filter(({ state }) => state === 'paid')),
    limitCents: book.ledger.settings.monthlyLimitCents,
  };
}
