import { type Day, monthNumber, plusDays } from '../dates/day';
import { datesBetween, FREQUENCY_INTERVALS, seriesFrom } from '../dates/repeat';
import { remembered } from '../ledger/lists';
import type { Ledger, Recurring } from '../ledger/records';
import type { DueItem, MonthlySource } from './dueItem';

const keyOf = (recurringId: string, date: Day): string => `${recurringId}:${date}`;

const paidKeys = remembered(
  (marks: Ledger['recurringPayments']) =>
    new Set(marks.map(({ recurringId, dueDate }) => keyOf(recurringId, dueDate))),
);

export function recurringSource(ledger: Ledger, recurring: Recurring, today: Day): MonthlySource {
  const { id, type, name, amountCents, countsToLimit, nextDate } = recurring;
  const series = seriesFrom(nextDate, FREQUENCY_INTERVALS[recurring.frequency]);

  function itemOn(date: Day): DueItem {
    const key = keyOf(id, date);
    // A subscription charges itself.
    const isPaid = type === 'subscription' ? date <= today : paidKeys(ledger.recurringPayments).has(key);
    const state = isPaid ? 'paid' : date < today ? 'overdue' : 'open';
    return { source: 'recurring', key, name, date, amountCents, state, countsToLimit, recurring };
  }

  return {
    centsIn: (month) => (countsToLimit ? amountCents * series.countIn(month) : 0),
    itemsIn: (month) => series.datesIn(month).map(itemOn),
    overdue: () =>
      type === 'subscription'
        ? []
        : datesBetween(series, nextDate, plusDays(today, -1))
            .map(itemOn)
            .filter(({ state }) => state === 'overdue'),
  };
}

/** The oldest overdue date or, with none, the next one still to pay. */
export function nextUnpaid(ledger: Ledger, recurring: Recurring, today: Day): DueItem {
  const source = recurringSource(ledger, recurring, today);
  let [next] = source.overdue();
  for (let month = Math.max(monthNumber(today), monthNumber(recurring.nextDate)); !next; month++) {
    next = source.itemsIn(month).find(({ state }) => state !== 'paid');
  }
  return next;
}
