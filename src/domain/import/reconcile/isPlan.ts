import { amountsAs } from '../find/facts';
import type { LenderMention } from '../find/lender';
import { allMatches } from '../text/phrases';
import { lastSentenceStart } from '../text/sentences';
import { textBefore } from '../text/spans';
import {
  ADVERTISES,
  CONDITION,
  CONFIRMS,
  NOT_CREDIT,
  ONE_PAYMENT_NEWS,
  ONE_TIME_CODE,
  OTHER_NEWS,
  PAID_WITH,
  PAYMENT_PLAN_WORD,
  PLAN_WORD,
  REMINDS,
  UNDONE,
} from '../words/messages';
import { PAY_IN_DAYS } from '../words/terms';
import { type Clues, countsAs, isFirstPayment, isLaterPayment } from './clues';
import type { Findings } from './findings';

interface Reading {
  clues: Clues;
  /** The text before the small print was blanked. */
  folded: string;
  plan: Findings;
  lender?: LenderMention;
  /** Where the text first says that a purchase or a plan was made. */
  confirmedAt?: number;
}

// A message says what it is within this many characters.
const OPENING = 120;
const FOOTER_SHARE = 0.6;

const isListed = ({ plan }: Reading): boolean => (plan.schedule?.from.length ?? 0) > 1;

function hasStatedTotal({ clues: { bill }, plan }: Reading): boolean {
  const isProven = bill.wholes.some(
    (amount) => amount === plan.amountCents?.from[0] && amount.cents === plan.amountCents.value,
  );
  return Boolean(bill.repayable ?? bill.principal ?? (plan.count && isProven));
}

/** Refunded, declined or paid off: as a fact, not as a condition or in a confirmation's footer. */
function isUndone({ clues: { text }, plan, confirmedAt }: Reading): boolean {
  const footer =
    confirmedAt !== undefined && plan.firstDate
      ? Math.max(2 * OPENING, text.length * FOOTER_SHARE)
      : Infinity;
  return allMatches(UNDONE, text).some(({ index }) => {
    const before = textBefore(text, index, OPENING);
    return index < footer && !CONDITION.test(before.slice(lastSentenceStart(before)));
  });
}

/** An offer has no dates of its own: at most "today". */
function isAdvert({ clues, folded, plan, confirmedAt }: Reading): boolean {
  if (confirmedAt !== undefined) return false;
  const isDated = clues.rows.some(
    ({ date, amount }) =>
      date.isSettled || (date.form === 'written' && (amount || date === plan.firstDate?.from[0])),
  );
  const isOffer = ADVERTISES.test(folded);
  return isDated || (plan.promoEndDate && plan.firstDate)
    ? isOffer && !plan.amountCents
    : isOffer || !plan.amountCents;
}

/** A reminder or a receipt for one payment of a plan that began earlier. */
function isAboutOnePayment(reading: Reading): boolean {
  const { clues, plan, confirmedAt } = reading;
  // Further down than the opening, "reminder" is a promise of one.
  const reminderAt = REMINDS.exec(clues.text)?.index ?? Infinity;
  if (reminderAt < Math.min(OPENING, confirmedAt ?? Infinity)) return true;
  if (confirmedAt !== undefined || clues.checkoutRow || clues.rows.some(isFirstPayment) || isListed(reading))
    return false;
  if (reminderAt < Infinity) return true;
  if (plan.kind || plan.count?.value === 1) return false;

  const isLater = clues.rows.some(isLaterPayment) || countsAs(clues, 'more').length > 0;
  if (ONE_PAYMENT_NEWS.test(clues.text)) return isLater || !plan.firstDate || !plan.count;
  return isLater && !hasStatedTotal(reading) && !(plan.firstDate && plan.amountCents);
}

/** With no terms at all, only the lender or the word for its product shows that a purchase is on credit. */
function isPurchaseOnCredit(reading: Reading, hasPlanWord: boolean): boolean {
  const {
    clues: { text },
    lender,
    confirmedAt,
  } = reading;
  if (OTHER_NEWS.test(text) || NOT_CREDIT.test(text)) return false;
  const isInvolved =
    lender?.type === 'payLater' &&
    (lender.start < text.indexOf('A') || PAID_WITH.test(textBefore(text, lender.start, 30)));
  if (confirmedAt !== undefined) return hasPlanWord || lender?.type === 'payLater';
  return isInvolved && hasStatedTotal(reading);
}

/** Whether there is enough to call it credit. The fewer the terms, the more the words must say. */
function showsCredit(reading: Reading): boolean {
  const { clues, folded, plan, lender, confirmedAt } = reading;
  if (plan.kind?.value === 'deferred_interest') return true;
  const isPayLater = lender?.type === 'payLater';
  if (!isPayLater && NOT_CREDIT.test(clues.text.slice(0, OPENING)) && !/plan|instal/.test(clues.text))
    return false;

  const hasPlanWord = PLAN_WORD.test(clues.text) || PAY_IN_DAYS.test(folded);
  if (isListed(reading)) return lender !== undefined || hasPlanWord || hasStatedTotal(reading);
  if (plan.count && plan.interval && plan.firstDate && hasStatedTotal(reading)) return true;
  if (plan.count?.value === 1) return lender !== undefined || (hasPlanWord && plan.firstDate !== undefined);
  if (countsAs(clues, 'all', 'more').length > 0)
    return lender !== undefined || hasPlanWord || confirmedAt !== undefined;
  if (plan.count) return isPayLater || hasPlanWord || (lender !== undefined && plan.interval !== undefined);
  return isPurchaseOnCredit(reading, hasPlanWord);
}

/** Whether the terms that were read are those of a plan that the person has taken on. */
export function isPlan(clues: Clues, folded: string, plan: Findings, lender?: LenderMention): boolean {
  // "$65 a month until your balance is paid" has neither a total nor a count.
  const isOpenEnded = !plan.count && plan.firstDate && plan.interval && PAYMENT_PLAN_WORD.test(clues.text);
  const hasTerms =
    plan.amountCents ??
    (plan.count ? (plan.firstDate ?? (lender && !amountsAs(clues, 'unrelated')[0])) : isOpenEnded);
  if (!hasTerms || (!plan.firstDate && ONE_TIME_CODE.test(clues.text))) return false;
  const reading = { clues, folded, plan, lender, confirmedAt: CONFIRMS.exec(clues.text)?.index };
  return !isUndone(reading) && !isAdvert(reading) && !isAboutOnePayment(reading) && showsCredit(reading);
}
