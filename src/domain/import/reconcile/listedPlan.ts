import { compareDays, daysBetween } from '../../dates/day';
import { nthDate } from '../../dates/repeat';
import { sumCents } from '../../money/sums';
import type { ListedPayment } from '../confirmation';
import { amountsAs } from '../find/facts';
import { type Clues, countsAs } from './clues';
import { dayFinding, finding, type Findings } from './findings';
import { intervalOf, lengthInDays } from './intervals';
import type { Row } from './rows';
import { type CheckedTotal, checkTotal, isRounding } from './total';

interface Entry {
  date: string;
  /** Undefined for a bare date whose amount the text does not give. */
  amountCents?: number;
  row?: Row;
}

interface Listing {
  entries: Entry[];
  total: CheckedTotal;
  score: number;
}

const hasAmount = (entry: Entry): entry is Entry & ListedPayment => entry.amountCents !== undefined;

/** One row a day, in date order. A summary ("next payment") often repeats a row of the list. */
function distinctRows(rows: Row[]): Row[] {
  const byDay = new Map<string, Row>();
  for (const row of rows) {
    const kept = byDay.get(row.date.day);
    if (!kept || row.amount) byDay.set(row.date.day, row);
  }
  return [...byDay.values()].sort((a, b) => compareDays(a.date.day, b.date.day));
}

/** Gives bare dates the stated payment, or equal shares of what the other rows leave of the total. */
function entriesOf(clues: Clues, rows: Row[]): Entry[] {
  const each = amountsAs(clues, 'each')[0];
  const last = amountsAs(clues, 'last')[0];
  const entries = rows.map((row, index): Entry => {
    const own =
      index === 0 && (row === clues.checkoutRow || row.date.role === 'first')
        ? clues.opening
        : index === rows.length - 1
          ? last
          : undefined;
    return { row, date: row.date.day, amountCents: (row.amount ?? own ?? each)?.cents };
  });
  const bare = entries.filter((entry) => !hasAmount(entry));
  const total = clues.bill.repayable ?? (clues.bill.bearsInterest ? undefined : clues.bill.principal);
  const share = ((total?.cents ?? 0) - sumCents(entries.filter(hasAmount))) / bare.length;
  if (share > 0 && Number.isInteger(share)) for (const entry of bare) entry.amountCents = share;
  return entries;
}

/** Many lists show only what is still to come. */
function withCheckoutPayment(clues: Clues, entries: Entry[]): Entry[] | undefined {
  const { opening, bill, dates } = clues;
  const head = entries[0]!.row!;
  if (head === clues.checkoutRow || (opening && head.amount === opening && opening.role !== 'each'))
    return undefined;
  const isSecond =
    head.date.number === 2 ||
    clues.paidCount === 1 ||
    countsAs(clues, 'more').some(({ count }) => count === entries.length);
  const rest = (bill.repayable ?? bill.principal)?.cents;
  const amountCents =
    opening && opening !== head.amount
      ? opening.cents
      : isSecond && rest
        ? rest - sumCents(entries.filter(hasAmount))
        : 0;
  const step =
    intervalOf(
      entries.map(({ date }) => date),
      clues.intervals[0]?.interval,
    ) ?? clues.intervals[0]?.interval;
  const date =
    dates.find(({ role, day }) => role === 'purchase' && day < head.date.day)?.day ??
    (step && nthDate(head.date.day, step, -1));
  return amountCents > 0 && date ? [{ date, amountCents }, ...entries] : undefined;
}

/** Whether the list itself shows that it leaves payments out. */
function looksPartial(clues: Clues, entries: Entry[]): boolean {
  const head = entries[0]!.row?.date;
  const stated = clues.intervals[0]?.interval;
  const skips = entries.some((entry, index) => {
    const previous = entries[index - 1];
    const isLate = previous && stated && daysBetween(previous.date, entry.date) > 1.9 * lengthInDays(stated);
    return isLate || (entry.row?.date.number ?? 0) > index + 1;
  });
  const isFirstAndLast = entries.length === 2 && entries[1]!.row?.date.role === 'next';
  const term = clues.planLengths[0]?.interval;
  const isShorterThanTerm = term && 'months' in term && term.months > entries.length;
  return Boolean(
    skips ||
    isFirstAndLast ||
    isShorterThanTerm ||
    (head?.role === 'next' && clues.paidCount !== 0 && clues.opening),
  );
}

/** With no count or total to check it by, a list must be regular in its amounts or its dates. */
function looksLikeSchedule(entries: Entry[]): boolean {
  const paired = entries.filter(({ row }) => row?.amount);
  const repeats = paired.some((entry, index) =>
    isRounding(entry.amountCents!, paired[index - 1]?.amountCents ?? -Infinity, entries.length),
  );
  const step = intervalOf(entries.map(({ date }) => date));
  const isRegular =
    step !== undefined && lengthInDays(step) >= 7 && (entries.length > 2 || paired.length === 2);
  return isRegular || (repeats && paired.length === entries.length);
}

/** Scores a list by the stated count and total. Undefined when they show that it is not the whole plan. */
function listingOf(clues: Clues, entries: Entry[]): Listing | undefined {
  const count = entries.length;
  const priced = entries.filter(hasAmount);
  const hasDeposit = clues.opening?.role === 'deposit' || entries[0]!.row === clues.checkoutRow;
  const total: CheckedTotal =
    priced.length === count
      ? checkTotal(clues.bill, {
          cents: sumCents(priced),
          count,
          upFrontCents: hasDeposit ? priced[0]!.amountCents : 0,
          firstExtraCents: priced[0]!.amountCents - priced[1]!.amountCents,
          parts: entries.map(({ row }) => row?.amount),
        })
      : { proof: 0, addToFirst: 0, addToEach: 0 };
  const stated = countsAs(clues, 'all', 'more');
  const isCounted = stated.some(({ kind, count: said }) =>
    kind === 'all'
      ? said === count || (said === count - 1 && clues.opening?.role === 'deposit')
      : said + (clues.paidCount ?? 1) === count && !countsAs(clues, 'all').some((all) => all.count > count),
  );
  const isOutnumbered = !isCounted && stated.some(({ count: said }) => said >= count);
  const paired = entries.filter(({ row }) => row?.amount).length;
  // A balance that equals the list proves only that the list is what is left.
  const isProven =
    total.proof > 0 &&
    paired > 1 &&
    !(
      total.source?.role === 'remaining' &&
      total.cents === total.source.cents &&
      (clues.bill.paidCents > 0 || clues.bill.principal)
    );
  if (isOutnumbered && !(isProven && total.proof >= 5)) return undefined;
  if (
    !isProven &&
    !isCounted &&
    (total.cents === undefined || !looksLikeSchedule(entries) || looksPartial(clues, entries))
  )
    return undefined;
  return { entries, total, score: (isProven ? total.proof : 0) + (isCounted ? 4 : 0) + paired / 100 };
}

/** The plan, when the text lists every payment's date. */
export function listedPlan(clues: Clues): Findings | undefined {
  const all = distinctRows(clues.rows);
  const paired = all.filter(({ amount }) => amount);
  // A stray date or price beside the list may have passed for a row.
  const choices = [all, paired, paired.slice(1), paired.slice(0, -1)]
    .filter((rows) => rows.length > 1)
    .map((rows) => entriesOf(clues, rows));
  const best = choices
    .flatMap((entries, index) =>
      [entries, index < 2 ? withCheckoutPayment(clues, entries) : undefined].map((each) => ({
        each,
        isTrimmed: index > 1,
      })),
    )
    .flatMap(({ each, isTrimmed }) => {
      const listing = each && listingOf(clues, each);
      return listing && (!isTrimmed || listing.total.proof > 0)
        ? [{ ...listing, score: listing.score - (isTrimmed ? 2 : 0) }]
        : [];
    })
    .sort((a, b) => b.score - a.score)[0];
  if (!best) return undefined;

  const { entries, total } = best;
  const rows = entries.map(({ row }) => row);
  const payments = entries
    .filter(hasAmount)
    .map(({ date, amountCents }, index) => ({
      date,
      amountCents: amountCents + total.addToEach + (index === 0 ? total.addToFirst : 0),
    }));
  const isPriced = payments.length === entries.length;
  const stated = clues.intervals[0];
  const firstDate = dayFinding((rows[0] ?? rows[1])?.date, entries[0]!.date);
  const guess = rows.find((row) => row?.date.guess)?.date.guess;
  const fallback = isPriced
    ? undefined
    : (clues.bill.repayable ?? (clues.bill.bearsInterest ? undefined : clues.bill.principal));
  return {
    amountCents: isPriced
      ? finding(total.cents && sumCents(payments), total.source)
      : finding(fallback?.cents, fallback),
    count: finding(
      entries.length,
      clues.counts.find(({ count }) => count === entries.length),
    ),
    firstDate,
    interval: finding(
      intervalOf(
        entries.map(({ date }) => date),
        stated?.interval,
      ),
      stated,
    ),
    schedule: isPriced && total.cents ? { value: payments, from: rows, guess } : undefined,
  };
}
