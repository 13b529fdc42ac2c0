import { anyOf, pattern, phrases } from '../text/phrases';

/** Starts a worked example, which may run for several sentences. */
export const EXAMPLE_OPENING = phrases`
  (?<![@.])examples?(?!\.[a-z]), illustrat(?:ion|ive), e\.g, for instance, to give (?:you )?an idea, did you know, sample (?:loan|plan)
  ejemplo, exemplo
`;

/** Makes its whole sentence an offer or a supposition. */
export const HYPOTHETICAL = phrases`
  (?:would|could|might) (?:cost|be|pay|have|come|look|split|spread|get), as (?:low|little) as, we (?:now |also )?(?:accept|offer), next time
  (?:on|for|off) your next (?:order|purchase|shop|visit), assuming, (?:based on|on|for) an? (?:typical )?[$£€][\d,.]+ (?:purchase|loan|order)
  rates? (?:from|range|run|vary|are), refer a friend, invite (?:a )?friends?, longer plans, other (?:plans|options)
  also available, you (?:may|might) also, upgrade to, billed separately
  (?:you can|or) (?:also )?(?:switch|extend|convert|change) (?:it |this )?to, switch to (?:\d|pay)
  proxima compra, a partir de \d+ ?x, (?:em )?ate \d+ ?(?:x|vezes|parcelas)
  hasta (?:en )?\d+ (?:cuotas|meses|plazos|quincenas|pagos|msi)
`;

/** Opens a sentence of policy or advertising, which is never about this plan's own figures. */
export const BOILERPLATE = pattern`\b(?<![^\n\t ]|(?:^|[^.!?]) )${anyOf`
  (?:late|missed|returned|failed|overdue|unpaid|declined) (?:repayments|instal?lments), refunds, returns, (?:cancell?ed|returned) (?:orders|items), gift cards
  (?:need|want|looking) to, (?:get|save|earn|enjoy|take) (?:an extra |up to )?(?:r?[$£€₹]|\d+%), you (?:can|may) (?:also |always )?(?:pay (?:it |this )?(?:early|off|ahead|extra|more)|repay|move|change|reschedule|manage|view|update|make (?:extra|additional|early))
  (?:privacy|terms) (?:policy|of|and|&), unsubscribe, copyright, download (?:the|our), (?:call|contact|phone) (?:us|\d), questions, (?:loans|plans|payment options) (?:are |is )?(?:made|provided|issued|offered|through)
`}\b|©|\b(?:is|are) (?:also |only )?available (?:for|on|to|from|at|in)\b`;

/** Makes the rest of its sentence a condition or a side note. */
export const ASIDE_OPENING = phrases`
  (?<!(?:no|or|zero|without) )late (?:payment )?(?:fees?|charges?), (?<!no )(?:missed|missing a|miss a) (?:re)?payments?
  if (?:a|any|an|your|one) (?:scheduled )?(?:payment|instal?lment|repayment), if you (?:miss|are late|'re late|fall|cancel|return|change|need)
  (?:returned|failed|dishonou?red) (?:payment|check) fees?, returns? (?:are|accepted|within|policy|window), free returns
  (?:right to|you can|you may|days to) (?:withdraw|cancel|return), cooling.off, grace period, that is a hold
  (?:we(?:'ll| will)? )?remind you, (?:send|email|text) (?:you )?(?:a )?reminders?, privacy policy, (?:available|offered|valid) (?:on|for) (?:orders|purchases|baskets)
  (?:orders|purchases|baskets) (?:over|above|between|from (?=[$£€])), up to \d+ (?:months|payments|instal?lments)
  why not, (?:want|need|prefer) (?:more time|longer|to spread), (?:late|returned|failed|overdue) payments, aproveite, aprovecha, sabias que, pago tardio, en caso de, em caso de, si (?:no pagas|te atrasas|te retrasas), desistimiento, multa
`;

/** Shows that the text has left an example. */
export const OWN_PLAN = phrases`
  your (?:plan|order|purchase|loan|first|payments?|schedule|agreement|actual|terms), you chose
  (?:tu|su|sua|seu|tua) (?:plan|plano|compra|pedido)
`;
