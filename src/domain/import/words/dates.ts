import type { RoleWords } from '../text/labels';
import { anyOf, pattern, phrases } from '../text/phrases';
import { AMOUNT, INTERVAL } from '../text/spans';
import { anyKeyOf, following, numberedWords, ORDINAL, PAYMENT, PAYMENTS, wordTable } from './common';

export const MONTHS = numberedWords(`
  january jan enero ene janeiro, february feb febrero fevereiro fev, march mar marzo marco, april apr abril abr,
  may mayo maio mai, june jun junio junho, july jul julio julho, august aug agosto ago,
  september sept sep septiembre setiembre setembro set, october oct octubre outubro out,
  november nov noviembre novembro, december dec diciembre dic dezembro dez`);

/** Monday is 1. */
export const WEEKDAYS = numberedWords(`
  monday mon lunes segunda-feira, tuesday tues tue martes terca-feira, wednesday weds wed miercoles quarta-feira,
  thursday thurs thur thu jueves quinta-feira, friday fri viernes sexta-feira, saturday sat sabado, sunday sun domingo`);

/** "On the 1st of each month, from April": the day and the month are said apart. */
export const DAY_OF_EACH_MONTH = pattern`\b(\d\d?)(?:st|nd|rd|th)? (?:day )?(?:of|de) (?:each|every|the|cada) (?:month|mes)\b|\b(?:month(?:ly)?,? on the|todo dia) (\d\d?)(?!\d)`;
export const STARTING = anyOf`from, starting, beginning, commencing, starts?, begins?, a partir de, desde, month[,:]`;

/** "This Friday". The group is the weekday. */
export const COMING_WEEKDAY = pattern`\bthis (?:coming )?(${anyKeyOf(WEEKDAYS)})\b`;

export const DAYS_FROM_TODAY = wordTable([
  ["today today's tonight hoy hoje", 0],
  ['tomorrow manana amanha', 1],
  ['yesterday ayer ontem', -1],
]);

/** "Now" counts only beside an amount or a payment: alone it is a button or a time stamp. */
const NOW_IN_PLACE = anyOf`
  (?<=A_{1,14} (?:(?:is |was )?(?:due|paid|charged|taken|payable) )?(?:just )?[a-z]+), (?<=(?:^|due |pay |paid |charged |payable |[\n\t])[a-z]+)(?=[: \t\n]{1,2}A)
  (?<=(?:first|1st) (?:${PAYMENT} |one )?(?:is )?(?:due |paid |taken )?(?:just )?now), (?<=(?:starting|starts|beginning|account|card) (?:just )?now)
  (?<=(?:half|third|quarter|mitad|metade|tercio|terco|cuarto|primer[oa]|primeir[oa]) [a-z]+)
`;

/** The moment of purchase. */
export const AT_CHECKOUT = anyOf`
  (?:at|during) (?:the )?(?:checkout|check-out|(?:time of )?purchase|till|register|counter|signing|point of sale), up.?front
  on the day of purchase, (?:the|that) same day(?! (?:of|each|every|next|in|as|I|deliver|ship)), when you (?:ordered|checked out|placed (?:the|your) order), (?:a moment|moments) ago, straight away, right away, immediately
  al (?:comprar|momento(?: de la compra)?), en el momento de la compra, no (?:ato|momento)(?: da compra)?
  (?:(?:just )?now|ahora|agora)${NOW_IN_PLACE}, this (?:morning|afternoon|evening)
`;

export const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU'];

export type DateRole =
  'sent' | 'purchase' | 'first' | 'next' | 'last' | 'due' | 'deadline' | 'unrelated' | 'unlabelled';

export const PAYMENT_DATES: DateRole[] = ['first', 'next', 'last', 'due', 'unlabelled'];

/** In "shipping $5, today $30" the word is about the amount, not the date. */
const withNoAmountAfter = (list: TemplateStringsArray, ...fragments: string[]): RegExp =>
  pattern`${phrases(list, ...fragments).source}(?=[^A]*$)`;

const ONE = String.raw`(?: (?:${INTERVAL} |scheduled |regular |automatic )?(?:${PAYMENT}|one))?`;

export const DATE_WORDS: RoleWords<DateRole>[] = [
  {
    role: 'unrelated',
    before: withNoAmountAfter`
      deliver(?:y|ed|s)?, arriv(?:es?|ing|al), ship(?:s|ping), dispatch, eta, expected, pick.?up, collect(?:ion)? (?:from|in store), ready (?:by|on|for), fitting, installation
      appointment, cleaning, visit, check.?(?:in|up), check.out(?=:), depart(?:s|ure|ing)?, flight, travel dates?, event, returns?, warranty, renews?, birth
      statement(?: closing)? date, closing date, as (?:of|at), printed, updated, (?<!promo )exp(?:iry)?(?=[ .:]*$), valid (?:until|thru|through), (?:offer|sale) ends
      nothing(?: [a-z]+){0,4}, no (?:[a-z]+ )?(?:payments?|money|deposit|charge)(?: [a-z]+){0,3}, (?:won't|not) (?:be )?(?:pay|charged?)[a-z ]*
      entrega, llega(?:ra)?, chega, previs(?:ao|t[ao]), nada, no pagas
    `,
    after: following`,? ?(?:you pay |you owe |there is |there's |no pagas |voce nao paga )(?:nothing|nada), [:\t]? ?(?:nothing|no payment)`,
  },
  {
    role: 'deadline',
    before: phrases`
      (?:paid|pay|repaid|repay|cleared|clear|settled?)(?: [a-zA_]+){0,4}? (?:in full|off)(?: on or)?(?: by| before| within)?, pay.?off (?:date|by), deadline, pay.in.full date
      (?:promo(?:tion(?:al)?)?|offer|interest.free|deferr[a-z]+|plan)(?: [a-z]+){0,2} (?:ends?|ending|runs out|exp|expires?|expir[a-z]+|until|through)(?: date)?
      expires?, expiration(?: date)?, expiry date, until, (?:promocion|promocao)[a-z ]*, antes del?
    `,
  },
  {
    role: 'purchase',
    before: withNoAmountAfter`
      (?:order|purchase|transaction|txn|trans|invoice|booking|sale|agreement|contract|loan|receipt) date, date of (?:purchase|order|sale|transaction|service|agreement)
      ordered, purchased, bought, placed, booked, created, opened, signed, issued, approved, confirmed, shipped, dispatched, spent, converted, moved to ${INTERVAL}, disbursed
      (?<!A_* (?:for|on|towards) (?:[a-z]+ ){1,4})(?:purchase|order|transaction|txn|spend)(?: [a-z]+){0,3} (?:on|made|dated), (?:purchase|order):? ${AMOUNT} on, for ${AMOUNT} on(?<!(?:${PAYMENT}|due|charged|card) for .*), (?:purchase|order)(?: of ${AMOUNT})? (?:at|from|with) [a-z&' -]{2,40} on(?= $), (?<!(?:due|payment of|pay) )(?:${AMOUNT} at|(?:pay|over|in|used?) [a-z\d ]{1,12} at) [a-z&' -]{2,40} on(?= $)
      (?:fecha|data) d[aeo]l? (?:la )?(?:compra|pedido|operacion|transacao), (?:feito|feita|realizad[oa]|aprovad[oa]) (?:em|el), compra(?:do)? (?:del?|em|el)(?= $)
    `,
  },
  {
    role: 'first',
    before: phrases`
      (?:first|1st|initial|primer[oa]?|primeir[oa]|1\.?(?:er|ra|[oa]))${ONE}, start(?:s|ing)?, begin(?:s|ning)?, commenc(?:es|ing|e), kick(?:s|ing)? off, w\.?e\.?f, effective
      from(?= (?:the |next |this )?$), a partir d[eo]l?, desde, empez[a-z]+, empiezan?, comenz[a-z]+, comienzan?, comec[a-z]+, inicio
    `,
    after: following`(?:is |was )?(?:your |the )?first ${PAYMENT}`,
  },
  {
    role: 'next',
    before: phrases`(?<!(?:from|starting|starts|beginning):? )(?:next|upcoming|following|proxim[oa]s?|siguientes?|seguintes?)${ONE}, next up, coming up`,
  },
  {
    role: 'last',
    before: phrases`(?:last|final|ultim[oa])${ONE}, end(?:s|ing)?(?= (?:on |date)|[: \t\n]*$), (?<!(?:went|go|goes|gone|came|put) )through, finish(?:es|ing)?, maturity, hasta, termina`,
  },
];

/** Marks an otherwise unlabelled date as a payment's. */
export const DUE = phrases`
  due, ${PAYMENT}, ${PAYMENTS}, pay(?:able)?, paid, charged?, collect(?:ed)?, taken?, took, debited, billed, scheduled, autopay, down, deposit
  venc[a-z]+, vto, pag[a-z]+, cobr[a-z]+, debit[a-z]+, entrada, enganche
`;

/** "Payment 2", "second instalment", "2 of 4", or a bare "2" that starts a row. One group holds the number. */
export const PAYMENT_NUMBER = pattern`${anyOf`
  \b${PAYMENT} (?:no\.? ?|#)?(\d\d?)\b
  \b(${ORDINAL})(?: ${PAYMENT}| one| of(?! (?:I|each|every|the month))| is| on| due|:|\t|(?<=the [a-z]+) $)
  \b(\d\d?)(?: of | de |\/)\d\d?\b(?! (?:[a-z]+ )?(?:paid|made|complete|pag|left|remain))
  ^\s*#?(\d\d?)[.)\t ]\s*(?:A_*\s*)?$
`}`;

/** Ends the words before a payment's date, whatever else they mention. */
export const PAID_ON = pattern`\b(?:paid|due|charged|payable)(?: on)?:? $`;

/** Its number may also follow a date, in brackets. */
export const NUMBER_AFTER = pattern`^[^D]*\((?:${PAYMENT} )?(\d\d?) of \d\d?\)`;

export const SETTLED = phrases`
  (?<!(?:be|not|if|to) )(?:paid|charged|collected|taken|made|received|completed?|processed|settled|debited), took, done, pagad[oa], cobrad[oa], paga, pagaste
`;

export const MAIL_DATE = pattern`(?:^|\n)(?:date|sent|fecha|data|enviad[oa](?: el| em)?):\s?$`;
export const MAIL_HEADER = pattern`(?:^|\n)(?:from|subject|to|de|asunto|assunto|para):`;
export const QUOTE_INTRODUCTION = phrases`wrote:, escribio:, escreveu:`;
/** A line that holds only the date of the message itself. */
export const DATELINE = pattern`(?:^|[\n\t])(?:date|dated|fecha|data):?\s$`;
/** A period that runs from a day which the text may not give. */
export const FROM_SHIPPING = phrases`
  (?:after|from|of|once|when) (?:[a-z']+ ){0,3}(?:ships?|shipped|shipping|shipment|dispatch(?:ed|es)?|deliver(?:y|ed)|sent), (?:tras|desde|despues de)l? (?:el )?envio
`;
export const HAS_SHIPPED = phrases`(?:has|have|was|were|just) (?:been |now )?(?:shipped|dispatched|sent), (?:shipped|dispatched) D`;
/** Ends the words before a date that has another payment without naming it. */
export const SAME_AGAIN = pattern`\b(?:half|rest|remainder|balance|other|another|same|again|then|resto)(?: on| by| el| em)? $`;

/** A line inside a row, between its date and its amount. */
export const STATUS_LINE = pattern`\n[^a-z\nA-Z]{0,3}${anyOf`
  paid, upcoming, scheduled, completed?, pending, due, unpaid, autopay, processing, next(?: ${PAYMENT})?, pagad[oa], pendiente, pag[oa], pendente
`}[^a-z\nA-Z]{0,3}(?=\n)`;
export const BETWEEN_ROWS = phrases`then, followed, luego, depois`;
export const LIST_CONJUNCTION = /[,;]|\b(?:and|y|e)\b/;
/** All that stands between the dates of "3 May, 17 May and 31 May". */
export const BETWEEN_LISTED = /^(?:[^a-zA-Z]|\b(?:and|then|on|due|paid|y|e|el|em)\b){1,20}$/;
