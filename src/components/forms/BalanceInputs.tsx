import type { ReactElement } from 'react';
import type { BalanceFields } from '../../domain/forms/cardForm';
import type { FieldSet } from '../../hooks/useForm';
import { t } from '../../locales';
import { layout } from '../../theme/metrics';
import { Box } from '../primitives/Box';
import { Words } from '../Words';
import { SwitchRow } from './SwitchRow';
import { AmountField } from './TextField';

/** A card's balance and planned payment, when it is added and each time it is confirmed. */
export function BalanceInputs({ form }: { form: Omit<FieldSet<BalanceFields>, 'set'> }): ReactElement {
  return (
    <>
      <Box style={layout.fields}>
        <AmountField label={t('debts.card.balance')} basis={140} {...form.field('balance')} />
        <AmountField
          label={t('debts.card.planned')}
          basis={140}
          placeholder={form.fields.balance}
          {...form.field('planned')}
        />
      </Box>
      <Words variant="small" tone="muted">
        {t('debts.card.plannedHint')}
      </Words>
      <SwitchRow label={t('debts.card.alreadyPaid')} {...form.field('alreadyPaid')} />
    </>
  );
}
