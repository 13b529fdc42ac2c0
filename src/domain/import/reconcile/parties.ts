import type { PlanKind } from '../confirmation';
import type { LenderMention } from '../find/lender';
import { findNames, type Name } from '../find/names';
import { CARD_INSTALMENTS, PAY_LATER_WORD, PAYMENT_PLAN_WORD } from '../words/messages';
import { type Finding, finding, type Findings } from './findings';

const named = (party?: Name): Finding<string> | undefined => finding(party?.name, party);

function kindOf(text: string, lender?: LenderMention): PlanKind {
  if (lender) return lender.type === 'bank' ? 'payment_plan' : 'bnpl';
  return PAYMENT_PLAN_WORD.test(text) && !PAY_LATER_WORD.test(text) ? 'payment_plan' : 'bnpl';
}

/** Who lends, who sold, and so what kind of plan it is. */
export function partiesOf(text: string, cased: string, lender?: LenderMention): Findings {
  const { shop, sender } = findNames({ text, cased, lenderName: lender?.name.toLowerCase() }, lender);
  const kind = kindOf(text, lender);
  const isOwnSender = sender && !shop?.name.toLowerCase().includes(sender.name.toLowerCase());
  // A clinic or a school that takes instalments is its own lender. A shop that takes a card is not.
  const sellerLends = kind === 'payment_plan' && !CARD_INSTALMENTS.test(text);
  return {
    kind: finding(kind),
    lender: named(lender ?? (isOwnSender ? sender : sellerLends ? shop : undefined)),
    merchant: named(lender?.type === 'shop' ? lender : shop),
  };
}
