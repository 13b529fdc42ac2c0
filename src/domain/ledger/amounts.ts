import { type Ledger, LIST_NAMES } from './records';

function withAmounts<Row extends object>(row: Row, convert: (cents: number) => number): Row {
  const next = { ...row } as Record<string, unknown>;
  for (const field in next) {
    const value = next[field];
    if (typeof value === 'number' && field.endsWith('Cents')) next[field] = convert(value);
  }
  return next as Row;
}

/** The ledger with every `…Cents` field converted, so that a new kind of amount cannot be forgotten. */
export function withAllAmounts(ledger: Ledger, convert: (cents: number) => number): Ledger {
  const lists = LIST_NAMES.map((name) => [name, ledger[name].map((row) => withAmounts(row, convert))]);
  return { ...ledger, ...Object.fromEntries(lists), settings: withAmounts(ledger.settings, convert) };
}

export function everyAmount(ledger: Ledger, holds: (cents: number) => boolean): boolean {
  let allHold = true;
  withAllAmounts(ledger, (cents) => {
    allHold &&= holds(cents);
    return cents;
  });
  return allHold;
}
