import { compareDays, type Day, daysBetween, plusDays } from '../dates/day';
import { buildSchedule, type EvenPlan, type Payment, termsOfPlan } from '../schedules/buildSchedule';

/** An even split, or any other plan as its list of payments. */
export type Proposal = EvenPlan | { payments: Payment[] };

/** In date order. */
export const paymentsOf = (proposal: Proposal): Payment[] =>
  'payments' in proposal
    ? [...proposal.payments].sort((a, b) => compareDays(a.dueDate, b.dueDate))
    : buildSchedule(termsOfPlan('bnpl', proposal));

/** The same payments from another start, every date moved by the same number of days. */
export function startingOn(payments: Payment[], start: Day): Payment[] {
  const shift = daysBetween(payments[0]?.dueDate ?? start, start);
  return payments.map(({ dueDate, amountCents }) => ({ dueDate: plusDays(dueDate, shift), amountCents }));
}
