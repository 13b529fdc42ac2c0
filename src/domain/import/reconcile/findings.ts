import type { Day } from '../../dates/day';
import type { ConfirmationField, ConfirmationFields, Guess } from '../confirmation';
import type { DateMention } from '../find/dates';
import type { Span } from '../text/spans';

/** A field's value, with the words that it rests on. */
export interface Finding<Value> {
  value: Value;
  from: (Span | undefined)[];
  guess?: Guess;
}

export type Findings = { [Field in ConfirmationField]?: Finding<NonNullable<ConfirmationFields[Field]>> };

export const finding = <Value>(
  value: Value | undefined,
  ...from: (Span | undefined)[]
): Finding<Value> | undefined => (value === undefined ? undefined : { value, from });

/** A date's own day, or one counted from it. */
export const dayFinding = (date: DateMention | undefined, day = date?.day): Finding<Day> | undefined =>
  date && day ? { value: day, from: [date], guess: date.guess } : undefined;
