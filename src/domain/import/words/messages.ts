import { pattern, phrases } from '../text/phrases';
import { AMOUNT, DATE } from '../text/spans';
import { INSTALMENTS, PAYMENT } from './common';

/** A purchase or plan has just been made. */
export const CONFIRMS = phrases`
  (?<!(?:pre-|pre|get |be |not |if |once |payment |payment is |pre |re ))(?:confirmed|approved), (?<!payment )confirm(?:ation|ing|s), you(?:'re| are) approved(?! (?:for up|to spend)), (?:is|are|been|you're|all) (?:now |all )?(?:set|booked|active|live|created|ready|in place|activated|finali[sz]ed|underway|sorted)
  (?:thanks?|thank you)(?:,? [a-z]+,?)? for (?:your (?:A_* )?(?:order|purchase|booking)|shopping|choosing|using|paying with|ordering), you(?:'ve| have)? (?:just )?(?:chose|chosen|picked|selected|split|spent|bought|flexed|borrowed|agreed|signed|financed)
  (?:is|was|been|now|we've|we) (?:now )?(?:split|spread|divided|converted|moved|financed), went through, (?:order|purchase) (?:placed|complete|successful), new plan, plan (?:created|started), as agreed, converted (?:in)?to
  confirmad[oa], aprobad[oa], aprovad[oa], aprobamos, aprovamos, gracias por tu, obrigad[oa] pel[ao], elegiste, has (?:elegido|comprado|dividido|financiado), escolheu, parcelou, pagaste, compraste, se divid[a-z]+, dividid[oa], en marcha
`;

/** The plan is over, or never began. */
export const UNDONE = phrases`
  (?<!(?:are|is|be|get) )refunded, (?:a|your|the) (?:partial |full |A_* )?refund (?:of|for|from|has|is|was), refund (?:of|issued|processed|confirm[a-z]+|amount|received|approved), (?:issued|processed|received) (?:a|your) (?:partial |full |A_* )?refund
  (?:was|been|is|are|were|order|plan|we|we've) (?:now )?(?:cancell?ed|declined|voided|reversed|rejected|denied|unsuccessful), (?:couldn't|could not|can't|cannot|unable to|(?:weren't|not) able to) (?:be )?(?:approve|process|collect|take|offer|charge|complete)[a-z]*
  (?:wasn't|not|not been) approved, (?:payment|instal?lment|emi) (?:has )?(?:failed|bounced|declined), (?:didn't|did not) go through, (?:is|now|are) (?:now )?(?:\d+ days )?(?:overdue|past due), you(?:'ve)? missed, (?:received|processed) your return, no longer due, (?:being|under) review(?:ed)?, (?:pick|choose|select) (?:one|an option|a plan) to continue, this is (?:only )?(?:a quote|an estimate), savings? (?:plan|goal|pot)
  (?:is|been|you've|you have|all|now|you're) (?:now |fully |all )?paid off, fully (?:re)?paid, (?:plan|loan) (?:is |has been )?(?:now )?(?:closed|finished|paid in full), (?:made|was) your (?:last|final) payment, (?:last|final) payment (?:made|received)!, all (?:\d+ |four )?payments (?:are )?complete
  reembols(?:ad[oa]|amos|o (?:de|por|procesado|emitido|aprobado|aprovado)), estorn[a-z]+, devolucion de, cancelad[oa], rechazad[oa], recusad[oa], negad[oa], em atraso, no pudimos, nao foi (?:possivel|aprovad[oa])
`;

/** About one payment of a plan that began earlier. */
export const REMINDS = phrases`
  (?<!(?:a|send|you|get|text|email|and|set|with) )reminder(?! (?:before|will|first)), (?:just|this is) a (?:quick |friendly )?reminder, heads.up, don't forget, due (?:soon|in \d), (?:is|are) coming up, (?:ends|expires|expiring|ending) soon
  make sure (?:you have|there|your), (?:ensure|maintain|keep) (?:sufficient|enough), recordatorio, te recordamos, recuerda que, lembrete, lembramos
`;
export const ONE_PAYMENT_NEWS = phrases`
  ${PAYMENT}(?: [a-z\dA_#&'()-]+){0,12}? (?:is|will be|was|has been) (?:now )?(?:due|scheduled for|paid|taken|charged|collected|debited|received|processed|successful), (?:received|got) your (?:${AMOUNT} )?${PAYMENT}
  we(?:'ll| will) (?:collect|charge|take) ${AMOUNT}, ${PAYMENT} (?:received|successful), thanks? (?:you )?for your ${PAYMENT}, auto.?pay (?:is|runs) ${DATE}, vence ${DATE}, recibimos tu pago, recebemos
`;

/** An offer, or a purchase not yet made. */
export const ADVERTISES = phrases`
  (?:shop|apply|buy|book|order|join|sign up|convert) (?:now|today|here)(?!,? pay), pre-?(?:approved|qualif[a-z]+|aprobad[oa]|aprovad[oa]), (?:you(?:'re| are)|is|be) eligible, check (?:your )?eligibility, you qualify
  (?:in|left in) your (?:cart|basket|bag), your (?:cart|basket|bag) is, how (?:does|it works), complete your (?:purchase|order|checkout), still (?:thinking|interested), limited.time, (?:sale|offer|deal) ends, ends (?:sunday|midnight|soon|tonight), this week(?:end)? only, use code, \d+% off
  (?:choose|select|pick|use) [a-z\d ]{2,25} at checkout, add to (?:cart|bag|basket), in stock, (?:or|from(?: just| only)?|for just|for only) (?:\d+|four|three) (?:[a-z-]+ )*payments, (?:split|spread) (?:any|the cost|your next), you (?:can|could) (?:now )?(?:pay|split|spread|shop|convert)(?! (?:it |this |them )?(?:early|off|ahead|extra|the rest|sooner|any))
  (?:convert|split|spread)(?<=(?:^|[\n.!:] ?)[a-z]+) (?:your|it|this)(?! [a-z]+ (?:is|was)), click here to, to convert, subject to (?:credit )?(?:approval|status|eligibility), black friday, big news, now (?:available )?at(?! checkout), (?:is|are|for) (?:just|only) \d+ (?:[a-z-]+ )?payments, deals, anything, treat yourself, introducing, unlock, get it (?:now|today), spend up to, approved (?:for up )?to spend, choose (?:a|your) (?:payment )?plan, went up, increased
  compra (?:ya|ahora), compre (?:ja|agora), aproveite, aprovecha, oferta, solicita, llevate, hasta \d+, ate \d+ ?x
`;

/** Says nothing of a new plan, even when it names a lender and an amount. */
export const OTHER_NEWS = phrases`
  statement, you owe, paid in full,   (?:has|have|was|been|just) (?:been )?(?:shipped|dispatched|delivered), on (?:its|the|their) way, out for delivery, tracking, track (?:your|it), en camino, a caminho, foi enviado
`;

export const ONE_TIME_CODE = phrases`
  (?:verification|security|login|sign.in|one.time|confirmation|\d-digit) (?:pass)?code, (?:your|the) (?:[a-z]+ )?(?:otp|code) (?:is|for), otp (?:is|for), is (?:your|the) (?:[a-z]+ )?(?:otp|code), codigo de (?:verific|segur)[a-z]+
`;

/** Regular payments that are not a debt. */
export const NOT_CREDIT = phrases`subscription, membership, renews?, renewal, cancel (?:any ?time|whenever), salary, payslip, rent, suscripcion, assinatura`;

export const PLAN_WORD = phrases`
  (?<!late )${INSTALMENTS}, instal?lment, emi, (?:payment|your|the) (?:plan|schedule), plan, schedule, arrangement, nothing to pay, loan, financ(?:e|ed|ing), pay.?later, pay over time, lay.?(?:by|away), interest.free, pay.in.\d
  parcela[a-z]*, cuota, sin intereses, sem juros
`;

/** With no known lender, these make a plan pay-later rather than a payment plan. */
export const PAY_LATER_WORD = phrases`pay.?later, at checkout, pay(?:ing)?.in.(?:\d+|two|three|four), split in(?:to)?, bnpl, interest.free payments, paga (?:en \d|despues)`;
export const PAYMENT_PLAN_WORD = phrases`
  payment (?:plan|arrangement|agreement), instal?lment agreement, emis?, cuotas, parcel[a-z]+, prestacoes, sem juros, meses sin intereses, msi, lay.?(?:by|away), tuition, patient, plan de pagos
`;
/** The seller gives the credit itself. */
export const CARD_INSTALMENTS = pattern`\b(?:cartao|tarjeta|credit card|emis?)\b`;

/** Makes what follows in its sentence something that has not happened. */
export const CONDITION = phrases`
  if, will, [a-z]+'ll, would, when, once, until, unless, should, may, might, can, could, in case, any, avoid, how, need, no, not, never
  si, se, caso, cuando, quando
`;

/** Ends the words before the lender that a purchase was paid with. */
export const PAID_WITH = pattern`\b(?:with|via|using|through|by|on|method|payment|tender|paid|con|com)[: \t\n-]{1,3}$`;
