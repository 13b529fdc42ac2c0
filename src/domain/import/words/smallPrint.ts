import { phrases } from '../text/phrases';

/** Starts a worked example, which may run for several sentences. */
export const EXAMPLE_OPENING = phrases`
  (?<![@.])examples?(?!\.[a-z]), illustrat(?:ion|ive), e\.g, for instance, to give (?:you )?an idea, sample (?:loan|plan)
  ejemplo, exemplo
`;

/** Makes its whole sentence an offer or a supposition. */
export const HYPOTHETICAL = phrases`
  (?:would|could|might) (?:cost|be|pay|have|come|look|split|spread|get), as (?:low|little) as, did you know, next time
  (?:on|for|off) your next (?:order|purchase|shop|visit), assuming, (?:based on|on|for) an? (?:typical )?[$£€][\d,.]+ (?:purchase|loan|order)
  rates? (?:from|range|run|vary|are), refer a friend, invite (?:a )?friends?, longer plans, other (?:plans|options)
  also available, you (?:may|might) also, why not, (?:want|need|prefer) (?:more time|longer|to spread), upgrade to
  (?:you can|or) (?:also )?(?:switch|extend|convert|change) (?:it |this )?to, switch to (?:\d|pay)
  aproveite, aprovecha, sabias que, proxima compra, a partir de \d+ ?x, (?:em )?ate \d+ ?(?:x|vezes|parcelas)
  hasta (?:en )?\d+ (?:cuotas|meses|plazos|quincenas|pagos|msi)
`;

/** Makes the rest of its sentence a condition or a side note. */
export const ASIDE_OPENING = phrases`
  (?<!(?:no|or|zero|without) )late (?:payment )?(?:fees?|charges?), (?<!no )(?:missed|missing a|miss a) (?:re)?payments?
  if (?:a|any|an|your|one) (?:scheduled )?(?:payment|instal?lment|repayment), if you (?:miss|are late|'re late|fall|cancel|return|change|need)
  (?:returned|failed|dishonou?red) (?:payment|check) fees?, returns? (?:are|accepted|within|policy|window), free returns
  (?:right to|you can|you may|days to) (?:withdraw|cancel|return), cooling.off, grace period, that is a hold
  (?:we(?:'ll| will)? )?remind you, send (?:you )?(?:a )?reminders?, (?:available|offered|valid) (?:on|for) (?:orders|purchases|baskets)
  (?:orders|purchases|baskets) (?:over|above|between|from (?=[$£€])), up to \d+ (?:months|payments|instal?lments)
  pago tardio, en caso de, em caso de, si (?:no pagas|te atrasas|te retrasas), desistimiento, multa
`;

/** Shows that the text has left an example. */
export const OWN_PLAN = phrases`
  your (?:plan|order|purchase|loan|first|payments?|schedule|agreement|actual|terms), you chose
  (?:tu|su|sua|seu|tua) (?:plan|plano|compra|pedido)
`;

/** Makes what follows in its sentence something that has not happened. */
export const CONDITION = phrases`
  if, when, once, until, unless, should, may, might, can, could, in case, any, avoid, how, need, no, not, never
  si, se, caso, cuando, quando
`;
