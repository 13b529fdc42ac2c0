import { anyOf, pattern, phrases } from '../text/phrases';
import { AMOUNT, DATE } from '../text/spans';
import { INSTALMENTS, NUMBER } from './common';

export const GREETING = pattern`\b(?:hi|hello|hey|dear|thanks|hola|ola|oi|kia ora|to:|half|full|quarter),?[ -]$`;

/** A lender that only stands behind the plan, or whose card pays it. */
export const IN_THE_BACKGROUND = {
  before: pattern`\b(?:(?:issued|serviced|provided|powered|made|originated) by|payment method:?)\s$`,
  after: pattern`^ (?:visa|mastercard|debit|checking|ending)\b`,
};

const ORDER = anyOf`order, purchase, booking, plan, loan, payments?, schedule, agreement, shopping, spend, transaction, treatment, financing, instal?lments?, basket, buy`;
const COMPRA = anyOf`compra, pedido, comprar, pagaste, compraste, comprou, plan, pago, parcelamento, reserva`;

/** What comes before a shop's name, the surest first. */
export const BEFORE_SHOP: RegExp[] = [
  pattern`(?:^|\n|\. |[A-Z_] |\t(?=[a-z ]+:))${anyOf`
    merchant, retailer, supplier, transaction(?=:), store, shop, seller, vendor, provider, where(?: you shopped)?, business, practice, dealer, sold by, paid to, payee, (?:purchased?|bought|ordered) (?:at|from)
    comercio, tienda, vendedor, establecimiento, loja, lojista, estabelecimento, comerciante
  `}(?: name)?(?::\s?|[\t\n]| - )`,
  pattern`\b(?:${ORDER}|${AMOUNT}|spent|bought|ordered|shopped|checked out|used|approved|confirmed)(?: (?:#|no\.? )?[a-z-]*\d[\w-]*)?(?: ${DATE}| of ${AMOUNT}| on ${DATE})? (?:at|from|with|@|on(?= [a-z])) |(?:shipped|sold|dispatched|supplied) by |\b(?:${COMPRA}|${AMOUNT}|\dx|aprovad[oa]|aprobad[oa]) (?:en|em|n[ao]|con|com) |\bpedido de `,
  pattern`\b(?:your|the|tu|su|sua) (?:new |recent |latest )?(?:${AMOUNT} )?(?=(?:[a-z&'.+-]+ ){1,5}(?:order|purchase|booking|basket|charge))`,
  pattern`\b(?:at|(?:${ORDER}|${AMOUNT}|pay in \d|\d) (?:for|to)|(?:thanks|thank you) for (?:choosing|calling|visiting)|(?:it's|this is)(?= [a-z ]{3,30} (?:confirming|here))|with [a-z]+ on|(?:order confirmed|schedule|approved|confirmed|new plan|confirmation|purchase)(?::| -)) `,
];
export const BEFORE_SHOP_PERHAPS = pattern`\b(?:from|with|for|your|(?:you|we've|we|has) paid|to pay|en|em|n[ao]) |, (?=[a-z&' ]{3,40} has )|[!.] (?=[a-z&' ]{3,40} (?:confirmation|receipt))`;

/** What comes before the name of a lender that is not on the list. */
export const BEFORE_LENDER = pattern`\b(?:lender|creditor|(?:financed|powered) by|(?:credit|finance|financing) (?:is )?provided by|(?:pay|paid|paying|split)(?: [a-z\d]+){0,3} (?:with|using|through|via)):? `;
export const BEFORE_LENDER_PERHAPS: RegExp[] = [
  pattern`\b(?:loan|invoice|credit|plan) (?:from|with) `,
  pattern`\nthe (?=[a-z &]{2,30} (?:team|crew))|\n(?:team|equipo|equipe) `,
  pattern`\b(?:using|choosing|with|via|con|com) |\b(?:your|tu) (?=[a-z ]{3,30} (?:purchase|plan|order|account))`,
];
export const FINANCIAL_NAME = phrases`bank, banco, credit union, finance, financial, financiera, financeira, lending, credit, credito, pay`;
/** Where a name with such a word in it may start. */
export const BEFORE_FINANCIAL_NAME = pattern`(?:^|[\n\t]|\b(?:from|with|your|by|to|choosing) |[,.!] )(?=(?:[a-z&']+ ){0,3}${FINANCIAL_NAME.source})`;

/** What comes after a shop's name that stands alone at the start of a sentence. */
export const AFTER_SENDER = pattern`^(?:[\n\t:]|$| - |, A| A| #| (?:paid|order|purchase|has|is|receipt|payment plan|will|confirms?|credit card)\b)`;
export const SENDER_LINE = pattern`(?:^|\n)(?:from|de): "?|\d\d(?: ?[ap]m)?, (?=[^\n]{3,80} wrote:)`;

/** Words that join the parts of a name. */
export const JOINER = /^(?:&|\+|and|of|the|de|del|la|do|da|dos|das|y|e|n|'n')$/;
export const COMPANY_ABBREVIATION = /^(?:co|inc|ltd|bros|st|dr|mt|corp|pty|s\.a|s\.l|[a-z])\.$/;

/** A name ends before these. */
export const NOT_IN_A_NAME = phrases`
  (?:${INSTALMENTS}|payment|instal?lment|emi|order|purchase|total|amount|subtotal|date|due|paid|pay|paying|plans?|loan|receipt|invoice|confirm[a-z]*|approved|schedule|summary|details|balance|apr)
  a, an, that's, here's, is, are, was, has, have, will, went, on, in, at, for, with, from, to, via, using, your, you, you're, we, we've, our, this, it, thanks?, hi, hello, hey, dear, when, if, split, today, checkout
  device, minimum, visa, mastercard, debit, card, account, autopay, interest, first, next, ref, no, fwd?, re, subject, sent, reply, stop, status, upcoming, remaining, monthly, agreement, financing, promotion[a-z]*
  hola, ola, oi, tu, su, sua, seu, compra, pedido, pago, paga, por, con, com, em, en, se, foi, fue, ha, fecha, data, cartao, tarjeta, gracias, obrigad[oa], resumen, resumo
`;

/** Lines that head a message or a screen without naming anyone. */
export const HEADING = phrases`
  ${NUMBER}(?=$), back, home(?=$), done, success, congratulations, great, good, nice, all set, welcome, forwarded, original, begin, message, messages, now, inbox, overview, activity, timeline, active, manage
  view, items?, notifications?, alert, important, text, sms, mr, mrs, ms, customer, cardholder, lte, 5g, wallet, help, new, shipping, delivery, tax, heads, just, here, please, app, us, me, finance office, eligible, shopper, fare, otp, pin, store, merchant, shop(?=$)
`;
