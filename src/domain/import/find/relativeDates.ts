import type { Interval } from '../../dates/repeat';
import { allMatches, anyOf, pattern } from '../text/phrases';
import { type Span, spanOf, textBefore } from '../text/spans';
import { anyKeyOf, lengthOf, NUMBER, numberOf, UNIT } from '../words/common';
import { AT_CHECKOUT, COMING_WEEKDAY, DAYS_FROM_TODAY, WEEKDAYS } from '../words/dates';

/** "Today", "at checkout", "in 2 weeks". */
export interface RelativeDate extends Span {
  offset: Interval;
  from: 'today' | 'checkout' | 'previousDate';
  /** Sunday is 0. The date is the first such day from the offset on. */
  weekday?: number;
}

const NAMED_DAY = pattern`\b(?:(${anyKeyOf(DAYS_FROM_TODAY)})|${AT_CHECKOUT})(?![a-z'])`;
const LATER = anyOf`later, after that, afterwards, despues, depois, mas tarde`;
const FROM_NOW = anyOf`(?:from|after) (?:today|now|(?:the |your )?(?:purchase|order|checkout)(?: date)?), time, a partir de (?:hoy|hoje)`;
const PERIOD = pattern`\b(${NUMBER}|an?)[ -]?(${UNIT})'?(?: (?:(${LATER})|(${FROM_NOW})))?`;
const TERM_LABEL = /(?:term|length|duration|tenure):?\s$/;
const IN = /\b(?:in|after|within|en|em|dentro de|a los|daqui a|apos) $/;
// The 2 and the 4 of "in 2, 4 and 6 weeks".
const EARLIER_IN_LIST = pattern`\b\d\d?(?=(?:, \d\d?){0,4},? (?:and|&|y|e) \d\d? (${UNIT}))`;
// Only beside an amount do these name a day: the same one, a month on.
const NEXT_MONTH = /next month(?<=_ next month)|(the month after)(?<=_ the month after)/;
const WEEK_NUMBER = /\b(week|day) (\d\d?)\b(?:(?=[:\s]{1,2}A)|(?<=A_{1,14}\s[a-z]+ \d+))/;

function periodAt(text: string, match: RegExpExecArray): RelativeDate | undefined {
  const [, number, unit, later, fromNow] = match;
  const { start, end } = spanOf(match);
  const before = textBefore(text, start, 12);
  const after = text.slice(end, end + 8);
  const offset = lengthOf(numberOf(number!), unit!);
  const lead = IN.exec(before)?.[0] ?? '';
  // Alone in a cell beside an amount, "4 weeks" is when that amount falls due.
  const isCell =
    'days' in offset &&
    /(?:[\n\t]| - )$/.test(before) &&
    /^(?:[\n\t:]| - |$)/.test(after) &&
    (/_(?:\s| - )$/.test(before) || /^(?::?\s| - )A/.test(after)) &&
    !TERM_LABEL.test(before);
  const endsList = /\d,? (?:and|&|y|e) $/.test(before);
  // "In 12 months" with no "from now" is as likely the plan's length.
  const isTerm =
    'months' in offset && offset.months > 2 && !/_ (?:due )?in $/.test(before) && !/^ ?:/.test(after);
  const isDate = later || fromNow || endsList || isCell || (lead && !isTerm && !/^quin/.test(unit!));
  return isDate
    ? { start: start - lead.length, end, offset, from: later && !endsList ? 'previousDate' : 'today' }
    : undefined;
}

export function findRelativeDates(text: string): RelativeDate[] {
  const periods = allMatches(PERIOD, text).flatMap((match) => periodAt(text, match) ?? []);
  const periodEnds = new Set(periods.map(({ end }) => end));
  return [
    ...periods,
    ...allMatches(NAMED_DAY, text)
      .map((match): RelativeDate => ({
        ...spanOf(match),
        offset: { days: DAYS_FROM_TODAY.get(match[1] ?? '') ?? 0 },
        from: match[1] ? 'today' : 'checkout',
      }))
      .filter(({ end }) => !periodEnds.has(end)),
    ...allMatches(EARLIER_IN_LIST, text).map((match): RelativeDate => ({
      ...spanOf(match),
      offset: lengthOf(+match[0], match[1]!),
      from: 'today',
    })),
    ...allMatches(COMING_WEEKDAY, text).map((match): RelativeDate => ({
      ...spanOf(match),
      offset: { days: 1 },
      from: 'today',
      weekday: WEEKDAYS.get(match[1]!)! % 7,
    })),
    ...allMatches(NEXT_MONTH, text).map((match): RelativeDate => ({
      ...spanOf(match),
      offset: { months: 1 },
      from: match[1] ? 'previousDate' : 'today',
    })),
    ...allMatches(WEEK_NUMBER, text).map((match): RelativeDate => ({
      ...spanOf(match),
      offset: lengthOf(+match[2]!, match[1]!),
      from: 'today',
    })),
  ];
}
