import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { BalanceInputs } from '../../components/forms/BalanceInputs';
import { FormFrame } from '../../components/forms/FormFrame';
import { Words } from '../../components/Words';
import { confirmBalance } from '../../domain/changes/cards';
import { monthOf } from '../../domain/dates/day';
import { statementsOf } from '../../domain/debts/cards';
import { debtById } from '../../domain/debts/debtById';
import { type BalanceFields, readBalanceForm } from '../../domain/forms/cardForm';
import { useBook } from '../../hooks/useBook';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { applyChange } from '../../stores/ledgerStore';

export function ConfirmBalanceScreen({ route: { params } }: ScreenProps<'ConfirmBalance'>): ReactElement {
  const { ledger, today } = useBook();
  const { money, month, typedMoney } = useFormats();
  const [latest] = statementsOf(ledger, params.debtId);
  const form = useForm((): BalanceFields => {
    const current = latest?.month === monthOf(today) ? latest : null;
    // Once this month's payment is made, a lower balance must not shrink it.
    return {
      balance: '',
      planned: current?.paidAt ? typedMoney(current.plannedPaymentCents) : '',
      alreadyPaid: !!current?.paidAt,
    };
  }, readBalanceForm);
  return (
    <FormFrame
      title={t('debts.card.confirmBalance')}
      form={form}
      onSave={(balance) => applyChange(confirmBalance(params.debtId, balance))}
    >
      <Card title={debtById(ledger, params.debtId)?.name}>
        {latest && (
          <Words variant="small" tone="muted">
            {t('debts.card.lastTime', {
              month: month(latest.month),
              balance: money(latest.confirmedBalanceCents),
              planned: money(latest.plannedPaymentCents),
            })}
          </Words>
        )}
        <BalanceInputs form={form} />
      </Card>
    </FormFrame>
  );
}
