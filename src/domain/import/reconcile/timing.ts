import type { Day } from '../../dates/day';
import { type Interval, nthDate } from '../../dates/repeat';
import type { DateMention } from '../find/dates';
import { type Clues, countsAs } from './clues';
import { dayFinding, type Finding, finding } from './findings';
import { intervalOf, lengthInDays } from './intervals';
import type { Split } from './split';

export interface Timing {
  firstDate?: Finding<Day>;
  interval?: Finding<Interval>;
  /** Set when the regular payments start at a date of their own, not one interval after the first. */
  restart?: { day: Day; interval: Interval };
}

interface NumberedDate {
  number: number;
  date: DateMention;
}

const USUAL_INTERVALS: Interval[] = [
  { months: 1 },
  { days: 7 },
  { days: 14 },
  { days: 15 },
  { days: 28 },
  { days: 30 },
];

/** Which payment is next, from "2 of 4 paid", "3 left", the balance, or a first payment that is made. */
function nextNumber(clues: Clues, split?: Split): number | undefined {
  if (clues.paidCount !== undefined) return clues.paidCount + 1;
  const left = countsAs(clues, 'more')[0];
  if (left && split && left.count <= split.count) return split.count - left.count + 1;
  const paid = split?.each && clues.bill.paidCents / split.each.cents;
  if (paid && Number.isInteger(paid)) return paid + 1;
  const balance = clues.amounts.find(({ role }) => role === 'remaining');
  const open = split?.each && balance && balance.cents / split.each.cents;
  if (open && Number.isInteger(open) && open <= split.count) return split.count - open + 1;
  return clues.checkoutRow ||
    clues.opening?.role === 'first' ||
    clues.rows.some(({ date }) => date.role === 'first')
    ? 2
    : undefined;
}

/** The dates whose place in the plan is known, earliest place first. */
function numberedDates(clues: Clues, split?: Split): NumberedDate[] {
  const { checkoutRow, opening, rows } = clues;
  const openingDate =
    checkoutRow?.date ??
    (split?.isOpeningExtra
      ? rows.find(
          ({ amount, date }) => amount === opening && (date.role !== 'first' || opening?.role !== 'each'),
        )?.date
      : undefined);
  const hasDeposit = split?.isOpeningExtra && opening?.role === 'deposit';
  const numbered = rows.flatMap(({ date }): NumberedDate[] => {
    if (date === openingDate) return [{ number: 1, date }];
    const followsOpening = openingDate ? date.day > openingDate.day : hasDeposit;
    let number = date.number;
    if (date.role === 'last') number ??= split?.count;
    else if (date.role === 'next') number ??= nextNumber(clues, split);
    else if (date.role === 'first' && (number ?? 1) === 1) number = followsOpening ? 2 : 1;
    return number ? [{ number, date }] : [];
  });
  // A lone due date is the first, or the first after the opening payment.
  const plain = rows.filter(
    ({ date }) => date.form !== 'now' && !numbered.some((each) => each.date === date),
  );
  const earliest = plain
    .filter(({ date }) => date.role !== 'next')
    .sort((a, b) => (a.date.day < b.date.day ? -1 : 1))[0];
  if (earliest && numbered.length === 0) {
    const number = earliest.date.isSettled ? (clues.paidCount ?? 1) : (nextNumber(clues, split) ?? 1);
    numbered.push({ number: Math.max(1, number), date: earliest.date });
  }
  return numbered.sort((a, b) => a.number - b.number);
}

/** The usual interval that leads from one numbered date to another, or that fills the plan's stated length. */
function derivedInterval(
  clues: Clues,
  [first, ...others]: NumberedDate[],
  count?: number,
): Finding<Interval> | undefined {
  const other = others.find(({ number }) => number > first!.number);
  if (first && other) {
    const fits = USUAL_INTERVALS.find(
      (step) => nthDate(first.date.day, step, other.number - first.number) === other.date.day,
    );
    if (fits) return finding(fits, other.date);
  }
  for (const source of count ? clues.planLengths : []) {
    const length = source.interval;
    if ('months' in length && count! - length.months >= 0 && count! - length.months <= 1)
      return finding({ months: 1 }, source);
    const days =
      'days' in length &&
      [count! - 1, count!].map((gaps) => length.days / gaps).find((gap) => [7, 14, 15, 30].includes(gap));
    if (days) return finding({ days }, source);
  }
  return undefined;
}

/** When a described plan starts and how often it repeats. */
export function timingOf(clues: Clues, split?: Split): Timing {
  const numbered = numberedDates(clues, split);
  const stated = clues.intervals[0];
  const interval = stated ? finding(stated.interval, stated) : derivedInterval(clues, numbered, split?.count);
  const purchase = clues.dates.find(({ role }) => role === 'purchase');
  const second = numbered.find(({ number }) => number === 2)?.date;
  const countBack = ({ number, date }: NumberedDate): Finding<Day> | undefined =>
    interval && dayFinding(date, nthDate(date.day, interval.value, 1 - number));

  const [head] = numbered;
  const later = numbered.find(({ number }) => number > 1);
  let firstDate = head?.number === 1 ? dayFinding(head.date) : undefined;
  const counted = later && countBack(later);
  if (head?.date.isAssumed && counted && counted.value < head.date.day) firstDate = counted;
  // An opening payment with no date of its own was made with the purchase.
  const isPaidAtPurchase =
    clues.opening && (clues.opening.role === 'deposit' || clues.opening.role === 'paid');
  if (!firstDate && isPaidAtPurchase && purchase) firstDate = dayFinding(purchase);
  if (!(split?.isOpeningExtra && clues.opening?.role === 'deposit')) firstDate ??= counted;

  if (!firstDate || !second || !interval || nthDate(firstDate.value, interval.value, 1) === second.day)
    return { firstDate, interval };
  const step = intervalOf([firstDate.value, second.day]);
  const isClose = step && Math.abs(lengthInDays(step) - lengthInDays(interval.value)) < 1;
  return isClose
    ? { firstDate, interval }
    : { firstDate, restart: { day: second.day, interval: interval.value } };
}
