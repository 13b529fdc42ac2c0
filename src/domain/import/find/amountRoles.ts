import { type Label, roleOf } from '../text/labels';
import { type Span, textBefore } from '../text/spans';
import {
  AMOUNT_WORDS,
  type AmountRole,
  INCLUDED,
  NEGATIVE_SIGN,
  PAYMENT_AMOUNTS,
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

function amountRole(text: string, amount: Span, label: Label): AmountRole {
  const role = roleOf(label, AMOUNT_WORDS) ?? 'unlabelled';
  if (label.headsList && !PAYMENT_AMOUNTS.includes(role) && /D/.test(label.before + label.after))
    return 'unlabelled';
  if (role.startsWith('fee') && WAIVED.test(`${label.before} ${label.after}`)) return 'unrelated';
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

export function labelAmounts(
  text: string,
  written: WrittenAmount[],
  labelOf: (span: Span) => Label,
): AmountMention[] {
  const amounts = written.flatMap(({ start, end, cents }): AmountMention[] => {
    if (cents === undefined) return [];
    const label = labelOf({ start, end });
    const role = amountRole(text, { start, end }, label);
    return [
      {
        start,
        end,
        cents,
        role,
        isIncluded: role.startsWith('fee') && INCLUDED.test(`${label.before} ${label.after}`),
      },
    ];
  });
  relabelCaptioned(text, amounts);
  // "Tuition fees" and "treatment fee" are the price, not a charge on top of it.
  const largest = Math.max(...amounts.map(({ cents, role }) => (role === 'unrelated' ? 0 : cents)));
  for (const amount of amounts)
    if (amount.role === 'fee' && amount.cents > 0 && amount.cents === largest) amount.role = 'price';
  return amounts;
}
