import type { Day } from '../../dates/day';
import type { ReadingContext } from '../confirmation';
import { columnHeadings, labeller } from '../text/labels';
import { withoutSmallPrint } from '../text/smallPrint';
import { type Mark, mask, type Span } from '../text/spans';
import { withTablesRestored } from '../text/tables';
import type { AmountRole } from '../words/amounts';
import { type AmountMention, labelAmounts } from './amountRoles';
import { findAmounts } from './amounts';
import { type DateMention, readDates } from './dates';
import { findRelativeDates } from './relativeDates';
import {
  type CountMention,
  findCounts,
  findImpliedIntervals,
  findIntervals,
  findPercentages,
  findPlanLengths,
  type IntervalMention,
  isAboutPayments,
  type Percentage,
} from './terms';
import { findWrittenDates } from './writtenDates';

/** Every figure outside the small print, with what its label says it is. */
export interface Facts {
  /** With the small print blanked and the figures masked. */
  text: string;
  writtenOn: Day;
  currency?: string;
  amounts: AmountMention[];
  dates: DateMention[];
  counts: CountMention[];
  /** The likeliest first. */
  intervals: IntervalMention[];
  planLengths: IntervalMention[];
  percentages: Percentage[];
}

// Far more than the longest schedule has. It bounds the work on a text that is nothing but figures.
const MOST_FIGURES = 1_000;

export function gatherFacts(folded: string, context: ReadingContext): Facts {
  let text = withoutSmallPrint(folded);
  const take = <Found extends Span>(found: Found[], mark: Mark): Found[] => {
    text = mask(text, found, mark);
    return found.slice(0, MOST_FIGURES);
  };
  const percentages = take(findPercentages(text), 'P');
  const money = findAmounts(text, context);
  const written = take(money.amounts, 'A');
  const writtenDates = take(findWrittenDates(text, +context.today.slice(0, 4)), 'D');
  const intervals = take(findIntervals(text), 'I');
  const relativeDates = take(findRelativeDates(text), 'D');
  text = withTablesRestored(text);

  const headings = columnHeadings(text);
  const labelOf = labeller(text, headings);
  const amounts = labelAmounts(text, written, (span) => labelOf(span, 'A'));
  const otherAmountEnds = new Set(
    amounts.filter(({ role }) => role === 'unrelated' || role.startsWith('fee')).map(({ end }) => end),
  );
  const isOfOtherAmount = ({ start }: Span): boolean =>
    otherAmountEnds.has(start) || otherAmountEnds.has(start - 1);

  return {
    text,
    currency: money.currency,
    amounts,
    ...readDates(text, [...writtenDates, ...relativeDates], (span) => labelOf(span, 'D'), context),
    counts: findCounts(text, headings).slice(0, MOST_FIGURES),
    intervals: [
      ...intervals.filter((found) => isAboutPayments(text, found) && !isOfOtherAmount(found)),
      ...findImpliedIntervals(text),
    ],
    planLengths: findPlanLengths(text),
    percentages,
  };
}

/** The amounts above zero that have one of these roles, in the roles' order, each value once. */
export function amountsAs(facts: Facts, ...roles: AmountRole[]): AmountMention[] {
  const seen = new Set<number>();
  return roles.flatMap((role) =>
    facts.amounts.filter(
      (amount) =>
        amount.role === role && amount.cents > 0 && !seen.has(amount.cents) && seen.add(amount.cents),
    ),
  );
}
