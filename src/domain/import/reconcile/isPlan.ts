import type { LenderMention } from '../find/lender';
import { allMatches } from '../text/phrases';
import { lastSentenceStart } from '../text/sentences';
import { textBefore } from '../text/spans';
import { ADVERTISES, CONFIRMS, NOT_CREDIT, ONE_PAYMENT_NEWS, ONE_TIME_CODE, PLAN_WORD, REMINDS, SHIPPING_NEWS, UNDONE } from '../words/messages';
import { CONDITION } from '../words/smallPrint';
import { type Clues, countsAs } from './clues';
import type { Findings } from './findings';

/** Whether the text says that it has happened, not what would follow if it did. */
function states(text: string, words: RegExp): boolean {
  return allMatches(words, text).some(({ index }) => {
    const before = textBefore(text, index, 100);
    return !CONDITION.test(before.slice(lastSentenceStart(before)).replace(/\b(?:for|about)\b/g, ''));
  });
}

/** Whether the terms that were read are those of a plan that the person has taken on. */
export function isPlan(clues: Clues, folded: string, plan: Findings, lender?: LenderMention): boolean {
  const { text } = clues;
  if (!plan.amountCents && !(plan.count && (lender || plan.firstDate)) && !plan.promoEndDate) return false;
  if (states(text, UNDONE)) return false;

  const isConfirmed = CONFIRMS.test(text);
  const isListed = (plan.schedule?.from.length ?? 0) > 1;
  const isDated = clues.dates.some(({ form, role, isSettled }) => role !== 'unrelated' && (form === 'written' || isSettled));
  if (!isConfirmed && REMINDS.test(text) && !(isListed && REMINDS.exec(text)!.index > 100)) return false;
  if (!isConfirmed && !(isListed && isDated) && ADVERTISES.test(folded) && !(plan.firstDate && isDated && plan.amountCents)) return false;
  if (!plan.firstDate && ONE_TIME_CODE.test(text)) return false;
  if (plan.kind) return Boolean(plan.amountCents);

  const hasPlanWord = PLAN_WORD.test(text);
  if (isListed) return Boolean(lender) || (hasPlanWord && !NOT_CREDIT.test(text)) || plan.amountCents?.from[0] !== undefined;
  const isLaterPayment = clues.rows.some(({ date }) => date.role === 'next' || (date.number ?? 1) > 1) || !clues.checkoutRow;
  const hasStatedTotal = Boolean(clues.bill.repayable ?? clues.bill.principal);
  if (!isConfirmed && isLaterPayment && !hasStatedTotal && ONE_PAYMENT_NEWS.test(text) && !clues.rows.some(({ date }) => date.role === 'first')) return false;
  if (plan.count?.value === 1) return Boolean(lender) ? isConfirmed || !ONE_PAYMENT_NEWS.test(text) || hasStatedTotal : Boolean(plan.firstDate) && (hasPlanWord || /pay in \d/.test(folded));
  if (plan.count) {
    const isCounted = countsAs(clues, 'all', 'more').length > 0;
    return lender?.type === 'payLater' || (isCounted ? Boolean(lender) || hasPlanWord || isConfirmed : (Boolean(lender) || hasPlanWord) && !NOT_CREDIT.test(text));
  }
  // With no terms at all, only the lender or the word for its product shows that this is credit.
  const isPurchase = hasStatedTotal || isConfirmed;
  if (SHIPPING_NEWS.test(text) || NOT_CREDIT.test(text) || !isPurchase) return false;
  return (lender?.type === 'payLater' && (isConfirmed || !ONE_PAYMENT_NEWS.test(text))) || (hasPlanWord && isConfirmed);
}
