import type { Day } from '../../dates/day';
import { nthDate } from '../../dates/repeat';
import type { Guess, ReadingContext } from '../confirmation';
import { type Label, roleOf } from '../text/labels';
import { allMatches, pattern } from '../text/phrases';
import { byStart, type Span, textBefore } from '../text/spans';
import { ORDINAL, ordinalOf, PAYMENT } from '../words/common';
import {
  DATE_WORDS,
  DATELINE,
  type DateRole,
  DUE,
  MAIL_DATE,
  MAIL_HEADER,
  PAYMENT_DATES,
  QUOTE_INTRODUCTION,
  SETTLED,
} from '../words/dates';
import { dayMonthOrder, dayOf } from './calendar';
import type { RelativeDate } from './relativeDates';
import type { WrittenDate } from './writtenDates';

interface DateMeaning {
  role: DateRole;
  /** Which payment the text says it is, from 1. */
  number?: number;
  isSettled: boolean;
}

export interface DateMention extends Span, DateMeaning {
  day: Day;
  /** "Today" and "at checkout" are `now`. */
  form: 'written' | 'now' | 'later';
  /** "At checkout", in a text that does not say when that was. */
  isAssumed?: boolean;
  guess?: Guess;
}

type FoundDate = WrittenDate | RelativeDate;
type Labelled<Found> = Found & DateMeaning;

const PAYMENT_NUMBER = pattern`\b(?:${PAYMENT} (?:no\.? ?|#)?(\d\d?)\b|(${ORDINAL})(?: ${PAYMENT}| one| of| is| on| due|:|\t)|(\d\d?)(?: of | de |\/)\d\d?\b(?! (?:[a-z]+ )?(?:paid|made|complete|pag|left|remain)))|^\s*#?(\d\d?)[.)\t ]\s*(?:A_*\s*)?$`;
const HEADER_REACH = 200;

const isWritten = (date: FoundDate): date is WrittenDate => 'month' in date;
const isNow = (date: FoundDate): boolean =>
  !isWritten(date) && 'days' in date.offset && date.offset.days === 0;

function isMailDate(text: string, { start, end }: Span, label: Label): boolean {
  if (QUOTE_INTRODUCTION.test(text.slice(end, end + HEADER_REACH / 2).split('\n', 1)[0]!)) return true;
  return (
    /:/.test(label.before) &&
    MAIL_DATE.test(textBefore(text, start, 16)) &&
    MAIL_HEADER.test(text.slice(Math.max(0, start - HEADER_REACH), end + HEADER_REACH))
  );
}

function meaningOf(text: string, date: FoundDate, label: Label): DateMeaning {
  const isSettled = SETTLED.test(label.before) || SETTLED.test(label.after.split(/[,;D]/, 1)[0]!);
  if (isWritten(date) && isMailDate(text, date, label)) return { role: 'sent', isSettled: false };

  const numbered = allMatches(PAYMENT_NUMBER, label.before).at(-1);
  const number = numbered && ordinalOf(numbered.slice(1).find(Boolean)!);
  const role = roleOf(label, DATE_WORDS);
  const isOverruled =
    label.headsList ||
    (label.before.includes('\n') && /\n[^\n]*\bdue\b[^\n]*$/.test(label.before) && role !== 'deadline');
  if (role && (PAYMENT_DATES.includes(role) || !isOverruled))
    return { role, isSettled, number: role === 'next' && number === 1 ? undefined : number };
  if (number || isSettled || DUE.test(label.before) || DUE.test(label.after.slice(0, 20)))
    return { role: 'due', isSettled, number };
  return { role: 'unlabelled', isSettled };
}

function restates(text: string, previous: FoundDate, date: FoundDate): boolean {
  if (isWritten(previous) === isWritten(date)) return false;
  const gap = text.slice(previous.end, date.start);
  const isList = gap === ', ' && /^,? (?:and |y |e )?D/.test(text.slice(date.end, date.end + 8));
  return !isList && /^,? ?[(-]? ?(?:on |by |el |em )?$|^\t$/.test(gap);
}

/** In "today, 3 March" and "in 30 days (2 April)" the written date says it better, and takes the label. */
function withoutRestatements(
  text: string,
  dates: FoundDate[],
): { dates: FoundDate[]; writtenToday?: FoundDate } {
  const kept: FoundDate[] = [];
  let writtenToday: FoundDate | undefined;
  for (const date of dates) {
    const previous = kept.at(-1);
    if (!previous || !restates(text, previous, date)) {
      kept.push(date);
      continue;
    }
    const merged = { ...(isWritten(date) ? date : previous), start: previous.start, end: date.end };
    if (isNow(date) || isNow(previous)) writtenToday ??= merged;
    kept[kept.length - 1] = merged;
  }
  return { dates: kept, writtenToday };
}

function resolveWritten(
  text: string,
  dates: Labelled<WrittenDate>[],
  { today, locale }: ReadingContext,
): DateMention[] {
  const order = dayMonthOrder(text, dates, today, locale);
  const mentions: DateMention[] = [];
  let previous: Day | undefined;
  for (const date of dates) {
    const { start, end, role, number, isSettled } = date;
    const tense =
      role === 'deadline' || role === 'last' ? 'future' : isSettled || role === 'sent' ? 'past' : undefined;
    const day = dayOf(date, order.isMonthFirst, {
      today,
      previous: role === 'deadline' ? undefined : previous,
      tense,
    });
    if (!day) continue;
    if (role !== 'unrelated') previous = day;
    const isAmbiguous =
      date.isAllFigures && order.isGuess && date.day !== date.month && Math.max(date.day, date.month) <= 12;
    const guess = isAmbiguous ? 'dayMonthOrder' : date.year ? undefined : 'year';
    mentions.push({
      start,
      end,
      role,
      number,
      isSettled: isSettled && day <= today,
      day,
      guess,
      form: 'written',
    });
  }
  return mentions;
}

/** A bare date at the head of a receipt or letter, before any amount, is the day of the purchase. */
function isDateline(text: string, date: DateMention, today: Day): boolean {
  if (date.role !== 'unlabelled' || date.day > today) return false;
  const line = textBefore(text, date.start, 40)
    .split(/[\n\t]/)
    .at(-1)!;
  const isAboveAmounts =
    date.start < text.indexOf('A') && !/^\s?[AD]/.test(text.slice(date.end, date.end + 2));
  return (
    isAboveAmounts &&
    (DATELINE.test(line) || /^,? (?:at )?\d\d?:\d\d/.test(text.slice(date.end, date.end + 10)))
  );
}

/** Gives each date its role and its day. Also returns the day on which the text says "today". */
export function readDates(
  text: string,
  found: FoundDate[],
  labelOf: (span: Span) => Label,
  context: ReadingContext,
): { dates: DateMention[]; writtenOn: Day } {
  const { dates, writtenToday } = withoutRestatements(text, [...found].sort(byStart));
  const labelled = dates.map((date) => ({ ...date, ...meaningOf(text, date, labelOf(date)) }));
  const written = resolveWritten(
    text,
    labelled.filter((date): date is Labelled<WrittenDate> => isWritten(date)),
    context,
  );
  if (written[0] && isDateline(text, written[0], context.today)) written[0].role = 'purchase';

  const sent = written.findLast(({ role }) => role === 'sent');
  const purchase = written.find(({ role, day }) => role === 'purchase' && day <= context.today);
  const stated = written.find(({ start }) => start === writtenToday?.start);
  if (stated) stated.form = 'now';
  // On a screen that shows earlier payments, "today" is not the day of the purchase.
  const isUnderWay = written.some(
    ({ isSettled, day, role, start }) =>
      PAYMENT_DATES.includes(role) &&
      day < context.today &&
      (isSettled || start < (dates.find(isNow)?.start ?? 0)),
  );
  const today = stated ?? sent ?? (isUnderWay ? undefined : purchase);

  const mentions = [...written];
  let previous: Day | undefined;
  for (const date of labelled) {
    if (isWritten(date)) continue;
    const { start, end, role, number, isSettled, offset, from } = date;
    const origin = from === 'checkout' ? (purchase ?? today) : today;
    let day = nthDate(origin?.day ?? context.today, offset, 1);
    if (from === 'previousDate' && previous && day <= previous) day = nthDate(previous, offset, 1);
    previous = day;
    const isAssumed = from === 'checkout' && !origin;
    mentions.push({
      start,
      end,
      role,
      number,
      isSettled: isSettled && day <= context.today,
      day,
      isAssumed,
      guess: origin?.guess,
      form: isNow(date) ? 'now' : 'later',
    });
  }
  return { dates: mentions.sort(byStart), writtenOn: today?.day ?? context.today };
}
