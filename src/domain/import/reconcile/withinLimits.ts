import { type Day, isDay } from '../../dates/day';
import {
  EARLIEST_DAY,
  LATEST_DAY,
  MAX_INTERVAL_DAYS,
  MAX_INTERVAL_MONTHS,
  MAX_PAYMENTS,
  MAX_RATE_PCT,
} from '../../limits';
import { maxAmountCents } from '../../money/currencies';
import { type Finding, type Findings } from './findings';

const isAllowedDay = (day: Day): boolean => isDay(day) && day >= EARLIEST_DAY && day <= LATEST_DAY;
const isBetween1And = (most: number, value: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= most;

const kept = <Value>(
  found: Finding<Value> | undefined,
  isAllowed: (value: Value) => boolean,
): Finding<Value> | undefined => (found && isAllowed(found.value) ? found : undefined);

/** Leaves out whatever the form would refuse. */
export function withinLimits(plan: Findings, currency: string): Findings {
  const count = kept(plan.count, (value) => isBetween1And(MAX_PAYMENTS, value));
  const amountCents = kept(
    plan.amountCents,
    (cents) => isBetween1And(maxAmountCents(currency), cents) && cents >= (count?.value ?? 1),
  );
  const firstDate = kept(plan.firstDate, isAllowedDay);
  return {
    ...plan,
    amountCents,
    count,
    firstDate,
    interval: kept(plan.interval, (step) =>
      'days' in step
        ? isBetween1And(MAX_INTERVAL_DAYS, step.days)
        : isBetween1And(MAX_INTERVAL_MONTHS, step.months),
    ),
    promoEndDate: kept(plan.promoEndDate, (day) => isAllowedDay(day) && day > (firstDate?.value ?? '')),
    ratePct: kept(plan.ratePct, (rate) => rate <= MAX_RATE_PCT),
    schedule:
      amountCents &&
      count &&
      kept(plan.schedule, (payments) =>
        payments.every(({ date, amountCents: cents }) => isAllowedDay(date) && cents > 0),
      ),
  };
}
