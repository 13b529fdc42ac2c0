import type { AmountMention } from '../find/amountRoles';
import { amountsAs, type Facts } from '../find/facts';
import type { AmountRole } from '../words/amounts';
import { INTEREST_FREE, WITH_INTEREST } from '../words/terms';

/** What some payments add up to. */
export interface Sum {
  cents: number;
  count: number;
  /** The part of it that was paid up front, which a loan's own totals leave out. */
  upFrontCents: number;
  /** The first payment's excess over the others. */
  firstExtraCents: number;
  /** The amounts that it was made from, which cannot also prove it. */
  parts: (AmountMention | undefined)[];
}

export interface CheckedTotal {
  /** Undefined when the figures disagree. */
  cents?: number;
  /** How well a stated figure bears the sum out; 0 when none does. */
  proof: number;
  source?: AmountMention;
  /** Fees that the payments do not contain. */
  addToFirst: number;
  addToEach: number;
}

const PROOF_BY_ROLE: Partial<Record<AmountRole, number>> = {
  repayable: 6,
  financed: 5,
  total: 5,
  price: 5,
  promotional: 5,
  remaining: 4,
  unlabelled: 3,
  paid: 3,
  payment: 2,
  each: 2,
  first: 2,
};
const MOST_CANDIDATES = 4;
const STEEPEST_UNSTATED_INTEREST = 1.6;

const centsOf = (amounts: AmountMention[]): number => amounts.reduce((sum, { cents }) => sum + cents, 0);

/** "A gap of under one minor unit per payment is rounding." */
export const isRounding = (a: number, b: number, count: number): boolean => Math.abs(a - b) < count;

/** The stated figures that a sum is held against. */
export interface Bill {
  stated: AmountMention[];
  repayable?: AmountMention;
  /** The price or loan, before interest. Undefined when the text gives two. */
  principal?: AmountMention;
  fees: AmountMention[];
  feeOnEachCents: number;
  interestCents: number;
  deductions: number[];
  paidCents: number;
  bearsInterest: boolean;
  isInterestFree: boolean;
  hasBillLines: boolean;
}

export function billOf(facts: Facts): Bill {
  const largest = (role: AmountRole): AmountMention[] =>
    amountsAs(facts, role).sort((a, b) => b.cents - a.cents);
  const principals =
    (['financed', 'total', 'price'] as const).map(largest).find((found) => found.length > 0) ?? [];
  const interestCents = largest('interest')[0]?.cents ?? 0;
  const deductions = amountsAs(facts, 'deduction');
  const rate = facts.percentages.find(({ isRate }) => isRate);
  return {
    stated: (Object.keys(PROOF_BY_ROLE) as AmountRole[]).flatMap((role) =>
      largest(role).slice(0, MOST_CANDIDATES),
    ),
    repayable: largest('repayable')[0],
    principal: principals.length === 1 || principals[0]?.role === 'total' ? principals[0] : undefined,
    fees: amountsAs(facts, 'fee'),
    feeOnEachCents: largest('feeOnEach')[0]?.cents ?? 0,
    interestCents,
    deductions: deductions.length > 0 ? [centsOf(deductions), deductions.at(-1)!.cents] : [],
    paidCents: largest('paid')[0]?.cents ?? 0,
    bearsInterest: interestCents > 0 || (rate?.value ?? 0) > 0 || WITH_INTEREST.test(facts.text),
    isInterestFree: rate?.value === 0 || INTEREST_FREE.test(facts.text),
    hasBillLines: deductions.length > 0 || amountsAs(facts, 'billLine').length > 0,
  };
}

/** Whether a stated figure already holds the fees: it says so, or it is a total that comes after them. */
const holdsFees = (bill: Bill, stated?: AmountMention): boolean =>
  stated?.role === 'repayable' ||
  bill.fees.every(
    ({ isIncluded, start }) => isIncluded || (stated?.role === 'total' && start < stated.start),
  );

function withFees(
  bill: Bill,
  cents: number,
  count: number,
  areInside: { once: boolean; each: boolean },
): Omit<CheckedTotal, 'proof'> {
  const addToFirst = areInside.once ? 0 : centsOf(bill.fees);
  const addToEach = areInside.each ? 0 : bill.feeOnEachCents;
  return { cents: cents + addToFirst + addToEach * count, addToFirst, addToEach };
}

/** Looks for a stated figure that equals the sum, alone or with the fees, interest, deposit or deductions. */
function proven(bill: Bill, sum: Sum): CheckedTotal | undefined {
  const onceCents = centsOf(bill.fees);
  const feeCents = onceCents + bill.feeOnEachCents * sum.count;
  // Payments that fall short of the price are not borne out by some lesser figure.
  const isShort = sum.cents + sum.count < (bill.principal?.cents ?? 0) && !bill.hasBillLines;
  let best: CheckedTotal | undefined;
  for (const source of bill.stated) {
    if (sum.count > 1 && sum.parts.includes(source)) continue;
    if (isShort && PROOF_BY_ROLE[source.role]! < PROOF_BY_ROLE.price!) continue;
    const offsets = [
      source.role === 'remaining' ? bill.paidCents : 0,
      sum.upFrontCents,
      ...bill.deductions.map((cents) => -cents),
    ];
    for (const fees of new Set([feeCents, 0, -feeCents])) {
      for (const offset of new Set(offsets.flatMap((cents) => [cents, cents + bill.interestCents]))) {
        const cents = source.cents + fees + offset;
        const proof = PROOF_BY_ROLE[source.role]! + (fees > 0 ? 1.5 : 0) - (offset === offsets[0] ? 0 : 1);
        if (!isRounding(cents, sum.cents, sum.count) || proof <= (best?.proof ?? 0)) continue;
        const once =
          fees > 0 || (fees === 0 && (holdsFees(bill, source) || sum.firstExtraCents === onceCents));
        const each = fees > 0 || (fees === 0 && source.role === 'repayable');
        best = { ...withFees(bill, cents, sum.count, { once, each }), proof, source };
      }
    }
  }
  return best;
}

/** Whether payments may differ from the price without either being misread. */
function explainsGap(bill: Bill, sum: Sum, principal: AmountMention): boolean {
  if (principal.role === 'price' && bill.hasBillLines) return true;
  if (sum.cents < principal.cents) return false;
  const isLoanLike =
    !bill.isInterestFree && sum.count > 4 && sum.cents < principal.cents * STEEPEST_UNSTATED_INTEREST;
  return bill.bearsInterest || isLoanLike;
}

/** All that will be paid, given what the payments add up to. */
export function checkTotal(bill: Bill, sum: Sum): CheckedTotal {
  const found = proven(bill, sum);
  if (found) return found;
  const unproven = { proof: 0, addToFirst: 0, addToEach: 0 };
  const { repayable, principal } = bill;
  if (repayable) {
    // A loan's last payment is often a little off the others.
    const cents = [repayable.cents, repayable.cents + sum.upFrontCents].find(
      (each) => Math.abs(each - sum.cents) < sum.cents / sum.count / 4,
    );
    return { ...unproven, cents, source: repayable, proof: cents ? 2 : 0 };
  }
  if (principal && !explainsGap(bill, sum, principal)) return unproven;
  const once = holdsFees(bill) || sum.firstExtraCents === centsOf(bill.fees);
  return { ...withFees(bill, sum.cents, sum.count, { once, each: false }), proof: 0 };
}

/** All that will be paid, when the text gives no payment to multiply. */
export function statedTotal(
  bill: Bill,
  count: number | undefined,
  upFrontCents: number,
  opening?: AmountMention,
): CheckedTotal {
  const none = { proof: 0, addToFirst: 0, addToEach: 0 };
  if (bill.repayable) return { ...none, cents: bill.repayable.cents, source: bill.repayable };
  const loose = bill.stated.filter(
    (amount) => (amount.role === 'unlabelled' && amount !== opening) || (amount.role === 'paid' && !count),
  );
  const balance = bill.stated.find(({ role }) => role === 'remaining');
  const settledCents = bill.paidCents || upFrontCents;
  if (!bill.principal && balance && settledCents)
    return { ...none, cents: balance.cents + settledCents, source: balance };
  const source =
    bill.principal ??
    (loose.length === 1 && !bill.stated.some(({ role }) => role === 'price') ? loose[0] : undefined);
  // The price of a loan is not what it costs.
  if (!source || (bill.bearsInterest && bill.interestCents === 0) || (bill.feeOnEachCents > 0 && !count))
    return none;
  const holdsInterest = bill.stated.some(({ cents }) => cents + bill.interestCents === source.cents);
  const cents =
    source.cents + (holdsInterest ? 0 : bill.interestCents) + (source.role === 'financed' ? upFrontCents : 0);
  return {
    ...withFees(bill, cents, count ?? 0, { once: holdsFees(bill, source), each: false }),
    proof: 0,
    source,
  };
}
