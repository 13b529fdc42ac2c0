import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { BalanceInputs } from '../../components/forms/BalanceInputs';
import { DetailInputs } from '../../components/forms/DetailInputs';
import { FormFrame } from '../../components/forms/FormFrame';
import { CountField, TextField } from '../../components/forms/TextField';
import { saveCard } from '../../domain/changes/cards';
import { deleteDebt } from '../../domain/changes/debts';
import { debtById } from '../../domain/debts/debtById';
import { type CardFields, readCardForm } from '../../domain/forms/cardForm';
import { detailFields } from '../../domain/forms/debtForm';
import { useBook } from '../../hooks/useBook';
import { useForm } from '../../hooks/useForm';
import { useRecordId } from '../../hooks/useRecordId';
import { t } from '../../locales';
import { landOnDebt } from '../../navigation/landOnDebt';
import type { ScreenProps } from '../../navigation/routes';
import { applyChange } from '../../stores/ledgerStore';

export function CardFormScreen({ navigation, route: { params } }: ScreenProps<'CardForm'>): ReactElement {
  const card = debtById(useBook().ledger, params.debtId);
  const id = useRecordId(params.debtId);
  const form = useForm(
    (): CardFields => ({
      ...detailFields(card),
      dueDay: String(card?.dueDay ?? ''),
      isNew: !card,
      balance: '',
      planned: '',
      alreadyPaid: false,
    }),
    readCardForm,
  );
  const { isNew } = form.fields;
  return (
    <FormFrame
      title={t('debts.kinds.card.name')}
      form={form}
      onSave={(draft) => applyChange(saveCard(id, draft))}
      afterSave={isNew ? () => navigation.dispatch(landOnDebt(id)) : undefined}
      deletion={
        card && { name: card.name, run: () => applyChange(deleteDebt(id)), after: navigation.popToTop }
      }
    >
      <Card>
        <TextField label={t('common.name')} {...form.field('name')} />
        <CountField
          label={t('debts.card.dueDay')}
          hint={t('debts.card.dueDayHint')}
          {...form.field('dueDay')}
        />
        {isNew && <BalanceInputs form={form} />}
      </Card>
      <DetailInputs form={form} />
    </FormFrame>
  );
}
