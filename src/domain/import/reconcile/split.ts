import { daysBetween } from '../../dates/day';
import { nthDate } from '../../dates/repeat';
import { MAX_PAYMENTS } from '../../limits';
import type { AmountMention } from '../find/amountRoles';
import { amountsAs } from '../find/facts';
import { type Span, textBefore } from '../text/spans';
import { EQUAL_PAYMENTS } from '../words/terms';
import { type Clues, countsAs } from './clues';
import { type CheckedTotal, checkTotal, isRounding, statedTotal } from './total';

/** One way to read "so many payments of so much". */
export interface Split {
  count: number;
  countSource?: Span;
  /** The opening payment comes on top of the counted ones. */
  isOpeningExtra: boolean;
  each?: AmountMention;
  firstCents?: number;
  lastCents?: number;
  total: CheckedTotal;
}

/** A count, and how much the wording alone speaks for it. */
interface CountOption {
  count: number;
  source?: Span;
  isOpeningExtra: boolean;
  weight: number;
}

const MEAN_MONTH = 30.44;
const MOST_OPTIONS = 6;
const ONE_MORE =
  /\b(?:and|then|plus|followed by|y|e|mas|mais) (?:an?|one|1|una?|uma?) [a-zI_ ]*$|\b(?:1|one) (?:final|last) [a-zI_ ]*$/;

/** How many steps lead from the first date to the last. */
function countByDates({ rows, dates, intervals, checkoutRow }: Clues): number | undefined {
  const first = checkoutRow?.date ?? rows.find(({ date }) => date.role === 'first')?.date;
  const last = dates.find(({ role }) => role === 'last') ?? dates.find(({ role }) => role === 'deadline');
  const interval = intervals[0]?.interval;
  if (!first || !last || !interval) return undefined;
  const steps = Math.round(
    daysBetween(first.day, last.day) / ('days' in interval ? interval.days : interval.months * MEAN_MONTH),
  );
  return steps > 0 && steps < MAX_PAYMENTS && nthDate(first.day, interval, steps) === last.day
    ? steps + 1
    : undefined;
}

/** The counts that the text states, or that its length or its total gives. */
function statedCounts(clues: Clues): { count: number; source?: Span; weight: number }[] {
  const interval = clues.intervals[0]?.interval ?? { months: 1 };
  const byLength = clues.planLengths.flatMap((source) => {
    const { interval: length } = source;
    const count =
      'months' in length && 'months' in interval
        ? length.months / interval.months
        : 'days' in length && 'days' in interval
          ? length.days / interval.days
          : 0;
    // Fortnightly over 6 weeks is 3 payments or 4, so only arithmetic can tell.
    return 'days' in interval &&
      interval.days > 7 &&
      !/fortn|quin/.test(clues.text.slice(source.start, source.end))
      ? [count, count + 1].map((each) => ({ count: each, source, weight: -2 }))
      : [{ count, source, weight: 2 }];
  });
  const each = amountsAs(clues, 'each')[0];
  const total = clues.bill.repayable ?? clues.bill.principal ?? amountsAs(clues, 'remaining')[0];
  const byDivision =
    each && total && countsAs(clues, 'all').length === 0
      ? [0, clues.opening?.cents ?? 0].map((paid) => ({
          count: Math.round((total.cents - paid) / each.cents),
          weight: -3,
        }))
      : [];
  return [
    ...countsAs(clues, 'all', 'times').map((source) => ({
      count: source.count,
      source,
      weight: source.kind === 'all' ? 4 : 2.5,
    })),
    ...byLength,
    ...byDivision,
    { count: countByDates(clues) ?? 0, weight: 1 },
  ]
    .filter(({ count }) => Number.isInteger(count) && count > 1)
    .slice(0, MOST_OPTIONS);
}

/** A deposit or a last payment may or may not be among the counted ones. The wording leans one way. */
function countOptions(clues: Clues, each?: AmountMention): CountOption[] {
  const { opening, paidCount, checkoutRow } = clues;
  const last = amountsAs(clues, 'last')[0];
  const isOwnSize =
    opening &&
    (!each || Math.abs(opening.cents - each.cents - (clues.bill.fees[0]?.cents ?? 0)) > 99) &&
    opening.cents !== each?.cents;
  const isBeforeFirst =
    checkoutRow?.amount &&
    checkoutRow.date.role !== 'first' &&
    clues.rows.some(({ date }) => date.role === 'first' && date.day > checkoutRow.date.day);
  const leansExtra =
    (opening && !each && amountsAs(clues, 'remaining').length > 0 && !clues.bill.principal) ||
    (isOwnSize &&
      (opening.role === 'deposit' ||
        isBeforeFirst ||
        (each && opening.role !== 'first' && checkoutRow?.date.role !== 'first')));
  const options = statedCounts(clues).flatMap((option): CountOption[] => [
    { ...option, isOpeningExtra: false, weight: option.weight - (leansExtra ? 1 : 0) },
    ...(opening
      ? [
          {
            ...option,
            count: option.count + 1,
            isOpeningExtra: true,
            weight: option.weight - (leansExtra ? 0 : 1),
          },
        ]
      : []),
  ]);
  const paidByAmount = each && !checkoutRow && clues.bill.paidCents / each.cents;
  const before =
    paidCount ??
    (paidByAmount && Number.isInteger(paidByAmount) ? paidByAmount : undefined) ??
    Math.max(1, ...clues.rows.map(({ date }) => (date.isSettled && date.number) || 0));
  const hasOpening =
    opening ||
    checkoutRow ||
    paidCount ||
    clues.rows.some(({ date }) => date.role === 'first' || date.isSettled);
  for (const source of countsAs(clues, 'more').slice(0, MOST_OPTIONS)) {
    options.push({
      count: source.count + before,
      source,
      isOpeningExtra: true,
      weight: hasOpening ? 3.8 : -1,
    });
    options.push({
      count: source.count,
      source,
      isOpeningExtra: false,
      weight: hasOpening || /left|remain|more/.test(clues.text.slice(source.start, source.end)) ? -2 : 1,
    });
  }
  if (!last) return options;
  const leansLast = ONE_MORE.test(textBefore(clues.text, last.start, 50)) ? 0.5 : -1.5;
  return options.flatMap((option) => [
    option,
    { ...option, count: option.count + 1, weight: option.weight + leansLast },
  ]);
}

/** The amounts that may be the regular payment. A weight below 0 means that only arithmetic can make it so. */
function regularPayments(clues: Clues): { each: AmountMention; weight: number }[] {
  const isEqual = EQUAL_PAYMENTS.test(clues.text);
  const dated = new Set(clues.rows.map(({ amount }) => amount));
  return amountsAs(
    clues,
    'each',
    'payment',
    'first',
    'deposit',
    'paid',
    'last',
    'unlabelled',
    'remaining',
    'price',
  )
    .slice(0, MOST_OPTIONS)
    .map((each) => {
      if (each.role === 'each') return { each, weight: 3 };
      if (each === clues.opening) return { each, weight: isEqual && each.role !== 'deposit' ? 0.5 : -1 };
      return { each, weight: each.role === 'payment' || (dated.has(each) && each.role !== 'last') ? 1 : -1 };
    });
}

function splitOf(clues: Clues, option: CountOption, each: AmountMention, opening?: AmountMention): Split {
  const { count, isOpeningExtra, source } = option;
  const last = amountsAs(clues, 'last')[0];
  const firstCents = opening?.cents ?? each.cents;
  const lastCents = last?.cents ?? each.cents;
  const total = checkTotal(clues.bill, {
    cents: firstCents + each.cents * (count - 2) + lastCents,
    count,
    upFrontCents: isOpeningExtra ? firstCents : 0,
    firstExtraCents: firstCents - each.cents,
    parts: [each, opening, last],
  });
  return { count, countSource: source, isOpeningExtra, each, firstCents, lastCents, total };
}

/** With no regular payment stated, the rest of the total is shared out after the opening payment. */
function splitOfTotal(clues: Clues, { count, isOpeningExtra, source }: CountOption): Split {
  const { opening } = clues;
  const total = statedTotal(clues.bill, count, isOpeningExtra ? (opening?.cents ?? 0) : 0, opening);
  const isUneven =
    opening &&
    total.cents &&
    opening.cents < total.cents &&
    !isRounding(opening.cents * count, total.cents, count);
  return {
    count,
    countSource: source,
    isOpeningExtra,
    total,
    firstCents: isUneven ? opening.cents : undefined,
  };
}

/** Tries every count with every payment, and keeps the one that the wording and the arithmetic bear out best. */
export function bestSplit(clues: Clues): Split | undefined {
  const scored: { split: Split; score: number }[] = [];
  const dated = countByDates(clues);
  const agreement = (count: number): number =>
    Math.min(2, countsAs(clues, 'all').filter((said) => said.count === count).length) / 4 +
    (count === dated ? 3 : 0);
  for (const { each, weight } of regularPayments(clues)) {
    for (const option of countOptions(clues, each)) {
      for (const opening of new Set([clues.opening, undefined])) {
        const split = splitOf(clues, option, each, opening);
        const { proof, cents } = split.total;
        const ignoresOpening = opening !== clues.opening;
        if (proof === 0 && (weight < 0 || option.weight < 0 || ignoresOpening || (!cents && weight < 3)))
          continue;
        scored.push({
          split,
          score: 2 * proof + weight + option.weight + agreement(option.count) - (ignoresOpening ? 3 : 0),
        });
      }
    }
  }
  for (const option of countOptions(clues)) {
    if (option.weight >= 0)
      scored.push({ split: splitOfTotal(clues, option), score: option.weight + agreement(option.count) });
  }
  return scored.sort((a, b) => b.score - a.score)[0]?.split;
}
