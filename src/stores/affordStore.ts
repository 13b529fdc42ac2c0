import { create } from 'zustand';
import type { Day } from '../domain/dates/day';
import { blankDebtFields, type DebtFields } from '../domain/forms/debtForm';

interface AffordState {
  fields: DebtFields;
  /** A first payment of "Today" stays today after midnight. */
  startsToday: boolean;
}

const BLANK: AffordState = { fields: blankDebtFields('bnpl', ''), startsToday: true };

/** The purchase being tested. It is never stored. */
export const useAffordStore = create<AffordState>(() => BLANK);

export const setPurchase = (fields: DebtFields, today: Day): void =>
  useAffordStore.setState({ fields, startsToday: fields.firstDate === today });

export const purchaseOn = ({ fields, startsToday }: AffordState, today: Day): DebtFields =>
  startsToday ? { ...fields, firstDate: today } : fields;

export const revisePurchase = (revise: (fields: DebtFields) => DebtFields, today: Day): void =>
  setPurchase(revise(purchaseOn(useAffordStore.getState(), today)), today);

export const clearPurchase = (): void => useAffordStore.setState(BLANK);
