import type { AmountMention } from '../find/amountRoles';
import { amountsAs } from '../find/facts';
import { EQUAL_PAYMENTS, HALF_UP_FRONT } from '../words/terms';
import { type Clues, countsAs } from './clues';
import { countByDates, type CountOption, countOptions } from './counts';
import { type CheckedTotal, checkTotal, isRounding, statedTotal } from './total';

/** One way to read "so many payments of so much". */
export interface Split extends CountOption {
  each?: AmountMention;
  firstCents?: number;
  lastCents?: number;
  total: CheckedTotal;
}

/** An amount that may be the regular payment. Below a weight of 0, only arithmetic can make it so. */
interface RegularPayment {
  each: AmountMention;
  weight: number;
}

const WEIGHTS = { stated: 3, dated: 1, equalToFirst: 0.5, needsProof: -1 };
const MOST_PAYMENTS_TRIED = 6;
const PROOF_FACTOR = 2;
const DATES_AGREE = 3;
const UNUSED_OPENING_PENALTY = 3;

function regularPayments(clues: Clues): RegularPayment[] {
  const weightOf = (amount: AmountMention): number => {
    if (amount.role === 'each') return WEIGHTS.stated;
    if (amount === clues.opening) {
      return amount.role !== 'deposit' && EQUAL_PAYMENTS.test(clues.text)
        ? WEIGHTS.equalToFirst
        : WEIGHTS.needsProof;
    }
    const isDated = amount.role !== 'last' && clues.rows.some((row) => row.amount === amount);
    return amount.role === 'payment' || isDated ? WEIGHTS.dated : WEIGHTS.needsProof;
  };
  const isStated = amountsAs(clues, 'each').length > 0;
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
    .filter((amount) => !isStated || amount.role === 'each' || amount !== clues.opening)
    .slice(0, MOST_PAYMENTS_TRIED)
    .map((each) => ({ each, weight: weightOf(each) }));
}

/** The splits that one payment makes with each count, less those that need a proof and have none. */
function splitsOf(clues: Clues, { each, weight }: RegularPayment): Split[] {
  const [last] = amountsAs(clues, 'last');
  const lastCents = (last ?? each).cents;
  const openings =
    clues.opening && clues.opening.cents !== each.cents ? [clues.opening, undefined] : [clues.opening];
  return countOptions(clues, each).flatMap((option) =>
    openings.flatMap((opening) => {
      const firstCents = (opening ?? each).cents;
      const total = checkTotal(clues.bill, {
        cents: firstCents + each.cents * (option.count - 2) + lastCents,
        count: option.count,
        upFrontCents: option.isOpeningExtra ? firstCents : 0,
        firstExtraCents: firstCents - each.cents,
        parts: [each, opening, last],
      });
      const penalty = opening === clues.opening ? 0 : UNUSED_OPENING_PENALTY;
      const isWorded =
        weight >= 0 &&
        option.weight >= 0 &&
        penalty === 0 &&
        (total.cents !== undefined || each.role === 'each');
      if (option.count < 2 || (total.proof === 0 && !isWorded)) return [];
      return [
        {
          ...option,
          each,
          firstCents,
          lastCents,
          total,
          weight: option.weight + weight + PROOF_FACTOR * total.proof - penalty,
        },
      ];
    }),
  );
}

/** "25% down" or "half today", in minor units. */
function openingByShare({ percentages, text }: Clues, totalCents: number): number | undefined {
  const percent =
    percentages.find(({ isUpFront }) => isUpFront)?.value ?? (HALF_UP_FRONT.test(text) ? 50 : undefined);
  return percent && Math.round((totalCents * percent) / 100);
}

/** With no regular payment stated, the rest of the total is shared out after the opening payment. */
function splitOfTotal(clues: Clues, option: CountOption): Split {
  const { opening } = clues;
  const total = statedTotal(clues.bill, option.count, opening, option.isOpeningExtra ? opening?.cents : 0);
  const firstCents = total.cents && (opening?.cents ?? openingByShare(clues, total.cents));
  const isUneven =
    firstCents &&
    firstCents < total.cents! &&
    !isRounding(firstCents * option.count, total.cents!, option.count);
  return { ...option, total, firstCents: isUneven ? firstCents : undefined };
}

/** Tries every count with every payment, and keeps the pair that the wording and the arithmetic bear out best. */
export function bestSplit(clues: Clues): Split | undefined {
  const stated = countsAs(clues, 'all').map(({ count }) => count);
  const dated = countByDates(clues);
  const scoreOf = ({ count, weight }: Split): number =>
    weight + (stated.includes(count) ? 0.3 : 0) + (count === dated ? DATES_AGREE : 0);
  const splits = [
    ...regularPayments(clues).flatMap((payment) => splitsOf(clues, payment)),
    ...countOptions(clues)
      .filter(({ weight }) => weight >= 0)
      .map((option) => splitOfTotal(clues, option)),
  ];
  return splits.reduce<Split | undefined>(
    (best, split) => (!best || scoreOf(split) > scoreOf(best) ? split : best),
    undefined,
  );
}
