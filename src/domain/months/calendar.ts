import { type Day, dayInMonth, dayOfMonth, lastDayOf, monthLength, weekdayOf } from '../dates/day';
import { groupedBy } from '../ledger/lists';
import type { DueItem } from './dueItem';
import type { MonthBook } from './monthBook';
import { paydayDates } from './paydays';

export const MARKERS = ['overdue', 'due', 'paid', 'bill', 'payday', 'goal'] as const;
export type Marker = (typeof MARKERS)[number];

function markerOf({ state, source }: DueItem): Marker {
  if (state === 'overdue') return 'overdue';
  if (source === 'goal') return 'goal';
  if (source === 'recurring') return 'bill';
  return state === 'paid' ? 'paid' : 'due';
}

export interface CalendarDay {
  day: Day;
  markers: Marker[];
}

/** A month's weeks, with null for the days of its neighbours. Sunday is weekday 0. */
export function calendarWeeks(
  book: MonthBook,
  month: number,
  firstWeekday: number,
): (CalendarDay | null)[][] {
  const first = dayInMonth(month, 1);
  const itemsByDay = groupedBy(book.itemsIn(month), ({ date }) => dayOfMonth(date));
  const paydays = new Set(
    book.ledger.paydays.flatMap((payday) => paydayDates(payday, first, lastDayOf(month))),
  );
  const lead = (weekdayOf(first) - firstWeekday + 7) % 7;

  function cell(number: number): CalendarDay | null {
    if (number < 1 || number > monthLength(month)) return null;
    const day = dayInMonth(month, number);
    const present = new Set(itemsByDay.get(number)?.map(markerOf));
    if (paydays.has(day)) present.add('payday');
    return { day, markers: MARKERS.filter((marker) => present.has(marker)) };
  }

  return Array.from({ length: Math.ceil((lead + monthLength(month)) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => cell(week * 7 + weekday + 1 - lead)),
  );
}
