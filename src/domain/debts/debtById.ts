import { remembered } from '../ledger/lists';
import type { Debt, Ledger } from '../ledger/records';

const indexed = remembered((debts: Debt[]) => new Map(debts.map((debt) => [debt.id, debt])));

export const debtById = (ledger: Ledger, id: string | undefined): Debt | undefined =>
  id === undefined ? undefined : indexed(ledger.debts).get(id);
