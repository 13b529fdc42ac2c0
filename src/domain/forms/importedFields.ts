import { daysBetween } from '../dates/day';
import type { Confirmation } from '../import/confirmation';
import type { Debt, Ledger } from '../ledger/records';
import { MAX_NAME_LENGTH } from '../limits';
import { moneyAsTyped } from '../money/formatMoney';
import { DEFAULT_COUNT, followsTerms } from '../schedules/buildSchedule';
import { blankDebtFields, type DebtFields, withListed } from './debtForm';
import type { FormContext } from './fieldReader';
import { shapeFields } from './planForm';

export const isForeign = ({ currency }: Confirmation, ledgerCurrency: string): boolean =>
  currency !== undefined && currency !== ledgerCurrency;

/** The Debt form for a confirmation, with the form's defaults wherever the text was silent. */
export function importedFields(read: Confirmation, context: FormContext): DebtFields {
  const { currency, locale, today } = context;
  const blank = blankDebtFields(read.kind ?? 'bnpl', today);
  const amountCents = isForeign(read, currency) ? undefined : read.amountCents;
  const fields: DebtFields = {
    ...blank,
    ...(read.interval && shapeFields(DEFAULT_COUNT, read.interval)),
    count: String(read.count ?? DEFAULT_COUNT),
    name: (read.merchant ?? read.lender ?? '').slice(0, MAX_NAME_LENGTH),
    lender: read.lender ?? '',
    amount: amountCents === undefined ? '' : moneyAsTyped(amountCents, currency, locale),
    firstDate: read.firstDate ?? today,
    promoEndDate: read.promoEndDate ?? '',
    rate: String(read.ratePct ?? ''),
  };
  const payments = read.schedule?.map(({ date, amountCents: cents }) => ({
    dueDate: date,
    amountCents: cents,
  }));
  if (!payments) return fields;
  const listed = withListed(fields, payments, context);
  // A list that is just the even split stays one, so Afford can offer other prices and counts for it.
  return listed.listed && followsTerms(payments, listed.listed.terms) ? fields : listed;
}

const SAME_START_DAYS = 3;
const SAME_NAME_DAYS = 45;

/** A saved debt of the same amount that starts at about the same time. */
export function alreadySaved(ledger: Ledger, read: Confirmation, today: string): Debt | undefined {
  if (isForeign(read, ledger.settings.currency)) return undefined;
  return ledger.debts.find(({ kind, principalCents, startDate, name }) => {
    const isSameName = name.toLowerCase() === read.merchant?.toLowerCase();
    const daysApart = Math.abs(daysBetween(startDate, read.firstDate ?? today));
    return (
      kind !== 'card' &&
      principalCents === read.amountCents &&
      daysApart <= (isSameName ? SAME_NAME_DAYS : SAME_START_DAYS)
    );
  });
}

/** Whether the payments rest on the form's defaults for something that the text did not say. */
export function usesDefaults({ kind, count, interval, firstDate, schedule }: Confirmation): boolean {
  if (schedule) return false;
  return !firstDate || (kind !== 'deferred_interest' && (!count || (count > 1 && !interval)));
}
