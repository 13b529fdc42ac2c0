import { type Label, roleOf, rolesInOrder } from '../text/labels';
import { allMatches } from '../text/phrases';
import { type Span, spanOf, textBefore } from '../text/spans';
import {
  AMOUNT_WORDS,
  type AmountRole,
  FEE_LINE,
  INCLUDED,
  NEGATIVE_SIGN,
  PAYMENT_AMOUNTS,
  PAYMENT_COLUMN,
  PLAIN_AMOUNT,
  PLAN_FEE,
  WAIVED,
} from '../words/amounts';
import type { WrittenAmount } from './amounts';

export interface AmountMention extends Span {
  cents: number;
  role: AmountRole;
  /** Of a fee: the text says that the other figures contain it. */
  isIncluded: boolean;
}

const CAPTION = /^\n([a-z]+(?: [a-zD_]+){0,2})(?=\n|$)/;

const AMOUNTS_IN_A_ROW = /A_*(?: (?:P_* )?A_*)+/;
const HEADINGS = /[^A\n]*\n?$/;

const BREAKDOWN = /^A_*(?: ?I_*)? \([a-z ]*A_*[a-z ]* (?:\+|plus) [a-z ]*A_*$/;

const PART_OF_PAYMENT: AmountRole[] = ['fee', 'financed', 'unlabelled'];

const isInDatedRow = (text: string, { start, end }: Span): boolean =>
  /D[^\n]*$/.test(textBefore(text, start, 80)) || /^[^\n]*D/.test(text.slice(end, end + 80));

function amountRole(text: string, amount: Span, label: Label): AmountRole {
  const role = roleOf(label, AMOUNT_WORDS) ?? 'unlabelled';
  if (label.heading && isInDatedRow(text, amount)) {
    // In a schedule's table one column is the payment, and the others are its parts.
    if (PAYMENT_COLUMN.test(label.heading)) return 'payment';
    const isBesideOthers = /^\tA/.test(text.slice(amount.end, amount.end + 2));
    if (PART_OF_PAYMENT.includes(role) && isBesideOthers) return 'billLine';
  }
  if (label.headsList && !PAYMENT_AMOUNTS.includes(role) && /D/.test(label.before + label.after))
    return 'unlabelled';
  if (role.startsWith('fee')) {
    const words = `${label.before} ${label.after}`;
    return WAIVED.test(words)
      ? 'unrelated'
      : role === 'feeOnEach' || PLAN_FEE.test(words) || FEE_LINE.test(label.before)
        ? role
        : 'otherFee';
  }
  const isTakenOff =
    role === 'unlabelled' &&
    NEGATIVE_SIGN.test(textBefore(text, amount.start, 2)) &&
    !/D/.test(label.before + label.after);
  return isTakenOff ? 'deduction' : role;
}

/** App screens put captions under their figures. It shows in a stack that starts with an amount and ends with a label. */
function relabelCaptioned(text: string, amounts: AmountMention[]): void {
  let stack: [AmountMention, AmountRole][] = [];
  amounts.forEach((amount, index) => {
    const caption =
      text[amount.start - 1] === '\n' ? CAPTION.exec(text.slice(amount.end, amount.end + 40)) : null;
    const role =
      caption &&
      !/\b(?:with|by|via)\b/.test(caption[1]!) &&
      roleOf({ before: caption[1]!, after: '' }, AMOUNT_WORDS);
    if (!role || (stack.length === 0 && amount.role !== 'unlabelled')) {
      stack = [];
      return;
    }
    stack.push([amount, role]);
    if (amounts[index + 1]?.start === amount.end + caption[0].length + 1) return;
    if (stack.length > 1 || role === 'total' || role === 'remaining')
      for (const [each, captioned] of stack) each.role = captioned;
    stack = [];
  });
}

/** A table flattened to one line has all its headings first, and then all its amounts. */
function relabelFlattened(text: string, amounts: AmountMention[]): void {
  for (const run of text.includes('_ A') ? allMatches(AMOUNTS_IN_A_ROW, text) : []) {
    const { start, end } = spanOf(run);
    const cells = amounts.filter((amount) => amount.start >= start && amount.end <= end);
    const headings = HEADINGS.exec(textBefore(text, start, 120))![0];
    const roles = rolesInOrder(headings, AMOUNT_WORDS).slice(-cells.length);
    if (roles.length === cells.length) cells.forEach((cell, column) => (cell.role = roles[column]!));
  }
}

/** In "$63 a month ($58 principal + $5 fee)" the parts are neither a loan nor a fee to add. */
function relabelBreakdowns(text: string, amounts: AmountMention[]): void {
  amounts.forEach((whole, index) => {
    const part = amounts[index + 1];
    const rest = amounts[index + 2];
    if (!part || !rest || part.cents + rest.cents !== whole.cents) return;
    if (BREAKDOWN.test(text.slice(whole.start, rest.end))) part.role = rest.role = 'unrelated';
  });
}

/** "Amount", "to pay" and "tuition fees" name the price only on the largest amount. */
function relabelLargest(text: string, amounts: AmountMention[]): void {
  const [largest] = amounts.filter(({ role }) => role !== 'unrelated').sort((a, b) => b.cents - a.cents);
  if (!largest?.cents) return;
  const isPlain = ({ start }: Span): boolean => PLAIN_AMOUNT.test(textBefore(text, start, 20));
  const isPlainAmount =
    largest.role === 'unlabelled' &&
    isPlain(largest) &&
    !amounts.some((other) => other !== largest && (other.cents === largest.cents || isPlain(other)));
  if (isPlainAmount || largest.role === 'fee' || largest.role === 'otherFee') largest.role = 'price';
}

export function labelAmounts(
  text: string,
  written: WrittenAmount[],
  labelOf: (span: Span) => Label,
): AmountMention[] {
  const amounts = written.flatMap(({ start, end, cents }): AmountMention[] => {
    if (cents === undefined) return [];
    const label = labelOf({ start, end });
    const role = amountRole(text, { start, end }, label);
    const isIncluded = role.startsWith('fee') && INCLUDED.test(`${label.before} ${label.after}`);
    return [{ start, end, cents, role, isIncluded }];
  });
  relabelCaptioned(text, amounts);
  relabelFlattened(text, amounts);
  relabelBreakdowns(text, amounts);
  relabelLargest(text, amounts);
  return amounts;
}
