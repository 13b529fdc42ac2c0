import type { ReactElement } from 'react';
import { PlanVerdict } from '../../components/afford/PlanVerdict';
import { Card } from '../../components/Card';
import { Choices } from '../../components/forms/Choices';
import { DetailInputs } from '../../components/forms/DetailInputs';
import { FormFrame } from '../../components/forms/FormFrame';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { TextField } from '../../components/forms/TextField';
import { NoteLine } from '../../components/messages/NoteLine';
import { SharedText } from '../../components/SharedText';
import { deleteDebt } from '../../domain/changes/debts';
import { EVEN_KINDS, isEvenKind } from '../../domain/forms/debtForm';
import { t } from '../../locales';
import { landOnDebt } from '../../navigation/landOnDebt';
import type { ScreenProps } from '../../navigation/routes';
import { clearPurchase } from '../../stores/affordStore';
import { applyChange } from '../../stores/ledgerStore';
import { SchedulePreview } from './components/SchedulePreview';
import { TermInputs } from './components/TermInputs';
import { useDebtForm } from './hooks/useDebtForm';

export function DebtFormScreen({ navigation, route: { params } }: ScreenProps<'DebtForm'>): ReactElement {
  const { id, debt, form, preview, isListed, otherDebts, save } = useDebtForm(params);
  const { kind, firstDate, listed, markPastPaid } = form.fields;
  const hasPastPayments = markPastPaid || preview?.schedule.some(({ status }) => status === 'overdue');
  const scheduleNote = preview?.losses
    ? t('debts.form.rebuilt')
    : listed
      ? t(isListed ? 'debts.form.listed' : 'debts.form.listSetAside')
      : undefined;

  function showNewDebt(): void {
    // Now that it is in the ledger, Afford would count it twice.
    if (params.isFromAfford) clearPurchase();
    navigation.dispatch(landOnDebt(id));
  }

  return (
    <FormFrame
      title={t(`debts.kinds.${kind}.name`)}
      form={form}
      onSave={save}
      afterSave={params.debtId ? undefined : showNewDebt}
      deletion={
        debt && { name: debt.name, run: () => applyChange(deleteDebt(id)), after: navigation.popToTop }
      }
    >
      <Card>
        {params.sharedText !== undefined && <NoteLine icon="text-search" text={t('reading.unrecognised')} />}
        <TextField
          label={t('common.name')}
          placeholder={t('debts.form.nameExample')}
          {...form.field('name')}
        />
        <TermInputs form={form} />
        {hasPastPayments && (
          <SwitchRow
            label={t('debts.markPast')}
            hint={t('debts.form.markPastHint')}
            {...form.field('markPastPaid')}
          />
        )}
        <SwitchRow label={t('debts.autoPay')} hint={t('debts.autoPayHint')} {...form.field('autoPay')} />
      </Card>
      {params.sharedText !== undefined && <SharedText text={params.sharedText} />}
      {preview?.proposal && debt?.status !== 'archived' && (
        <PlanVerdict
          book={otherDebts}
          proposal={preview.proposal}
          hasStarted={firstDate < otherDebts.today}
        />
      )}
      {preview && <SchedulePreview schedule={preview.schedule} note={scheduleNote} />}
      <DetailInputs form={form}>
        {isEvenKind(kind) && (
          <Choices
            label={t('debts.form.kind')}
            options={EVEN_KINDS}
            labelOf={(name) => t(`debts.kinds.${name}.name`)}
            {...form.field('kind')}
          />
        )}
      </DetailInputs>
    </FormFrame>
  );
}
