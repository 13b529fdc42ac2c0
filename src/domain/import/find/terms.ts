import type { Interval } from '../../dates/repeat';
import { allMatches, pattern } from '../text/phrases';
import { sentenceAround } from '../text/sentences';
import { blank, byStart, mask, type Span, spanOf, textBefore } from '../text/spans';
import { INSTALMENTS, lengthOf, numberOf } from '../words/common';
import {
  COUNT_LABEL,
  COUNT_PHRASES,
  type CountKind,
  EVERY_SO_OFTEN,
  FRACTIONS,
  IMPLIED_INTERVALS,
  IN_FRACTIONS,
  NAMED_INTERVALS,
  OTHER_PERCENTAGE,
  OTHER_PERIOD,
  PAID_UP_FRONT,
  OTHER_THING_RECURS,
  PERIOD,
  PLAN_LENGTH,
  RATE,
} from '../words/terms';

export interface IntervalMention extends Span {
  interval: Interval;
}

export interface CountMention extends Span {
  count: number;
  kind: CountKind;
}

export interface Percentage extends Span {
  value: number;
  isRate: boolean;
  /** "25% down". */
  isUpFront: boolean;
}

const PERCENTAGE = /(?<![\d.,])(\d{1,3}(?:[.,]\d{1,3})?) ?(?:%|percent\b)/;
const COUNT_HEADING = pattern`^(?:${COUNT_LABEL}|${INSTALMENTS})$`;
const NEARBY = 24;

export function findPercentages(text: string): Percentage[] {
  return allMatches(PERCENTAGE, text).map((match) => {
    const span = spanOf(match);
    const sentence = sentenceAround(text, span.start, 3 * NEARBY);
    const words = text.slice(
      sentence.start === span.start ? Math.max(0, span.start - NEARBY) : sentence.start,
      sentence.end,
    );
    const after = text.slice(span.end, span.end + NEARBY);
    const isUpFront = PAID_UP_FRONT.test(after);
    return {
      ...span,
      value: Number(match[1]!.replace(',', '.')),
      isUpFront,
      isRate: !isUpFront && !OTHER_PERCENTAGE.test(after) && RATE.test(words),
    };
  });
}

const named = (text: string, [words, interval]: [RegExp, Interval]): IntervalMention[] =>
  allMatches(words, text).map((match) => ({ ...spanOf(match), interval }));

/** Counted intervals come first: "every 30 days" is more exact than "monthly". */
export function findIntervals(text: string): IntervalMention[] {
  let rest = text;
  const mentions: IntervalMention[] = [];
  const take = (found: IntervalMention[]): void => {
    mentions.push(...found);
    rest = mask(rest, found, 'I');
  };
  take(
    allMatches(EVERY_SO_OFTEN, text).flatMap((match) => {
      const number = match[1] ?? match[3] ?? '1';
      const interval = lengthOf(/other|second/.test(number) ? 2 : numberOf(number), match[2] ?? match[4]!);
      // "A day" and "a year" are how fees and rates are quoted.
      return ('days' in interval ? interval.days === 1 : interval.months === 12)
        ? []
        : [{ ...spanOf(match), interval }];
    }),
  );
  for (const entry of NAMED_INTERVALS) take(named(rest, entry));
  return mentions;
}

export const findImpliedIntervals = (text: string): IntervalMention[] =>
  IMPLIED_INTERVALS.flatMap((entry) => named(text, entry));

export const isAboutPayments = (text: string, { start, end }: Span): boolean =>
  !OTHER_THING_RECURS.before.test(textBefore(text, start, NEARBY)) &&
  !OTHER_THING_RECURS.after.test(text.slice(end, end + NEARBY));

export function findCounts(text: string, headings: Map<number, string>): CountMention[] {
  let rest = text;
  const mentions: CountMention[] = [];
  for (const [kind, words] of COUNT_PHRASES) {
    const found = allMatches(words, rest).map((match) => ({
      ...spanOf(match),
      kind,
      count: numberOf(match.slice(1).find(Boolean)!),
    }));
    mentions.push(...found);
    // "2 of 4 paid" holds two counts.
    if (kind !== 'paid') rest = blank(rest, found);
  }
  for (const match of allMatches(IN_FRACTIONS, text))
    mentions.push({ ...spanOf(match), kind: 'all', count: FRACTIONS.get(match[1]!)! });
  for (const [start, heading] of headings) {
    const cell = COUNT_HEADING.test(heading) && /^\d{1,3}(?=[\t\n]|$)/.exec(text.slice(start, start + 4));
    if (cell) mentions.push({ start, end: start + cell[0].length, kind: 'all', count: +cell[0] });
  }
  return mentions.sort(byStart);
}

/** How long the plan or its promotion runs: "over 6 weeks", "12-month term". */
export function findPlanLengths(text: string): IntervalMention[] {
  return allMatches(PERIOD, text).flatMap((match) => {
    const span = spanOf(match);
    const after = text.slice(span.end, span.end + NEARBY);
    const before = textBefore(text, span.start, NEARBY);
    const isOwnCell = /(?:^|[\n\t])$/.test(before) && /^(?:[\n\t]|$)/.test(after);
    const isLength =
      match[3] || isOwnCell || PLAN_LENGTH.before.test(before) || PLAN_LENGTH.after.test(after);
    if (!isLength || OTHER_PERIOD.test(after)) return [];
    return [{ ...span, interval: lengthOf(numberOf(match[1] ?? match[4]!), match[2] ?? match[3]!) }];
  });
}
