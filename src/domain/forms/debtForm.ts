import { type DebtDetails, type DebtDraft, type PlanDraft, sameTerms } from '../changes/debts';
import type { Day } from '../dates/day';
import type { Debt, DebtKind } from '../ledger/records';
import { notesRule, rateRule } from '../ledger/rules';
import { moneyAsTyped } from '../money/formatMoney';
import {
  DEFAULT_COUNT,
  DEFAULT_INTERVAL,
  intervalOf,
  type Payment,
  type Terms,
  termsOfPlan,
  termsProblem,
  termsWithoutRepeat,
} from '../schedules/buildSchedule';
import { FieldReader, type FormContext, type Reading } from './fieldReader';
import { blankPlanFields, type PlanFields, readEvenPlan, shapeFields } from './planForm';

export type PlanKind = Exclude<DebtKind, 'card'>;

export interface DetailFields {
  name: string;
  lender: string;
  notes: string;
}

export interface DebtFields extends PlanFields, DetailFields {
  kind: PlanKind;
  promoEndDate: Day;
  rate: string;
  autoPay: boolean;
  markPastPaid: boolean;
  /** Payments as a confirmation listed them, with the terms they belong to. Other terms set them aside. */
  listed: { terms: Terms; payments: Payment[] } | null;
}

/** These two differ only in where the Ledger lists them. */
export const EVEN_KINDS: readonly PlanKind[] = ['bnpl', 'payment_plan'];

export const isEvenKind = (kind: PlanKind): boolean => EVEN_KINDS.includes(kind);

export const detailFields = (debt?: Debt): DetailFields => ({
  name: debt?.name ?? '',
  lender: debt?.lender ?? '',
  notes: debt?.notes ?? '',
});

export const blankDebtFields = (kind: PlanKind, today: Day): DebtFields => ({
  ...blankPlanFields(today),
  ...shapeFields(DEFAULT_COUNT, kind === 'payment_plan' ? { months: 1 } : DEFAULT_INTERVAL),
  ...detailFields(),
  kind,
  promoEndDate: '',
  rate: '',
  autoPay: false,
  markPastPaid: false,
  listed: null,
});

export const debtFieldsOf = (
  debt: Debt,
  kind: PlanKind,
  { currency, locale, today }: FormContext,
): DebtFields => ({
  ...blankDebtFields(kind, today),
  ...shapeFields(debt.paymentCount ?? DEFAULT_COUNT, intervalOf(debt)),
  ...detailFields(debt),
  amount: moneyAsTyped(debt.principalCents, currency, locale),
  firstDate: debt.startDate,
  promoEndDate: debt.promoEndDate ?? '',
  rate: String(debt.deferredRatePct ?? ''),
  autoPay: debt.autoPay,
});

function readTerms(fields: DebtFields, context: FormContext): Reading<DebtFields, Terms> {
  if (isEvenKind(fields.kind)) {
    const { value, errors } = readEvenPlan(fields, context);
    return { value: value && termsOfPlan(fields.kind, value), errors };
  }
  const read = new FieldReader(fields, context);
  const terms = {
    ...termsWithoutRepeat(fields.kind, read.amount('amount'), read.day('firstDate')),
    promoEndDate: fields.kind === 'deferred_interest' ? read.day('promoEndDate') : null,
  };
  const problem = read.errors.firstDate || read.errors.promoEndDate ? null : termsProblem(terms);
  if (problem) read.refuse(problem === 'tooSmallToSplit' ? 'amount' : 'promoEndDate', problem);
  return read.finish(terms);
}

/** The part of the form that decides the payments. It can be previewed before the debt has a name. */
export function readPlanDraft(fields: DebtFields, context: FormContext): Reading<DebtFields, PlanDraft> {
  const { value: terms, errors } = readTerms(fields, context);
  if (!terms) return { value: null, errors };
  const { autoPay, markPastPaid } = fields;
  const listed = fields.listed && sameTerms(fields.listed.terms, terms) ? fields.listed.payments : null;
  return { value: { terms, listed, autoPay, markPastPaid }, errors };
}

/** The fields, holding these payments for as long as their terms stay as they are. */
export function withListed(fields: DebtFields, payments: Payment[], context: FormContext): DebtFields {
  const terms = readTerms(fields, context).value;
  return { ...fields, listed: terms && { terms, payments } };
}

export const readDetails = <Fields extends DetailFields>(read: FieldReader<Fields>): DebtDetails => ({
  name: read.text('name'),
  lender: read.optional('lender', () => read.text('lender')),
  notes: read.optional('notes', () => read.text('notes', notesRule)),
});

export function readDebtForm(fields: DebtFields, context: FormContext): Reading<DebtFields, DebtDraft> {
  const plan = readPlanDraft(fields, context);
  const read = new FieldReader(fields, context);
  const { value: rest, errors } = read.finish({
    ...readDetails(read),
    deferredRatePct:
      fields.kind === 'deferred_interest'
        ? read.optional('rate', () => read.percent('rate', rateRule))
        : null,
  });
  return { value: plan.value && rest && { ...plan.value, ...rest }, errors: { ...plan.errors, ...errors } };
}
