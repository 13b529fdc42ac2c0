import type { Day } from '../dates/day';
import type { CardStatement, Debt, Installment, Recurring, SavingsGoal } from '../ledger/records';

interface Dated {
  key: string;
  name: string;
  date: Day;
  amountCents: number;
  state: 'open' | 'overdue' | 'paid';
  countsToLimit: boolean;
}

/** One dated amount, whatever it comes from. */
export type DueItem = Dated &
  /** `count` is the 4 of "2 of 4". */
  (
    | { source: 'installment'; debt: Debt; installment: Installment; count: number }
    /** With no statement, the payment is an estimate. */
    | { source: 'card'; debt: Debt; statement: CardStatement | null }
    | { source: 'recurring'; recurring: Recurring }
    | { source: 'goal'; goal: SavingsGoal }
  );

export type InstallmentItem = Extract<DueItem, { source: 'installment' }>;

/** Something that falls due month after month. */
export interface MonthlySource {
  /** What it adds to a month's due total, without building its items. */
  centsIn(month: number): number;
  itemsIn(month: number): DueItem[];
  overdue(): DueItem[];
}
