import { useMemo } from 'react';
import { type AffordAnswer, answerAfford } from '../../../domain/afford/checkAfford';
import type { Proposal } from '../../../domain/afford/proposal';
import { readProposal } from '../../../domain/forms/affordForm';
import type { DebtFields } from '../../../domain/forms/debtForm';
import type { MonthBook } from '../../../domain/months/monthBook';
import { useBook } from '../../../hooks/useBook';
import { fieldSet, type FieldSet } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { purchaseOn, revisePurchase, useAffordStore } from '../../../stores/affordStore';
import { useRehearsal } from './useRehearsal';

export interface Checked {
  book: MonthBook;
  /** Null until the fields give a plan; the answer then holds only what is already due. */
  proposal: Proposal | null;
  answer: AffordAnswer;
}

const NO_PURCHASE: Proposal = { payments: [] };

export function usePurchase(): { form: FieldSet<DebtFields>; checked: Checked } {
  const book = useBook();
  const formats = useFormats();
  useRehearsal(book, formats);
  const { today } = book;
  const purchase = useAffordStore();
  const fields = useMemo(() => purchaseOn(purchase, today), [purchase, today]);
  const { value: proposal, errors } = useMemo(() => readProposal(fields, formats), [fields, formats]);
  const checked = useMemo(
    () => ({ book, proposal, answer: answerAfford(book, proposal ?? NO_PURCHASE) }),
    [book, proposal],
  );
  return {
    form: fieldSet(
      fields,
      (values) => revisePurchase((current) => ({ ...current, ...values }), today),
      errors,
      formats,
    ),
    checked,
  };
}
