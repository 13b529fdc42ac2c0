import { everyAmount, withAllAmounts } from '../ledger/amounts';
import type { Ledger, Settings } from '../ledger/records';
import { decimalsOf } from '../money/currencies';
import type { Change } from './change';

export const updateSettings =
  (values: Partial<Settings>): Change =>
  (ledger) => ({ ...ledger, settings: { ...ledger.settings, ...values } });

const decimalsGained = ({ settings }: Ledger, currency: string): number =>
  decimalsOf(currency) - decimalsOf(settings.currency);

/** Whether some amount has more decimals than the other currency can hold. */
export function wouldRound(ledger: Ledger, currency: string): boolean {
  const gained = decimalsGained(ledger, currency);
  return gained < 0 && !everyAmount(ledger, (cents) => cents % 10 ** -gained === 0);
}

/** Nothing is converted: 25.00 stays 25.00. */
export const changeCurrency =
  (currency: string): Change =>
  (ledger) => {
    if (wouldRound(ledger, currency)) throw new RangeError('That currency would round some amounts.');
    const gained = decimalsGained(ledger, currency);
    const next =
      gained === 0
        ? ledger
        : withAllAmounts(ledger, (cents) => (gained > 0 ? cents * 10 ** gained : cents / 10 ** -gained));
    return {
      ...next,
      settings: { ...next.settings, currency },
      debts: next.debts.map((debt) => ({ ...debt, currency })),
    };
  };
