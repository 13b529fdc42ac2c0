import {
  type Confirmation,
  type ConfirmationField,
  MAX_TEXT_LENGTH,
  type ReadingContext,
} from './confirmation';
import { gatherFacts } from './find/facts';
import { findLender } from './find/lender';
import { cluesFrom } from './reconcile/clues';
import { describedPlan } from './reconcile/describedPlan';
import { finding, type Findings } from './reconcile/findings';
import { isPlan } from './reconcile/isPlan';
import { listedPlan } from './reconcile/listedPlan';
import { partiesOf } from './reconcile/parties';
import { promoPlan } from './reconcile/promoPlan';
import { singlePayment } from './reconcile/singlePayment';
import { withinLimits } from './reconcile/withinLimits';
import { type NormalText, normalise } from './text/normalise';

function asConfirmation(findings: Findings, { inOriginal }: NormalText): Confirmation {
  const confirmation: Confirmation = {};
  for (const field of Object.keys(findings) as ConfirmationField[]) {
    const found = findings[field];
    if (!found) continue;
    Object.assign(confirmation, { [field]: found.value });
    if (found.guess) (confirmation.guessed ??= {})[field] = found.guess;
    for (const span of found.from)
      if (span) (confirmation.sources ??= []).push({ field, ...inOriginal(span) });
  }
  return confirmation;
}

/** The plan that a shared mail or message confirms: only what it says, or what plain arithmetic gives. */
export function readConfirmation(text: string, context: ReadingContext): Confirmation {
  if (text.length > MAX_TEXT_LENGTH) return { refused: 'tooLong' };
  const normal = normalise(text);
  const { folded, cased } = normal;
  const clues = cluesFrom(gatherFacts(folded, context));
  const lender = findLender(clues.text);

  const terms =
    promoPlan(clues, folded) ??
    listedPlan(clues) ??
    singlePayment(clues, folded, Boolean(lender)) ??
    describedPlan(clues);
  const plan = withinLimits(terms, clues.currency ?? context.currency ?? 'USD');
  if (!isPlan(clues, folded, plan, lender)) return {};
  // A lender named only in the small print makes no plan, but it is this plan's.
  return asConfirmation(
    {
      ...partiesOf({ text: clues.text, cased, lender: lender ?? findLender(folded) }, plan),
      ...plan,
      currency: finding(clues.currency),
    },
    normal,
  );
}
