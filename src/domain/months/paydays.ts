import { type Day, plusDays } from '../dates/day';
import { datesBetween, FREQUENCY_INTERVALS, seriesFrom } from '../dates/repeat';
import type { Payday } from '../ledger/records';
import { sumCents } from '../money/sums';
import { itemsBetween, type MonthBook } from './monthBook';

const LONGEST_PAY_GAP_DAYS = 31;

export function paydayDates({ firstDate, frequency }: Payday, from: Day, through: Day): Day[] {
  if (frequency === 'once') return firstDate >= from && firstDate <= through ? [firstDate] : [];
  return datesBetween(seriesFrom(firstDate, FREQUENCY_INTERVALS[frequency]), from, through);
}

export interface NextPayday {
  date: Day;
  /** Unpaid debts, bills and subscriptions from today until the day before, inside the limit or not. */
  dueBeforeCents: number;
}

/** The first payday after today. */
export function nextPayday(book: MonthBook): NextPayday | null {
  const tomorrow = plusDays(book.today, 1);
  const [date] = book.ledger.paydays
    .flatMap((payday) =>
      payday.firstDate >= tomorrow
        ? [payday.firstDate]
        : paydayDates(payday, tomorrow, plusDays(tomorrow, LONGEST_PAY_GAP_DAYS)),
    )
    .sort();
  if (!date) return null;
  const items = itemsBetween(book, book.today, plusDays(date, -1));
  return {
    date,
    dueBeforeCents: sumCents(items.filter(({ state, source }) => state === 'open' && source !== 'goal')),
  };
}
