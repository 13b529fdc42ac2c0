import type { Day } from '../dates/day';
import type { Instant } from '../dates/instant';
import type { Ledger } from '../ledger/records';

/** What a change needs from the outside world. */
export interface Moment {
  today: Day;
  now: Instant;
  newId(): string;
}

/** The next ledger from this one. Whoever applies it settles the result, so changes leave statuses alone. */
export type Change = (ledger: Ledger, moment: Moment) => Ledger;
