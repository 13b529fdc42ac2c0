import { daysBetween } from '../../dates/day';
import { type Interval, nthDate } from '../../dates/repeat';
import type { DateMention } from '../find/dates';
import { amountsAs } from '../find/facts';
import { allMatches } from '../text/phrases';
import { spanOf } from '../text/spans';
import { numberOf } from '../words/common';
import { DEFERRED_INTEREST, PROMOTION, PROMOTION_LENGTH } from '../words/terms';
import { type Clues, countsAs } from './clues';
import { dayFinding, finding, type Findings } from './findings';

// Anything shorter is "pay in 30 days".
const SHORTEST_PROMOTION = 62;

function purchaseDate({ dates, writtenOn }: Clues): DateMention | undefined {
  const past = dates.filter(({ day }) => day <= writtenOn);
  return (
    past.find(({ role }) => role === 'purchase') ??
    past.find(
      ({ role, form }) => role === 'unlabelled' || role === 'first' || (role === 'due' && form === 'now'),
    )
  );
}

/** "No interest if paid in full by": a balance with a deadline and no fixed payments. */
export function promoPlan(clues: Clues, folded: string): Findings | undefined {
  const { text, dates, writtenOn } = clues;
  const hasFixedPayments =
    countsAs(clues, 'all').some(({ count }) => count > 1) || amountsAs(clues, 'each').length > 0;
  if (!DEFERRED_INTEREST.test(text) && (hasFixedPayments || !PROMOTION.test(text))) return undefined;

  const purchase = purchaseDate(clues);
  const ahead = dates.filter(
    ({ day, form, role }) =>
      form === 'written' && role !== 'unrelated' && daysBetween(purchase?.day ?? writtenOn, day) > 0,
  );
  const latest = [...ahead].sort((a, b) => (a.day < b.day ? 1 : -1))[0];
  const deadline =
    ahead.find(({ role }) => role === 'deadline') ??
    (latest && daysBetween(writtenOn, latest.day) >= SHORTEST_PROMOTION ? latest : undefined);
  const length = allMatches(PROMOTION_LENGTH, folded).find((match) => text[match.index] !== '~');
  const term: Interval | undefined =
    length &&
    (length[2]!.startsWith('d') ? { days: numberOf(length[1]!) } : { months: numberOf(length[1]!) });
  const computed = length &&
    term &&
    purchase && { value: nthDate(purchase.day, term, 1), from: [spanOf(length)], guess: purchase.guess };
  const promoEndDate = dayFinding(deadline) ?? computed;
  const isShort = term ? 'days' in term && term.days < SHORTEST_PROMOTION : !promoEndDate;
  const rate = clues.percentages.find(({ isRate, value }) => isRate && value > 0);
  if (isShort && !rate) return undefined;

  const amount = amountsAs(
    clues,
    'promotional',
    'financed',
    'price',
    'total',
    'unlabelled',
    'remaining',
    'paid',
    'payment',
  )[0];
  const billed =
    amount?.role === 'price' && clues.bill.hasAdjustments ? (clues.bill.principal ?? amount) : amount;
  return {
    kind: finding('deferred_interest'),
    amountCents: finding(billed?.cents, billed),
    firstDate: dayFinding(purchase),
    promoEndDate,
    ratePct: finding(rate?.value, rate),
  };
}
