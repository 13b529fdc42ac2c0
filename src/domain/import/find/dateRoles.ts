import { type Label, roleOf } from '../text/labels';
import { allMatches } from '../text/phrases';
import { type Span, textBefore } from '../text/spans';
import { ordinalOf } from '../words/common';
import {
  DATE_WORDS,
  DATELINE,
  type DateRole,
  DUE,
  MAIL_DATE,
  MAIL_HEADER,
  NUMBER_AFTER,
  PAID_ON,
  PAYMENT_DATES,
  PAYMENT_NUMBER,
  QUOTE_INTRODUCTION,
  SETTLED,
} from '../words/dates';

export interface DateMeaning {
  role: DateRole;
  /** Which payment the text says it is, from 1. */
  number?: number;
  /** The text says that the payment is made. */
  isSettled: boolean;
}

const HEADER_REACH = 200;
// One amount, and then another line that starts with a date.
const STARTS_A_LIST = /^[^AD]{0,30}A[^AD]{0,30}\nD/;

/** The date in a forwarded mail's header, or in "On …, Klarna wrote:". */
export function isMailDate(text: string, { start, end }: Span): boolean {
  const restOfLine = text.slice(end, end + HEADER_REACH).split('\n', 1)[0]!;
  if (QUOTE_INTRODUCTION.test(restOfLine)) return true;
  return (
    MAIL_DATE.test(textBefore(text, start, 16)) &&
    MAIL_HEADER.test(text.slice(Math.max(0, start - HEADER_REACH), end + HEADER_REACH))
  );
}

/** A bare date at the head of a receipt or letter, before any amount, is the day of the purchase. */
export function isDateline(text: string, date: Span & DateMeaning): boolean {
  const after = text.slice(date.end, date.end + 10);
  if (date.number || date.start > text.indexOf('A') || /^\s?[AD]/.test(after)) return false;
  const cell = /[^\n\t]*$/.exec(textBefore(text, date.start, 40))![0];
  if (DATELINE.test(textBefore(text, date.start, 10)))
    return date.role === 'unlabelled' || date.role === 'due';
  if (STARTS_A_LIST.test(text.slice(date.end, date.end + HEADER_REACH))) return false;
  return date.role === 'unlabelled' && (cell === '' || /^,? (?:at )?\d\d?:\d\d/.test(after));
}

export function meaningOf(label: Label): DateMeaning {
  const isSettled = SETTLED.test(label.before) || SETTLED.test(label.after.split(/[,;D]/, 1)[0]!);
  const numbered =
    allMatches(PAYMENT_NUMBER, label.before).at(-1) ?? NUMBER_AFTER.exec(label.after) ?? undefined;
  const number = numbered && ordinalOf(numbered.slice(1).find(Boolean)!);
  const role = roleOf(label, DATE_WORDS);
  // "Order shipped" on the line above does not make "Due date" or a list's first row a shipping date.
  const isOverruled =
    label.headsList ||
    (role === 'purchase' && PAID_ON.test(label.before)) ||
    (role !== 'deadline' && /\n[^\n]*\bdue\b[^\n]*$/.test(label.before));
  if (role && (PAYMENT_DATES.includes(role) || !isOverruled)) {
    return { role, isSettled, number: role === 'next' && number === 1 ? undefined : number };
  }
  const isDue = number || isSettled || DUE.test(label.before) || DUE.test(label.after.slice(0, 20));
  return { role: isDue ? 'due' : 'unlabelled', isSettled, number };
}
