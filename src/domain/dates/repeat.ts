import {
  type Day,
  dayInMonth,
  dayNumber,
  dayOfMonth,
  monthNumber,
  monthStart,
  plusDays,
  plusMonths,
} from './day';

export type Interval = { days: number } | { months: number };

/** Counted from the first date, never from the one before: 31 Jan, 28 Feb, 31 Mar. */
export function nthDate(first: Day, interval: Interval, index: number): Day {
  return 'days' in interval
    ? plusDays(first, interval.days * index)
    : plusMonths(first, interval.months * index);
}

/** An endless series of dates, asked about by month number. It has none before its first date. */
export interface Series {
  countIn(month: number): number;
  datesIn(month: number): Day[];
}

export function seriesFrom(first: Day, interval: Interval): Series {
  if ('months' in interval) {
    const firstMonth = monthNumber(first);
    const countIn = (month: number): number =>
      month >= firstMonth && (month - firstMonth) % interval.months === 0 ? 1 : 0;
    return { countIn, datesIn: (month) => (countIn(month) ? [dayInMonth(month, dayOfMonth(first))] : []) };
  }
  const firstDay = dayNumber(first);
  const countBefore = (month: number): number => {
    const days = monthStart(month) - firstDay;
    return days > 0 ? Math.ceil(days / interval.days) : 0;
  };
  const countIn = (month: number): number => countBefore(month + 1) - countBefore(month);
  return {
    countIn,
    datesIn: (month) =>
      Array.from({ length: countIn(month) }, (_, index) =>
        nthDate(first, interval, countBefore(month) + index),
      ),
  };
}

/** The series' dates from one day through another. */
export function datesBetween(series: Series, from: Day, through: Day): Day[] {
  const dates: Day[] = [];
  for (let month = monthNumber(from); month <= monthNumber(through); month++) {
    dates.push(...series.datesIn(month).filter((date) => date >= from && date <= through));
  }
  return dates;
}

export const FREQUENCY_INTERVALS = {
  weekly: { days: 7 },
  fortnightly: { days: 14 },
  monthly: { months: 1 },
  yearly: { months: 12 },
} as const satisfies Record<string, Interval>;
