import type { Day } from '../dates/day';
import type { Interval } from '../dates/repeat';

export const MAX_TEXT_LENGTH = 100_000;

export type PlanKind = 'bnpl' | 'payment_plan' | 'deferred_interest';

export interface ListedPayment {
  date: Day;
  amountCents: number;
}

export interface ConfirmationFields {
  kind?: PlanKind;
  /** All that the person will pay: the checkout payment, fees and interest included. */
  amountCents?: number;
  /** Absent when the text shows none; amounts are then in the minor unit of the context's currency. */
  currency?: string;
  /** Includes the checkout payment. */
  count?: number;
  /** Payment 1, or the purchase date of a 0% plan. */
  firstDate?: Day;
  interval?: Interval;
  promoEndDate?: Day;
  ratePct?: number;
  lender?: string;
  merchant?: string;
  schedule?: ListedPayment[];
}

export type ConfirmationField = keyof ConfirmationFields;

/** What had to be assumed to read a date. */
export type Guess = 'year' | 'dayMonthOrder';

/** Where a field was found, as offsets into the shared text. A schedule has one for each listed row. */
export interface FieldSource {
  field: ConfirmationField;
  start: number;
  end: number;
}

/** What a text says about a plan. It is empty for a text that is not one. */
export interface Confirmation extends ConfirmationFields {
  guessed?: Partial<Record<ConfirmationField, Guess>>;
  sources?: FieldSource[];
  refused?: 'tooLong';
}

export interface ReadingContext {
  today: Day;
  locale: string;
  /** The ledger's. It only gives the decimals (otherwise 2) of a text that names no currency. */
  currency?: string;
}
