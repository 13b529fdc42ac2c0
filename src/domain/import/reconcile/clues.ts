import type { AmountMention } from '../find/amountRoles';
import { amountsAs, type Facts } from '../find/facts';
import type { CountMention } from '../find/terms';
import type { CountKind } from '../words/terms';
import { type Bill, billOf } from './bill';
import { findRows, type Row } from './rows';

/** The facts, with what every way of reading them needs worked out once. */
export interface Clues extends Facts {
  rows: Row[];
  bill: Bill;
  /** The payment made on the day of the text. */
  checkoutRow?: Row;
  /** The amount of a deposit or a first payment that is stated apart from the others. */
  opening?: AmountMention;
  /** How many payments the text says are made. */
  paidCount?: number;
}

export const countsAs = ({ counts }: Facts, ...kinds: CountKind[]): CountMention[] =>
  counts.filter(({ kind, count }) => kinds.includes(kind) && count > 0);

const isLaterPayment = ({ date }: Row): boolean =>
  date.role === 'next' || date.role === 'last' || (date.number ?? 1) > 1;

export function cluesFrom(facts: Facts): Clues {
  const rows = findRows(facts);
  const today = rows.filter((row) => row.date.form === 'now' && !isLaterPayment(row));
  const paysNothingNow = facts.dates.some(
    (date) => date.form === 'now' && date.role === 'due' && !rows.some((row) => row.date === date),
  );
  const checkoutRow = today.find(({ amount }) => amount) ?? (paysNothingNow ? undefined : today[0]);
  const firstRow = rows.find(({ date }) => date.role === 'first' || date.number === 1);
  const paid = amountsAs(facts, 'paid');
  const paidCount = facts.counts.find(({ kind }) => kind === 'paid')?.count;
  const opening =
    amountsAs(facts, 'deposit')[0] ??
    checkoutRow?.amount ??
    amountsAs(facts, 'first')[0] ??
    firstRow?.amount ??
    (paid.length === 1 &&
    (paidCount ?? 1) === 1 &&
    !rows.some((row) => row.amount === paid[0] && isLaterPayment(row))
      ? paid[0]
      : undefined);
  return { ...facts, rows, bill: billOf(facts), checkoutRow, opening, paidCount };
}
