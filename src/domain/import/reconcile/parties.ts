import type { PlanKind } from '../confirmation';
import type { LenderMention } from '../find/lender';
import { findNames, type Name, type NamedText } from '../find/names';
import { CARD_INSTALMENTS, PAY_LATER_WORD, PAYMENT_PLAN_WORD } from '../words/messages';
import { type Finding, finding, type Findings } from './findings';

const named = (party?: Name): Finding<string> | undefined => finding(party?.name, party);

function kindOf(text: string, plan: Findings, isFromSeller: boolean, lender?: LenderMention): PlanKind {
  if (lender) return lender.type === 'bank' ? 'payment_plan' : 'bnpl';
  const interval = plan.interval?.value;
  const isLong = interval && 'months' in interval && (plan.count?.value ?? 0) > 4;
  return (isLong || isFromSeller || PAYMENT_PLAN_WORD.test(text)) && !PAY_LATER_WORD.test(text)
    ? 'payment_plan'
    : 'bnpl';
}

/** Who lends, who sold, and so what kind of plan it is. */
export function partiesOf(names: NamedText, plan: Findings): Findings {
  const { text, lender } = names;
  const { shop, sender } = findNames(names);
  const kind = kindOf(text, plan, shop !== undefined && !sender, lender);
  // A clinic or a school that takes instalments is its own lender. A shop that takes a card is not.
  const sellerLends = kind === 'payment_plan' && !CARD_INSTALMENTS.test(text);
  return {
    kind: finding(kind),
    lender: named(lender ?? sender ?? (sellerLends ? shop : undefined)),
    merchant: named(lender?.type === 'shop' ? lender : shop),
  };
}
