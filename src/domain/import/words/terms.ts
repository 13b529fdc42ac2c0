import type { Interval } from '../../dates/repeat';
import { anyOf, pattern, phrases } from '../text/phrases';
import { AMOUNT, DATE, INTERVAL, PERCENT } from '../text/spans';
import { anyKeyOf, NUMBER, numberedWords, ORDINAL, PAYMENT, PAYMENTS, UNIT } from './common';
import { WEEKDAYS } from './dates';

const WEEKDAY = anyKeyOf(WEEKDAYS);

/** "Every 2 weeks", "a month", "/mo". The groups are the number and the unit, twice. */
export const EVERY_SO_OFTEN = pattern`(?:\b(?:every|each|per|once an?|(?:a )?cada|por|al|ao|todos? (?:[ol]o?s )?|de \d\d? em)|a(?<=(?:_|${PAYMENT}|one|quid|pounds|dollars|bucks|euros?) a)n?|\/) ?(?:(${NUMBER}|other|second|2nd)[\s-]?)?(?:calendar )?(${UNIT})|\b(${NUMBER})[ -](${UNIT})(?:ly)? (?:apart|intervals?)`;

export const NAMED_INTERVALS: [RegExp, Interval][] = [
  [
    phrases`fortnightly, bi-? ?weekly, (?:two|2)[ -]weekly, (?:every (?:other|second|2nd)|alternate) ${WEEKDAY}s?, catorcenal(?:es)?, p/f`,
    { days: 14 },
  ],
  [phrases`(?:four|4)-weekly`, { days: 28 }],
  [phrases`weekly, (?:every|each) ${WEEKDAY}, semanal(?:es|mente)?, semanais, p/w`, { days: 7 }],
  [phrases`quincenal(?:es|mente)?, quinzena(?:l|is|lmente)`, { days: 15 }],
  [phrases`quarterly, trimestral(?:es)?, trimestrais`, { months: 3 }],
  [phrases`bimestral(?:es)?, bimestrais`, { months: 2 }],
  [
    phrases`(?<!semi-|bi-)monthly, mthly, pcm, mensual(?:es|mente)?, mensa(?:l|is|lmente), todo dia \d\d?, each(?= of the (?:next|following) ${NUMBER} months), month by month, the month(?<=\d(?:st|nd|rd|th) of the month), (?:meses|faturas) (?:seguintes|siguientes), (?:proxim[oa]s|siguientes) (?:meses|faturas), mes a mes`,
    { months: 1 },
  ],
];

/** Words for a payment that carry its interval. They count when nothing else gives one. */
export const IMPLIED_INTERVALS: [RegExp, Interval][] = [
  [phrases`emis?, mensualidad(?:es)?, mensalidades?, msi`, { months: 1 }],
  [phrases`quincenas`, { days: 15 }],
];

/** What else recurs. */
export const OTHER_THING_RECURS = {
  before: pattern`\b(?:min(?:imum)?\.?|statements?|interest|newsletter|P_*)(?: [a-z]+)? $`,
  after: pattern`^ (?:[a-z-]+ )?(?:fees?|statements?|interest rate|newsletter|membership|subscription|income|limit|minimum)\b`,
};

export type CountKind =
  /** Every payment, unless a deposit or a final one is added to them. */
  | 'all'
  /** Those after the first or after the paid ones. */
  | 'more'
  | 'paid'
  /** "3 x $20" may as well be a line of the bill. */
  | 'times';

const DESCRIBED = anyOf`
  ${INTERVAL}, ${PERCENT}, ${AMOUNT}, equal, easy, simple, small(?:er)?, even, fixed, regular, automatic, consecutive, scheduled, convenient, total, separate, identical
  (?:interest|fee).free, (?:no|zero|low).(?:interest|cost|fee), interest, apr, card, manageable, bite.sized?, successive, comod[oa]s, pequen[oa]s, x, and
`;
const FURTHER = anyOf`more, further, remaining, additional, other, subsequent, upcoming, future, later, following`;
const THEN = anyOf`
  ${FURTHER}, another, next, last, final, then(?: pay| make| by)?, followed by, plus, rest (?:in|over|as|across|is split into), (?:remainder|balance) (?:in|over), (?:rest|remainder|remaining [AP]_*)(?: [a-z\d]+){1,7}? (?:in|into|over|across), (?:in|over|across)(?<=(?:left to pay|remaining|rest|remainder)[a-z: \t]{1,9}A_{1,14} [a-z]+)
  mais, mas, luego, despues, depois, otr[oa]s, outr[oa]s, restantes, siguientes, proxim[oa]s, quedan, restam, faltam, faltan, resto en, restante em
`;
const LEFT = anyOf`left, remain(?:ing)?, to go, outstanding, still to (?:come|pay), restantes, pendientes, mas(?! de)`;
const MADE = anyOf`paid, made, completed?, done, pagad[oa]s, pag[oa]s`;
export const COUNT_LABEL = anyOf`(?:number|no\.?|numero|cantidad|quantidade|qtd\.?) (?:of|de) (?:${INTERVAL} )?${PAYMENTS}, ${PAYMENT} count`;
const N = String.raw`(?<![\d.,#/:-])(${NUMBER})`;
const IN_FIGURES = String.raw`(?: \(\d+\))?`;
const NOT_A_PERIOD = String.raw`(?![a-z\d]|[ -]?${UNIT})`;
const OF = '(?: of | out of | de |/)';

// Phrases that open with their number share it, since it is the costliest part to try.
const NUMBER_FIRST = {
  paid: anyOf`(?=${OF}\d+ (?:${PAYMENTS} )?${MADE}(?!\s?[AD])), (?<!(?:of|de) ${NUMBER}) (?:${PAYMENTS}|${PAYMENT}) ${MADE}(?! [ADI]| (?:every|on|by|from|over|auto))`,
  more: anyOf`
    ${IN_FIGURES} ${FURTHER}(?: ${DESCRIBED},?){0,3}(?: ${PAYMENTS}| ${PAYMENT}|(?= (?:of|at|every|on|to|due|x|will|are|[IAD])|[.,\n]|$))
    (?<!(?:of|de) ${NUMBER})(?: ${DESCRIBED}){0,2}(?: ${PAYMENTS}| ${PAYMENT})?(?: (?:of|de) ${AMOUNT})? ${LEFT}(?![: \t]{1,2}A)
  `,
  all: anyOf`
    (?<!${PAYMENT} ${NUMBER})${IN_FIGURES}(?:,? ${DESCRIBED}){0,4}[ -]${PAYMENTS}, [ -](?:part|pay|${PAYMENT} plan), [ ]?x(?= (?:de |sem |com |s/))
    [ ](?:msi|lots of|(?:equal|even) ${INTERVAL} [a-z]+s|in (?:all|total)|altogether|total(?=\))|times)
  `,
};

/** The group is the count. An earlier row takes the number from a later one. */
export const COUNT_PHRASES: [CountKind, RegExp][] = [
  ['paid', phrases`${N}${NUMBER_FIRST.paid}, (?:paid|${PAYMENTS} ${MADE}):?\s${N}(?=${OF}\d|\n)`],
  [
    'more',
    phrases`
      ${N}${NUMBER_FIRST.more}, ${INTERVAL} of the (?:next|following) ${N} months
      ${THEN},? ${N}${IN_FIGURES}(?:(?: ${DESCRIBED},?){0,3} ${PAYMENTS}|(?= ?x| (?:of|at|de|are|will|quarters|thirds|come|follow|run|fall|go|due|se|serao|vencem?|del mismo|[I]|on D)|,[ ]))
      (?:${PAYMENTS} ${LEFT}|remaining ${PAYMENTS})[:\s(]{1,2}${N}${NOT_A_PERIOD}
    `,
  ],
  [
    'all',
    phrases`
      ${N}${NUMBER_FIRST.all}
      (?:pay(?:ing)?|paid|chopped|broken(?: down| up)?|cut|sliced|split(?:ting)?|divided?|spread|slice|pag(?:ar?|ue)|(?:divid|parcel|fraccion)[a-z]+)(?: it| this| evenly| equally)?[ -]?(?:in|into|en|em)[ -]?${N}x?${NOT_A_PERIOD}
      (?:in|en|em) ${N} ?x, split ${N} ways, (?:split|divided|broken|spread|turned) (?:your|the|this) [^.\n]{1,60}? into ${N}${NOT_A_PERIOD}
      ${COUNT_LABEL}[:\s]{1,2}${N}${NOT_A_PERIOD}
      (?:${PAYMENTS}|parcelamento)(?::\s?|[\t\n]| \()${N}(?![.)]? ?[AD]|\t|${OF}\d|\.? ${PAYMENT}|[.)] [a-z])(?=[xX]|[^a-z]|$)${NOT_A_PERIOD}
      (?:${PAYMENT} (?:no\.? ?|#)?(?:\d\d?|one)|${ORDINAL}(?: ${PAYMENT})?)\s?\(?${OF}(?:your |the )?${N}${NOT_A_PERIOD}, \d\d?(?<=(?:^|[\n\t(:]|paid|made) ?\d\d?)${OF}${N}(?=[\n\t):]| [AD-]| ${MADE}|$), \d\d?${OF}${N}(?= (?:${MADE}|${LEFT}))
    `,
  ],
  [
    'times',
    pattern`\b${N}(?: ?x ?(?:${INTERVAL} )?| (?:${INTERVAL} )?(?:of|at) )(?=A)|x(?<=[_I] ?x) ?${N}${NOT_A_PERIOD}`,
  ],
];

/** How long the plan runs. The groups are the number and the unit. */
export const PERIOD = pattern`\b(?<![\d.,#/:-])(${NUMBER}|a(?<=(?:for|over) a))${IN_FIGURES}[ -]?(${UNIT})|\b(?:tenure|tenor|term) ?\((?:in )?(months)\):?\s(\d\d?)`;
export const PLAN_LENGTH = {
  before: pattern`\b(?:over|for|across|within|in|x|term|tenure|tenor|length|duration|period|plan|financing|plazo|prazo|durante|a|en|em|por)(?: of| is| de| the next)?[: \t\n(-]{0,3}$`,
  after: pattern`^,? (?:[a-zP_-]+ )?(?:plan|term|loan|agreement|contract|financ[a-z]+|instal?lments?|interest|promo[a-z]*|same as cash|tenure|emi|sin interes[a-z]*|sem juros|at [AP]|of A|x)\b|^ at [AP]`,
};
/** The group says into how many. */
export const IN_FRACTIONS = phrases`(?:in|into|en|em) (?:equal )?(halves|thirds|quarters|tercios|tercos)`;
export const FRACTIONS = numberedWords('whole, halves, thirds tercios tercos, quarters');
export const OTHER_PERIOD = pattern`^ (?:[a-z]+ )?(?:warranty|guarantee|trial|free trial|old|ago|notice|before|late|overdue|de garantia)`;

/** The group is the number of days. */
export const PAY_IN_DAYS = phrases`
  (?:pay(?:ing)?(?: later)?|paga|pague)[ -](?:in|en|em)[ -](14|21|30|45|60)(?! ?x| ${PAYMENTS}| months| (?:monthly|weekly|equal)), (14|21|30|45|60)[ -]days? (?:to pay|invoice)
`;
export const SINGLE_PAYMENT = phrases`
  (?:one|1|a single|single|one-off|one single) (?:full |lump.sum )?payment(?! ${INTERVAL}| (?:left|remaining|made|paid|of ${AMOUNT} (?:${DATE},? )?(?:and|then|followed)))
  pay (?:next month|after delivery), pay in (?:1|one|full)(?! month), in one go, (?:un solo|un unico|unico) pago, pago unico, (?:pagamento|parcela) unic[oa]
`;
/** With a lender and one date ahead, these mean one payment. */
export const PAY_ALL_LATER = phrases`
  pay(?:ing)? later, pay\b[a-zA_ ]{0,30}${DATE}, (?:full|whole|entire) (?:amount|balance|A_*), in full, nothing (?:to pay|due|is due), invoice, paga(?:r|ras)? (?:despues|mas tarde|D_*), pague (?:depois|D_*)
`;
export const EQUAL_PAYMENTS = phrases`equal(?:ly)?, even(?:ly)?, the same, same (?:amount|again|size), identical, matching, half, quarters?, thirds, iguales, iguais, mismo (?:importe|monto), mesmo valor`;
export const INTEREST_FREE = phrases`(?:interest|fee).free, (?:no|zero|without) interest, sin interes(?:es)?, sem juros, no.cost, msi`;
export const WITH_INTEREST = phrases`(?:with|plus|including|includes) interest, interest (?:is )?included, con interes(?:es)?, com juros`;
export const RATE = phrases`apr, interest, rate, p\.a, per annum, annual, tae, tin, taeg, tan, cat, cet, cft, juros, a\.m, tasa, interes(?:es)?, roi`;

/** A 0% plan whatever else the text says. */
export const DEFERRED_INTEREST = phrases`
  deferred.int(?:erest)?, same.as.cash, (?:no|zero|P_*) (?:interest|apr)(?: [a-z]+){0,3} (?:if|when|provided|as long as|so long as), interest.free (?:if|provided|as long as)
  avoid (?:paying |being charged |any |all |the |accrued )*interest, (?:or|otherwise),? (?:[a-zP_]+ ){0,3}interest, interest (?:is |will be |gets )?(?:waived|backdated|deferred|cancell?ed)
  interest (?:[a-zP_()]+ ){0,8}from the (?:original )?(?:purchase date|date of purchase|day of purchase), back(?:dated)?.interest, retroactive(?:ly)?
  (?:pay|owe) no interest, (?:won't|not|never) (?:pay|owe|be charged) (?:any )?interest(?= (?:if|as long|provided)), (?:before|by) ${DATE},? and you (?:won't|will not) [a-z ]{3,14} interest, (?:interest|apr) (?:[a-zP_()]+ ){0,6}from (?:day one|the day you|the start), sin intereses si, sem juros se, intereses diferidos
`;
/** A 0% plan unless the text gives fixed payments. */
export const PROMOTION = phrases`
  promo(?:tion(?:al)?)? (?:balance|purchase|period|plan|financing|end[a-z]*|expir[a-z]+), special financing, interest.free (?:period|until|term|for|promotion|plan|purchase)
  P_* (?:[a-z]+ ){0,2}(?:until|for \d+ months|period|offer), no interest (?:until|for), \d+[ -]months? (?:interest.free|no.interest), buy now,? pay (?:later|in|nothing)
`;
export const PROMOTION_LENGTH = pattern`\b${N}[ -]?(months?|mos?|meses|days|dias|years?)\b(?! (?:warranty|guarantee|old))`;

/** Ends the words before a last payment that comes on top of the counted ones. */
export const ONE_MORE_PAYMENT = pattern`\b(?:(?:and|then|plus|followed by|y|e|mas|mais) (?:an?|one|1|una?|uma?)|(?:1|one) (?:final|last)) [a-zI_ ]*$`;
export const STILL_TO_COME = phrases`left, remain[a-z]*, more, to go`;
export const TWO_HALVES = pattern`\bhalf\b[^.\n]{1,40}\b(?:half|rest|remainder|balance)\b`;
export const HALF_UP_FRONT = phrases`half(?: [a-z]+){0,2} (?:D_*|down), la mitad D_*, metade D_*`;
/** What follows a percentage that is paid at once. */
export const PAID_UP_FRONT = pattern`^ (?:\(.?\d|(?:(?:is|was) )?(?:down|deposit|up.?front|today|paid|due today|now|at checkout|de entrada|hoy|hoje)\b)`;
/** What follows a percentage that is no interest rate. */
export const OTHER_PERCENTAGE = pattern`^ (?:off|of|cash|back|gst|vat|tax)`;
export const FOLLOWS_ON = phrases`then, followed by, plus, luego, despues, depois, mais, mas`;
