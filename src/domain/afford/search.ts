// The searches behind "what would fit". They step day and month numbers and build no schedule.
import { type Day, dayFromNumber, dayNumber, monthNumber, monthOfDayNumber, monthStart } from '../dates/day';
import { MAX_PAYMENTS } from '../limits';
import { splitEvenly } from '../money/sums';
import type { EvenPlan, Payment } from '../schedules/buildSchedule';
import type { Proposal } from './proposal';

const DAYS_SEARCHED = 365;

/** What is left of the limit in a month; below zero when it is already over. */
export type Room = (month: number) => number;

/** The month of each payment, for a start on a given day number. It never decreases with the index. */
type MonthOfPayment = (start: number, index: number) => number;

function monthOfPayment(proposal: Proposal, payments: Payment[]): MonthOfPayment {
  if ('payments' in proposal) {
    const days = payments.map(({ dueDate }) => dayNumber(dueDate));
    return (start, index) => monthOfDayNumber(start + days[index]! - days[0]!);
  }
  const { interval } = proposal;
  return 'days' in interval
    ? (start, index) => monthOfDayNumber(start + index * interval.days)
    : (start, index) => monthOfDayNumber(start) + index * interval.months;
}

/** Whether no payment takes its month over. */
function allFit(
  count: number,
  monthAt: (index: number) => number,
  centsAt: (index: number) => number,
  room: Room,
): boolean {
  let month = -1;
  let left = 0;
  for (let index = 0; index < count; index++) {
    const paymentMonth = monthAt(index);
    if (paymentMonth !== month) left = room((month = paymentMonth));
    left -= centsAt(index);
    if (left < 0) return false;
  }
  return true;
}

/** The first later start that fits. Fitting is not monotonic, so a start is passed over only when it provably fails. */
export function findLaterStart(proposal: Proposal, payments: Payment[], room: Room, today: Day): Day | null {
  const monthOf = monthOfPayment(proposal, payments);
  const centsAt = (index: number): number => payments[index]!.amountCents;
  const keepsItsMonths = 'interval' in proposal && 'months' in proposal.interval;
  const asked = dayNumber(payments[0]!.dueDate);

  let start = Math.max(asked + 1, dayNumber(today));
  const monthAt = (index: number): number => monthOf(start, index);
  while (start <= asked + DAYS_SEARCHED) {
    if (allFit(payments.length, monthAt, centsAt, room)) return dayFromNumber(start);
    // A monthly plan's payments land in the same months from every start in one month.
    start = keepsItsMonths ? monthStart(monthOfDayNumber(start) + 1) : start + 1;
  }
  return null;
}

/** The smallest larger count that fits from the same date. */
export function findFewestPayments(plan: EvenPlan, room: Room, today: Day): number | null {
  const monthOf = monthOfPayment(plan, []);
  const start = dayNumber(plan.firstDate);
  const thisMonth = monthNumber(today);
  const months: number[] = [];
  const monthAt = (index: number): number => (months[index] ??= Math.max(thisMonth, monthOf(start, index)));

  for (let count = plan.count + 1; count <= Math.min(MAX_PAYMENTS, plan.amountCents); count++) {
    const { firstCents, eachCents } = splitEvenly(plan.amountCents, count);
    if (allFit(count, monthAt, (index) => (index === 0 ? firstCents : eachCents), room)) return count;
  }
  return null;
}

/** The largest multiple of the count that fits on the same dates. */
export function findLargestAmount(
  paymentsByMonth: Map<number, Payment[]>,
  count: number,
  room: Room,
  maxCents: number,
): number | null {
  let eachCents = Math.floor(maxCents / count);
  paymentsByMonth.forEach((payments, month) => {
    eachCents = Math.min(eachCents, Math.floor(room(month) / payments.length));
  });
  return eachCents >= 1 ? eachCents * count : null;
}
