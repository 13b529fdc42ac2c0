import type { DateMention } from '../find/dates';
import type { AmountMention } from '../find/amountRoles';
import type { Facts } from '../find/facts';
import { SENTENCE_END } from '../text/sentences';
import { byStart, type Span, textBefore } from '../text/spans';
import { PAYMENT_AMOUNTS } from '../words/amounts';
import { PAYMENT_DATES, SAME_AGAIN } from '../words/dates';

/** A payment's date, with its amount when one stands beside it. */
export interface Row extends Span {
  date: DateMention;
  amount?: AmountMention;
}

type Figure = DateMention | AmountMention;

const WIDEST_GAP = 70;
const PAIR_WORTH = 12;
const BETWEEN_LISTED_DATES = /^(?:[^a-zA-Z]|\b(?:and|then|on|due|paid|y|e|el|em)\b){1,20}$/;

const isDate = (figure: Figure): figure is DateMention => 'day' in figure;

/** How likely two neighbours are to belong together; 0 when they cannot. */
function affinity(text: string, left: Figure, right: Figure, repeated: Set<number>): number {
  const [date, amount] = isDate(left) ? [left, right] : [right, left];
  if (!isDate(date) || isDate(amount) || right.start - left.end > WIDEST_GAP) return 0;
  if (
    amount.role === 'last'
      ? date.role === 'first'
      : (amount.role === 'first' || amount.role === 'deposit') &&
        (date.role === 'next' || date.role === 'last')
  )
    return 0;
  const gap = text.slice(left.end, right.start);
  const areLabelledSo = PAYMENT_DATES.includes(date.role) && PAYMENT_AMOUNTS.includes(amount.role);
  // A list's heading ("Remaining:", "Order confirmed:") passes for the label of its first row.
  const opensList =
    repeated.has(amount.cents) &&
    /^[^\n]{1,8}$/.test(gap) &&
    (date.role === 'purchase' ? PAYMENT_AMOUNTS.includes(amount.role) : PAYMENT_DATES.includes(date.role));
  if (!areLabelledSo && !opensList) return 0;
  const distance =
    gap.length / 20 +
    3 * (gap.split('\n').length - 1) +
    (SENTENCE_END.test(gap) ? 8 + gap.length / 10 : 0) +
    (/[,;]|\b(?:and|y|e)\b/.test(gap) ? 3 : 0) +
    (/\b(?:then|followed|luego|depois)\b/.test(gap) ? PAIR_WORTH : 0) +
    (/\n[^\n]*(?:\d|[a-z]{4}[^\n]*\n)/.test(gap) ? 1 : 0);
  return Math.max(0, PAIR_WORTH - distance + (repeated.has(amount.cents) ? 1 : 0));
}

/** Pairs neighbours so that the affinities have the greatest sum. That settles which side a list's amounts are on. */
function pairNeighbours(
  text: string,
  figures: Figure[],
  repeated: Set<number>,
): Map<DateMention, AmountMention> {
  const best = [0, 0];
  for (let index = 1; index < figures.length; index++) {
    best.push(
      Math.max(
        best[index]!,
        best[index - 1]! + affinity(text, figures[index - 1]!, figures[index]!, repeated),
      ),
    );
  }
  const pairs = new Map<DateMention, AmountMention>();
  for (let index = figures.length - 1; index > 0; index--) {
    if (best[index + 1] === best[index]) continue;
    const pair = [figures[index]!, figures[--index]!];
    pairs.set(
      pair.find(isDate)!,
      pair.find((figure): figure is AmountMention => !isDate(figure))!,
    );
  }
  return pairs;
}

/** Runs of dates, or of amounts, with nothing but punctuation between them. */
function runsOf(text: string, figures: Figure[]): Figure[][] {
  const runs: Figure[][] = [];
  for (const figure of figures) {
    const last = runs.at(-1)?.at(-1);
    if (
      last &&
      isDate(last) === isDate(figure) &&
      BETWEEN_LISTED_DATES.test(text.slice(last.end, figure.start))
    )
      runs.at(-1)!.push(figure);
    else runs.push([figure]);
  }
  return runs;
}

/** A table on its side: a run of dates, then as many amounts, or the other way round. */
function pairRuns(runs: Figure[][]): Map<DateMention, AmountMention> {
  const pairs = new Map<DateMention, AmountMention>();
  runs.forEach((run, index) => {
    const next = runs[index + 1];
    if (run.length < 3 || next?.length !== run.length || isDate(run[0]!) === isDate(next[0]!)) return;
    const [dates, amounts] = isDate(run[0]!) ? [run, next] : [next, run];
    dates.forEach((date, place) => pairs.set(date as DateMention, amounts[place] as AmountMention));
  });
  return pairs;
}

export function findRows(facts: Facts): Row[] {
  const largest = Math.max(
    ...facts.amounts.map(({ cents, role }) => (PAYMENT_AMOUNTS.includes(role) ? cents + 1 : 0)),
  );
  const seen = new Set<number>();
  const repeated = new Set(
    facts.amounts
      .map(({ cents }) => cents)
      .filter((cents) => (seen.has(cents) || !seen.add(cents)) && cents < largest),
  );
  // Principal, interest and fee columns may stand between a date and its payment.
  const amounts = facts.amounts.filter(
    ({ role, start }) => PAYMENT_AMOUNTS.includes(role) || facts.text[start - 1] !== '\t',
  );
  const figures = [...facts.dates, ...amounts].sort(byStart);
  const runs = runsOf(facts.text, figures);
  const listed = new Set(runs.filter((run) => run.length > 1).flat());
  const sideways = pairRuns(runs);
  const pairs = sideways.size > 0 ? sideways : pairNeighbours(facts.text, figures, repeated);

  // "$40 today and the rest on 3 May" has no payment word for its second date.
  const followsPayment = ({ start }: Span): boolean => SAME_AGAIN.test(textBefore(facts.text, start, 30));

  return facts.dates.flatMap((date): Row[] => {
    const amount = pairs.get(date);
    const isPayment =
      amount ||
      (PAYMENT_DATES.includes(date.role) &&
        (date.role !== 'unlabelled' || listed.has(date) || followsPayment(date)));
    if (!isPayment || amount?.cents === 0) return [];
    const ends = amount && sideways.size === 0 ? [date, amount].sort(byStart) : [date];
    return [{ date, amount, start: ends[0]!.start, end: ends.at(-1)!.end }];
  });
}
