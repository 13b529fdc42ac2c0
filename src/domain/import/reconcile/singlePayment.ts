import { plusDays } from '../../dates/day';
import { amountsAs } from '../find/facts';
import { FROM_SHIPPING, HAS_SHIPPED } from '../words/dates';
import { PAY_ALL_LATER, PAY_IN_DAYS, SINGLE_PAYMENT } from '../words/terms';
import { allMatches } from '../text/phrases';
import { spanOf } from '../text/spans';
import { type Clues, countsAs } from './clues';
import { dayFinding, finding, type Findings } from './findings';
import { statedTotal } from './total';

/** "Pay in 30 days": the whole price, once, later. */
export function singlePayment(clues: Clues, folded: string, hasLender: boolean): Findings | undefined {
  const { text, writtenOn, bill } = clues;
  if (
    countsAs(clues, 'all', 'more', 'times').some(
      ({ count, kind }) => (count > 1 && count !== 30) || kind === 'more',
    )
  )
    return undefined;
  // "In 30 days" is masked as a date by now.
  const inDays = allMatches(PAY_IN_DAYS, folded).find(({ index }) => text[index] !== '~');
  const named = inDays ?? SINGLE_PAYMENT.exec(text);
  const ahead = clues.dates.filter(
    ({ role, day, form }) =>
      form !== 'now' &&
      (role === 'deadline' ||
        role === 'due' ||
        role === 'next' ||
        role === 'first' ||
        (role === 'unlabelled' && day > writtenOn)),
  );
  const written = ahead.filter(({ form }) => form === 'written');
  const due = written.find(({ role }) => role !== 'unlabelled') ?? written[0] ?? ahead[0];
  const dueAmount =
    clues.rows.find(({ date }) => date === due)?.amount ??
    amountsAs(clues, 'payment', 'remaining', 'each')[0];
  const isWhole = dueAmount && dueAmount.cents === bill.principal?.cents;
  const isImplied =
    hasLender &&
    due &&
    new Set(written.map(({ day }) => day)).size < 2 &&
    clues.intervals.length === 0 &&
    (isWhole || (PAY_ALL_LATER.test(text) && (!dueAmount || !bill.principal)));
  if ((!named && !isImplied) || clues.checkoutRow?.amount) return undefined;

  const stated = statedTotal({ ...bill, bearsInterest: false }, 1);
  const amountCents = finding(stated.cents, stated.source) ?? finding(dueAmount?.cents, dueAmount);
  const purchase = clues.dates.find(({ role }) => role === 'purchase');
  const awaitsShipping = due?.form !== 'written' && FROM_SHIPPING.test(text) && !HAS_SHIPPED.test(text);
  const byName =
    inDays && finding(plusDays(purchase?.day ?? writtenOn, Number(inDays[1] ?? inDays[2])), spanOf(inDays));
  const firstDate = awaitsShipping ? undefined : (dayFinding(due) ?? byName);
  return {
    amountCents,
    count: finding(1, named ? spanOf(named) : undefined),
    firstDate,
    schedule: amountCents &&
      firstDate && { ...firstDate, value: [{ date: firstDate.value, amountCents: amountCents.value }] },
  };
}
