import type { RoleWords } from '../text/labels';
import { anyOf, pattern, phrases } from '../text/phrases';
import { AMOUNT, DATE, INTERVAL, PERCENT } from '../text/spans';
import { following, NUMBER, ORDINAL, PAYMENT, PAYMENTS } from './common';

export type AmountRole =
  /** Everything that will be paid, said in so many words. */
  | 'repayable'
  /** What went on the plan, before interest. */
  | 'financed'
  | 'total'
  | 'price'
  /** The balance under a 0% promotion. */
  | 'promotional'
  | 'each'
  | 'first'
  /** Paid up front, usually on top of the counted payments. */
  | 'deposit'
  | 'last'
  /** One payment, with nothing to say that the others equal it. */
  | 'payment'
  | 'paid'
  | 'remaining'
  | 'fee'
  | 'feeOnEach'
  /** A fee that nothing ties to the plan. It is never added. */
  | 'otherFee'
  | 'interest'
  /** A line of the shop's bill: subtotal, tax, delivery. */
  | 'billLine'
  /** Taken off the price. */
  | 'deduction'
  | 'unrelated'
  | 'unlabelled';

export const PAYMENT_AMOUNTS: AmountRole[] = [
  'each',
  'first',
  'deposit',
  'last',
  'payment',
  'paid',
  'unlabelled',
];

const FEE = anyOf`fees?, (?:service|admin|booking|set.?up|processing) charge, comision(?: de [a-z]+)?, tarifa, taxa(?! de juros), comissao, gastos de [a-z]+, cargo por servicio`;
const DEPOSIT = anyOf`down.?payment, deposit, up.?front(?: payment| cost)?, advance, entrada, enganche, anticipo, sinal, (?:pago|cuota) inicial`;
const LIMIT = anyOf`
  limit, (?:spending|purchase|purchasing|buying|shopping) power, credit line, line of credit, limite, linea de credito, cupo
  available(?: (?:to spend|credit|balance|funds))?, (?:left )?to spend, avl (?:bal|lmt), (?:saldo )?(?:disponible|disponivel)
`;
const REWARD = anyOf`cash.?back, daily cash, rewards?, points, bonus, earned, saved, savings?, ahorr[a-z]+`;
const DEDUCTION = anyOf`
  discount, coupon, voucher, promo code, gift card, store credit, trade.in(?: credit| value)?, insurance(?: paid| covered| pays| payment)?, part.exchange, financial aid, scholarship
  descuento, desconto, cupom, cupon
`;
const LAST = anyOf`last, final, ultim[oa], balloon`;

export const AMOUNT_WORDS: RoleWords<AmountRole>[] = [
  {
    role: 'unrelated',
    before: phrases`
      ${LIMIT}, ${REWARD}, up to, capped at, max(?:imum)?, min(?:imum)?\.?(?: [a-zI_]+){0,3}, more than, less than, (?:over|above|under)(?= $), rrp, hasta, ate, minimo
      (?:late|missed|overdue|returned|dishonou?r|default|nsf|bounce|annual|cancell?ation|foreclosure|prepayment)(?: payment)? (?:fees?|charges?), penalty
      (?:may|can) (?:[a-z]+ ){1,4}(?:fee|charge), (?:new|previous|statement|account|card|opening) balance, membership, subscription
      authori[sz]ation(?: hold)?, hold(?: of| for)?, card was created for, (?:deferred|accrued) interest(?: charges?)?, interest accrued, mora, recargo
    `,
    after: following`
      (?:[a-z]+ )?${LIMIT}, (?:in |of |de )?${REWARD}, (?:late|missed|returned|default|dishonou?r)[a-z ]*, or more, and (?:over|up|above)
      minimum, to ${AMOUNT}, (?:[a-z]+ )?hold, you did not use, (?:[a-z]+ )?fee (?:may|can|if|applies if|for (?:each )?(?:late|miss)[a-z]*)
    `,
  },
  {
    role: 'feeOnEach',
    before: phrases`${INTERVAL} (?:[a-z-]+ ){0,2}${FEE}, ${FEE} (?:per|on each|por) ${PAYMENT}`,
    after: following`(?:[a-z]+ )?${INTERVAL} (?:[a-z-]+ ){0,2}${FEE}, (?:[a-z]+ )?${FEE} (?:${INTERVAL}|(?:per|on each|on every|with each|added to each) ${PAYMENT}), per.${PAYMENT} ${FEE}`,
  },
  {
    role: 'billLine',
    before: phrases`
      sub.?total, items?(?:\(s\))? (?:sub)?total, tax(?:es)?, vat, gst, hst, pst, qst, tip, postage, p&p, unit price, qty
      (?:shipping|delivery|handling)(?: fee| charge| cost)?, (?:gastos de )?envio, frete, portes, iva, impuestos
    `,
    after: following`(?:in |of |for |de )?(?:sales )?(?:tax|vat|gst|shipping|delivery|envio|frete)`,
  },
  { role: 'deduction', before: phrases`${DEDUCTION}`, after: following`off, (?:de )?${DEDUCTION}` },
  {
    role: 'fee',
    before: phrases`${FEE}`,
    after: following`(?:in |de )?(?:(?!at |with |plus |and |no )[a-z-]+ ){0,2}${FEE}`,
  },
  {
    role: 'interest',
    before: phrases`interest(?: charges?| amount| payable)?, (?:finance|credit) charges?, (?:fees|interest|charges) (?:comes? to|adds? up to), (?:cost of|charge for) (?:credit|borrowing), intereses, juros, coste del credito`,
    after: following`(?:in |of |de )?(?:total )?(?:interest(?!.free)|finance charge|intereses|juros)`,
  },
  {
    role: 'repayable',
    before: phrases`
      total (?:of|de) (?:all |your |the )?(?:${NUMBER} )?${PAYMENTS}, total (?:amount )?(?:re)?pay(?:able|ments?|back), total (?:amount )?(?:to|you(?:'ll| will)?) (?:be )?(?:re)?pa(?:y|id)(?: back)?
      (?:you(?:'ll| will)?|to) (?:repay|pay back), (?:amount )?repayable, total (?:cost|sale price|owed|repaid), (?:in (?:all|total)|altogether),? you(?:'ll| will)? pay
      total (?:with|including|incl\.?) (?:interest|fees?), total (?:a (?:pagar|devolver|prazo)|adeudado|com juros|con intereses), montante total[a-z ]*, pagaras en total
    `,
    after: following`(?:in total |total )?(?:to repay|repayable), (?:in all|altogether|all told|overall|all.in), (?:with|including) interest`,
  },
  {
    role: 'promotional',
    before: phrases`promo(?:tion(?:al)?)? (?:purchase |plan )?(?:balance|purchase|amount)(?: amount| remaining)?`,
    after: following`promo(?:tional)? (?:balance|purchase)`,
  },
  {
    role: 'financed',
    before: phrases`
      (?:total |amount )?financed(?: amount)?, (?:loan|plan|credit|finance|booking) (?:amount|total|value), amount of credit, principal, borrow(?:ed|ing)
      (?:loan|plan|credit) (?:of|for), deposited, disbursed, funded, lent(?: you)?, (?:we|we've|have) (?:sent|transferred)(?: you)?(?= $), paid out, depositamos, (?:your|patient) (?:portion|share|responsibility), financiad[oa], (?:prestamo|credito|emprestimo|financiamento) de
    `,
    after: following`loan, financed, (?:payment )?plan, on your behalf, (?:has been |was )?(?:deposited|disbursed|paid out)`,
  },
  {
    role: 'deposit',
    before: phrases`${DEPOSIT}(?: paid| due| amount| received| of)?(?: ${DATE}| \((?:paid|due) (?:on )?${DATE}\))?`,
    after: following`down, (?:as an? |de |cash )?${DEPOSIT}`,
  },
  {
    role: 'remaining',
    before: phrases`
      remaining(?: to pay| amount)?, balance(?: due| owing| after)?, outstanding, (?:left|still) to pay, still owe, owing, the rest, remainder, leav(?:es|ing)
      saldo, restante, pendiente, resto, falta(?: pagar)?
    `,
    after: following`remaining, remains, left, outstanding, owing, to go, to follow, balance, still (?:to pay|owed), restantes?, pendientes?`,
  },
  {
    role: 'each',
    before: phrases`
      ${PAYMENTS}(?: [a-zI_-]+){0,3}? (?:of|de|at), ${NUMBER} (?:[a-zI_-]+ ){0,3}${PAYMENTS}(?=[ :\t(]*$), ${PAYMENTS} (?:are|will be)(?= $)
      ${NUMBER} ?x(?: ${INTERVAL}| sem juros)?(?: de| of)?(?= *$), ${NUMBER}(?<!${PAYMENT} ${NUMBER}) (?:more |further |others? |lots |${INTERVAL} |months |meses |mas |msi )?(?:of|at|de)(?= +$)
      ${INTERVAL} (?:${PAYMENT}|amount)s?, ${INTERVAL}(?=[ :\t\n]*$), (?:each|per|regular|recurring|cada|por) ${PAYMENT}, each(?=[ :\t\n]*$)
      emi(?: amount| amt)?, amount of (?:each )?payments?, (?:instal?lment|repayment) amount, (?:instal?lment|repayment|cuota|parcela)(?<!(?:next|${ORDINAL}|${LAST}) [a-z]+)(?=[:\t]\s?$), (?:valor|importe|monto) d[ae] (?:la |cada )?${PAYMENT}, mensualidad, mensalidade
    `,
    after: following`each, apiece, ${INTERVAL}, on the ${ORDINAL} (?:day )?of ${INTERVAL}, x ?\d+, per ${PAYMENT}, ${PAYMENTS}, cada(?: un[oa]| uma?)?, c/u, a time, p/?m`,
  },
  {
    role: 'first',
    before: phrases`(?:first|1st|initial|primer[oa]?|primeir[oa]|1\.?(?:er|ra|[oa]))(?: (?:${INTERVAL} )?${PAYMENT})?(?: amount)?(?: of| de)?, ${PAYMENT} #?1(?!\d)(?: of \d+)?`,
    after: following`(?:first|initial) ${PAYMENT}`,
  },
  {
    role: 'last',
    before: phrases`${LAST}(?: (?:${INTERVAL} )?${PAYMENT}| one)?(?: amount)?(?: of| de)?`,
    after: following`${LAST} ${PAYMENT}`,
  },
  {
    role: 'paid',
    before: phrases`(?:(?<!order )total |amount )?paid(?: so far| to date)?, charged, received, collected, took, taken, pagad[oa], pagaste, cobrad[oa], cobramos, pagou`,
    after: following`(?:has been |was |is |already )?(?:paid|charged|collected|taken|pagad[oa]s?|pag[oa]s?)`,
  },
  {
    role: 'payment',
    before: phrases`
      (?:next|upcoming|proxim[oa]|siguiente)(?: ${PAYMENT})?, ${ORDINAL} ${PAYMENT}, ${PAYMENT}(?: #?\d+| amount| of| due| de)
      (?:total )?(?:due|to pay|payable) ${DATE}, total ${DATE}, amount due, (?:half|quarter|third|then|another)(?= $), (?:half|quarter|third)(?= \($), ${PERCENT}(?= \($)
    `,
  },
  {
    role: 'total',
    before: phrases`total(?:l?ing|s)?(?: (?:order|purchase))?(?: amount| price| value)?, (?:valor|importe|monto) total, total d[aeo]l? (?:la |tu )?(?:compra|pedido), comes? to, came to, adds? up to, makes(?= $), suma, the full`,
    after: following`(?:in |en |no )?total`,
  },
  {
    role: 'price',
    before: phrases`
      (?:purchase|order|transaction|txn|booking|basket|cart|invoice|bill|treatment|original|budget)(?: amount| value| price| of| for(?= $)|(?=[: \t\n]*$)), price, cost, you owe us, spent, spend of, worth
      paid of, (?:out )?of(?<=^ of)(?= $), (?:compra|pedido)(?: [a-z]+)? (?:de|por)(?= $), (?:valor|importe|monto) d[aeo]l? (?:la |tu )?(?:compra|pedido), no valor de, por (?:un )?(?:importe|valor|monto) de, precio, preco
    `,
    after: following`(?:[a-z&'-]+ ){0,4}?(?:order|purchase|booking|spend|charge|transaction|txn), (?:spent )?at(?! ${PERCENT}), (?:is |was |has been )?(?:split|spread|divided), (?:in|into|over|em|en) ${NUMBER}(?! (?:day|week))`,
  },
];

/** A fee that the other figures already contain. */
export const INCLUDED = phrases`incl(?:\.|udes?|uding|uded|usive)?, covers, of which, built in, inclu[iy][a-z]*`;
/** Marks a fee as charged for the plan itself: by its name, or as in "+ $4 fee". */
export const PLAN_FEE = pattern`\b${anyOf`
  service, processing, origination, establishment, set.?up, enrol+ment, admin[a-z]*, booking, convenience, instal?lment, one.(?:time|off), plan, transaction, finance, handling
  account, arrangement, application, merchant, platform, conversion, flat, fixed, plus, with, add(?:s|ed), incl[a-z]*, covers, comision, gastos, tarifa, taxa, comissao, cargo
`}\b|\+`;
export const FEE_LINE = /\bfees?(?: \([^)]*\))?[:\s]+$/;
/** A fee that will not, or only might, be charged. */
export const WAIVED = phrases`late, miss(?:ed|ing)?, returned, fail(?:s|ed)?, declined, overdue, past due, bounced?, dishonou?red, if, may, might, (?:can|to) (?:reschedule|move|change|reactivate), cancel[a-z]*, early, your bank, waived, optional, refunded, exent[oa], isent[oa]`;
export const NEGATIVE_SIGN = pattern`(?:^|[\s:(])-$`;
export const PLAIN_AMOUNT = pattern`(?:^|[\n\t])(?:amount|(?:amount )?to pay|importe|monto|valor)[:\s]{1,2}$`;
export const PAYMENT_COLUMN = pattern`^(?:total )?(?:amount|amt|total|${PAYMENT}|importe|monto|valor)?(?: ?(?:amount|due|payable|to pay))?(?: \([^)]*\))?$`;
