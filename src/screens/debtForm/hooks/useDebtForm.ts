import { useMemo } from 'react';
import { bookWithout, type PlanPreview, previewPlan } from '../../../domain/afford/previewPlan';
import { type DebtDraft, saveDebt } from '../../../domain/changes/debts';
import type { RebuildLosses } from '../../../domain/changes/rebuildSchedule';
import { debtById } from '../../../domain/debts/debtById';
import {
  blankDebtFields,
  type DebtFields,
  debtFieldsOf,
  readDebtForm,
  readPlanDraft,
} from '../../../domain/forms/debtForm';
import type { Debt } from '../../../domain/ledger/records';
import type { MonthBook } from '../../../domain/months/monthBook';
import { useBook } from '../../../hooks/useBook';
import { type Form, useForm } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { useRecordId } from '../../../hooks/useRecordId';
import { t } from '../../../locales';
import type { StackRoutes } from '../../../navigation/routes';
import { applyChange } from '../../../stores/ledgerStore';
import { confirm } from '../../../stores/questionStore';

interface DebtForm {
  id: string;
  /** The debt being edited. */
  debt: Debt | undefined;
  form: Form<DebtFields, DebtDraft>;
  preview: PlanPreview | null;
  isListed: boolean;
  /** Everything else that is owed. */
  otherDebts: MonthBook;
  save(draft: DebtDraft): Promise<boolean>;
}

async function acceptsLosses(losses: RebuildLosses | null | undefined): Promise<boolean> {
  const message = [
    losses?.paidPayments && t('debts.rebuild.paid', { count: losses.paidPayments }),
    losses?.corrections && t('debts.rebuild.corrections'),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    !message ||
    confirm({
      title: t('debts.rebuild.title'),
      message,
      label: t('debts.rebuild.label'),
      isDestructive: true,
    })
  );
}

export function useDebtForm({ kind, debtId, fields }: StackRoutes['DebtForm']): DebtForm {
  const book = useBook();
  const formats = useFormats();
  const id = useRecordId(debtId);
  const debt = debtById(book.ledger, debtId);
  const form = useForm(
    () => fields ?? (debt ? debtFieldsOf(debt, kind, formats) : blankDebtFields(kind, book.today)),
    readDebtForm,
  );
  const plan = useMemo(() => readPlanDraft(form.fields, formats).value, [form.fields, formats]);
  const preview = useMemo(() => plan && previewPlan(book, id, plan), [book, id, plan]);
  const otherDebts = useMemo(() => bookWithout(book, id), [book, id]);
  const save = async (draft: DebtDraft): Promise<boolean> =>
    (await acceptsLosses(preview?.losses)) && applyChange(saveDebt(id, draft));
  return { id, debt, form, preview, isListed: !!plan?.listed, otherDebts, save };
}
