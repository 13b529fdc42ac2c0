import type { Day } from '../dates/day';
import { debtById } from '../debts/debtById';
import { revisedById, upserted } from '../ledger/lists';
import type { Debt, Ledger } from '../ledger/records';
import { buildSchedule, type Payment, TERM_FIELDS, type Terms } from '../schedules/buildSchedule';
import { scheduleOf } from '../schedules/installments';
import type { Change, Moment } from './change';
import { markPastPaymentsPaid } from './marks';
import { rebuildSchedule } from './rebuildSchedule';

export type DebtDetails = Pick<Debt, 'name' | 'lender' | 'notes'>;

/** What decides a plan's payments. */
export interface PlanDraft {
  terms: Terms;
  /** Payments to keep as listed, in place of those that the terms give. */
  listed: Payment[] | null;
  autoPay: boolean;
  markPastPaid: boolean;
}

export type DebtDraft = PlanDraft & DebtDetails & Pick<Debt, 'deferredRatePct'>;

/** The kind is left out: kinds with different schedules differ in their other terms too. */
export const sameTerms = (a: Terms, b: Terms): boolean => TERM_FIELDS.every((field) => a[field] === b[field]);

export function newDebt(
  id: string,
  terms: Terms,
  details: DebtDetails,
  ledger: Ledger,
  { now }: Moment,
): Debt {
  return {
    id,
    ...terms,
    ...details,
    currency: ledger.settings.currency,
    deferredRatePct: null,
    dueDay: null,
    autoPay: false,
    autoPaySince: null,
    status: 'active',
    createdAt: now,
  };
}

const withAutoPay = (debt: Debt, autoPay: boolean, today: Day): Debt =>
  autoPay === debt.autoPay ? debt : { ...debt, autoPay, autoPaySince: autoPay ? today : null };

/** Adds the plan, or edits the one with this id. Only new terms rebuild its schedule. */
export const saveDebt =
  (id: string, { terms, listed, autoPay, markPastPaid, deferredRatePct, ...details }: DebtDraft): Change =>
  (ledger, moment) => {
    const old = debtById(ledger, id);
    const base = old ?? newDebt(id, terms, details, ledger, moment);
    const debt = withAutoPay({ ...base, ...terms, ...details, deferredRatePct }, autoPay, moment.today);
    const installments =
      old && sameTerms(old, terms)
        ? ledger.installments
        : ledger.installments
            .filter(({ debtId }) => debtId !== id)
            .concat(
              rebuildSchedule(id, listed ?? buildSchedule(terms), old ? scheduleOf(ledger, id) : [], moment),
            );
    const saved = { ...ledger, debts: upserted(ledger.debts, [debt]), installments };
    return markPastPaid ? markPastPaymentsPaid(id)(saved, moment) : saved;
  };

export const setAutoPay =
  (id: string, autoPay: boolean): Change =>
  (ledger, { today }) => ({
    ...ledger,
    debts: revisedById(ledger.debts, id, (debt) => withAutoPay(debt, autoPay, today)),
  });

export const setArchived =
  (id: string, isArchived: boolean): Change =>
  (ledger) => ({
    ...ledger,
    debts: revisedById(ledger.debts, id, (debt): Debt => ({
      ...debt,
      status: isArchived ? 'archived' : 'active',
    })),
  });

export const deleteDebt =
  (id: string): Change =>
  (ledger) => ({
    ...ledger,
    debts: ledger.debts.filter((debt) => debt.id !== id),
    installments: ledger.installments.filter(({ debtId }) => debtId !== id),
    cardStatements: ledger.cardStatements.filter(({ debtId }) => debtId !== id),
  });
