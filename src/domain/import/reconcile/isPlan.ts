import type { LenderMention } from '../find/lender';
import { allMatches } from '../text/phrases';
import { lastSentenceStart } from '../text/sentences';
import { textBefore } from '../text/spans';
import {
  ADVERTISES,
  CONFIRMS,
  NOT_CREDIT,
  ONE_PAYMENT_NEWS,
  ONE_TIME_CODE,
  PLAN_WORD,
  REMINDS,
  OTHER_NEWS,
  UNDONE,
} from '../words/messages';
import { CONDITION } from '../words/smallPrint';
import { PAY_IN_DAYS } from '../words/terms';
import { type Clues, countsAs } from './clues';
import type { Findings } from './findings';

const OPENING = 120;

/** Whether the text says that it has happened, not what would follow if it did. */
function states(text: string, words: RegExp): boolean {
  return allMatches(words, text).some(({ index }) => {
    const before = textBefore(text, index, 100);
    return !CONDITION.test(before.slice(lastSentenceStart(before)));
  });
}

const isListed = (plan: Findings): boolean => (plan.schedule?.from.length ?? 0) > 1;

const hasStatedTotal = ({ bill }: Clues, plan: Findings): boolean =>
  Boolean(bill.repayable ?? bill.principal) ||
  bill.wholes.some(
    (amount) => amount === plan.amountCents?.from[0] && amount.cents === plan.amountCents.value && plan.count,
  );

/** An offer has no dates of its own: at most "today". */
function isAdvert({ dates }: Clues, folded: string, plan: Findings): boolean {
  const isDated = dates.some(
    ({ form, role, isSettled }) => role !== 'unrelated' && (form === 'written' || isSettled),
  );
  return ADVERTISES.test(folded) && !(isDated && plan.firstDate && plan.amountCents);
}

/** A reminder or a receipt for one payment of a plan that began earlier. */
function isAboutOnePayment(clues: Clues, plan: Findings): boolean {
  const { text, rows, checkoutRow } = clues;
  // A reminder says so at the top. Further down, the word is a promise of one.
  const reminder = REMINDS.exec(text);
  const showsStart = checkoutRow || rows.some(({ date }) => date.role === 'first' || date.number === 1);
  if (reminder && (reminder.index < OPENING || !(showsStart || isListed(plan)))) return true;
  if (showsStart || isListed(plan) || plan.kind || plan.count?.value === 1) return false;
  const isLater =
    rows.some(({ date }) => date.role === 'next' || (date.number ?? 1) > 1) ||
    countsAs(clues, 'more').length > 0;
  return ONE_PAYMENT_NEWS.test(text)
    ? isLater || !plan.firstDate || !plan.count
    : isLater && !hasStatedTotal(clues, plan) && !(plan.firstDate && plan.amountCents);
}

/** Whether there is enough to call it credit. The fewer the terms, the more the words must say. */
function showsCredit(clues: Clues, folded: string, plan: Findings, lender?: LenderMention): boolean {
  const { text } = clues;
  if (plan.kind) return Boolean(plan.amountCents);
  const hasPlanWord = PLAN_WORD.test(text) || PAY_IN_DAYS.test(folded);
  const isConfirmed = CONFIRMS.test(text);
  if (lender?.type !== 'payLater' && NOT_CREDIT.test(text.slice(0, OPENING)) && !/plan|instal/.test(text))
    return false;
  if (isListed(plan)) return Boolean(lender) || hasPlanWord || hasStatedTotal(clues, plan);
  if (plan.count?.value === 1) return Boolean(lender) || (hasPlanWord && Boolean(plan.firstDate));
  if (countsAs(clues, 'all', 'more').length > 0) return Boolean(lender) || hasPlanWord || isConfirmed;
  if (plan.count) return lender?.type === 'payLater' || hasPlanWord || Boolean(lender && plan.interval);
  if (OTHER_NEWS.test(text) || NOT_CREDIT.test(text)) return false;
  return lender?.type === 'payLater'
    ? isConfirmed || hasStatedTotal(clues, plan)
    : isConfirmed && hasPlanWord;
}

/** Whether the terms that were read are those of a plan that the person has taken on. */
export function isPlan(clues: Clues, folded: string, plan: Findings, lender?: LenderMention): boolean {
  const { text } = clues;
  const hasTerms = plan.amountCents ?? (plan.count && (lender ?? plan.firstDate));
  if (!hasTerms || states(text, UNDONE) || (!plan.firstDate && ONE_TIME_CODE.test(text))) return false;
  if (!CONFIRMS.test(text) && (isAdvert(clues, folded, plan) || isAboutOnePayment(clues, plan))) return false;
  return showsCredit(clues, folded, plan, lender);
}
