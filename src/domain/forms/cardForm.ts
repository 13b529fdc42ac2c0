import type { CardBalance, CardDraft } from '../changes/cards';
import { amountOrZeroRule, dueDayRule } from '../ledger/rules';
import { type DetailFields, readDetails } from './debtForm';
import { FieldReader, type FormContext, type Reading } from './fieldReader';

export interface BalanceFields {
  balance: string;
  /** Blank means the full balance. */
  planned: string;
  alreadyPaid: boolean;
}

export interface CardFields extends DetailFields, BalanceFields {
  dueDay: string;
  isNew: boolean;
}

function readBalance<Fields extends BalanceFields>(
  read: FieldReader<Fields>,
  { alreadyPaid }: Fields,
): CardBalance {
  const balanceCents = read.amount('balance', amountOrZeroRule);
  const plannedCents =
    read.optional('planned', () => read.amount('planned', amountOrZeroRule)) ?? balanceCents;
  return { balanceCents, plannedCents, alreadyPaid };
}

export function readBalanceForm(
  fields: BalanceFields,
  context: FormContext,
): Reading<BalanceFields, CardBalance> {
  const read = new FieldReader(fields, context);
  return read.finish(readBalance(read, fields));
}

export function readCardForm(fields: CardFields, context: FormContext): Reading<CardFields, CardDraft> {
  const read = new FieldReader(fields, context);
  return read.finish({
    ...readDetails(read),
    dueDay: read.count('dueDay', dueDayRule),
    balance: fields.isNew ? readBalance(read, fields) : null,
  });
}
