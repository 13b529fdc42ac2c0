import { anyOf, pattern, phrases } from '../text/phrases';
import type { Interval } from '../../dates/repeat';

// Every word list is in lower case and without accents, like the text that it is matched against.

/** Each word of a table's row stands for the row's value. */
export function wordTable<Value>(rows: [words: string, value: Value][]): Map<string, Value> {
  return new Map(rows.flatMap(([words, value]) => words.split(' ').map((word) => [word, value] as const)));
}

/** Rows counted from 1. */
export const numberedWords = (rows: string): Map<string, number> =>
  wordTable(
    rows
      .trim()
      .split(/,\s+/)
      .map((words, index) => [words, index + 1]),
  );

export const anyKeyOf = (table: Map<string, unknown>): string =>
  `(?:${[...table.keys()].sort((a, b) => b.length - a.length).join('|')})`;

const NUMBERS = new Map([
  ...numberedWords(`
    one un uno una um uma, two dos dois duas, three tres, four cuatro quatro, five cinco, six seis,
    seven siete sete, eight ocho oito, nine nueve nove, ten diez dez, eleven once onze, twelve doce doze,
    thirteen, fourteen catorce, fifteen quince quinze, sixteen, seventeen, eighteen dieciocho dezoito, nineteen, twenty veinte vinte`),
  ...wordTable([
    ['twenty-four veinticuatro', 24],
    ['twenty-six', 26],
    ['thirty treinta trinta', 30],
    ['thirty-six', 36],
    ['forty-five', 45],
    ['forty-eight', 48],
    ['sixty', 60],
    ['ninety', 90],
  ]),
]);
export const NUMBER = String.raw`(?:\d{1,3}(?!\d)|${anyKeyOf(NUMBERS)})`;
/** "A month" is one month. */
export const numberOf = (word: string): number => NUMBERS.get(word) ?? (parseInt(word, 10) || 1);

const ORDINALS = numberedWords(`
  first primer primero primera primeiro primeira, second segundo segunda, third tercer tercero tercera terceiro terceira,
  fourth cuarto cuarta quarto quarta, fifth quinto quinta, sixth sexto sexta`);
export const ORDINAL = String.raw`(?:\d{1,2}(?:st|nd|rd|th|\.?(?:er|ra|do|da|o|a))|${anyKeyOf(ORDINALS)})`;
export const ordinalOf = (word: string): number => ORDINALS.get(word) ?? parseInt(word, 10);

const UNITS = wordTable<Interval>([
  ['day days dia dias', { days: 1 }],
  ['week weeks wk wks semana semanas', { days: 7 }],
  ['fortnight fortnights', { days: 14 }],
  ['quincena quincenas quinzena quinzenas', { days: 15 }],
  ['month months mo mos mth mths mes meses', { months: 1 }],
  ['year years yr yrs ano anos', { months: 12 }],
]);
export const UNIT = `${anyKeyOf(UNITS)}(?![a-z])`;

export function lengthOf(number: number, unitWord: string): Interval {
  const unit = UNITS.get(unitWord)!;
  return 'days' in unit ? { days: unit.days * number } : { months: unit.months * number };
}

export const INSTALMENTS = anyOf`
  (?:re)?payments, instal?lments, emis, pa?y?mts, cuotas, pagos, plazos, mensualidades, quincenas, parcelas, prestacoes, pagamentos, mensalidades
`;
/** After a number, looser words mean payments too. */
export const PAYMENTS = anyOf`${INSTALMENTS}, parts, charges, (?:direct )?debits, deductions, collections, slices, chunks, abonos, vezes, veces, boletos`;
export const PAYMENT = anyOf`
  (?:re)?payment, instal?lment, emi, pa?y?mt, inst, part, charge, (?:direct )?debit, deduction, collection
  cuota, pago, plazo, mensualidad, quincena, abono, parcela, prestacao, pagamento, mensalidade, cobro, cargo, boleto
`;

/** Words that say nothing on their own, so the label is on the line above. */
export const FILLER = phrases`due, date, amount, on, by, of, el, em, de, dia, vence, fecha, data, valor, importe, monto`;

/** Remarks inside a label that would otherwise pass for it: "Total (incl. tax)", "no interest". */
export const QUALIFIER = pattern`\b${anyOf`
  (?:incl?\.?|includes|including|inclusive of|with|after|before|con|com|incluye|incluindo) (?:[a-z&]+ ){0,3}?(?:tax(?:es)?|vat|gst|iva|fees?|interest|shipping|delivery|discounts?|down.?payment|deposit|entrada|enganche|intereses|juros|envio|frete)(?: (?:and|&) [a-z]+)?(?! of)(?=[):,\t\n]| [(D])
  (?:no|zero|without|sin|sem|P_*) (?:extra |hidden |late |added )?(?:interest|fees?|interes(?:es)?|juros|comision(?:es)?)(?: or fees)?
  (?:interest|fee).free, free (?:shipping|delivery), no.cost
`}`;

/** Phrases that follow a figure directly, unless they label the next figure: "$5 Tax $7". */
export const following = (list: TemplateStringsArray, ...fragments: string[]): RegExp =>
  pattern`^\)? ?${anyOf(list, ...fragments)}(?![a-z])(?!:|[ \t]?A|(?: [a-z]+){0,2}[:\t] ?A|(?: to)? (?:spend|pay|repay(?:able)?|amount) A)`;
