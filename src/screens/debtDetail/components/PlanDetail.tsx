import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PillButton } from '../../../components/buttons/PillButton';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Box } from '../../../components/primitives/Box';
import { FirstFew } from '../../../components/rows/FirstFew';
import { Words } from '../../../components/Words';
import { recordPayment } from '../../../domain/changes/corrections';
import { setAutoPay } from '../../../domain/changes/debts';
import { markPastPaymentsPaid } from '../../../domain/changes/marks';
import type { DebtStanding } from '../../../domain/debts/standing';
import { installmentItem } from '../../../domain/months/installmentSource';
import type { MonthBook } from '../../../domain/months/monthBook';
import { isOpen, scheduleOf } from '../../../domain/schedules/installments';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { applyChange, applyUndoably } from '../../../stores/ledgerStore';
import { confirm } from '../../../stores/questionStore';
import { layout } from '../../../theme/metrics';
import { ScheduleRow } from './ScheduleRow';

const ROWS_PAST_THE_NEXT = 12;

/** A plan's schedule, and the ways to keep it true. */
export function PlanDetail({ book, standing }: { book: MonthBook; standing: DebtStanding }): ReactElement {
  const navigation = useNavigation();
  const { money } = useFormats();
  const { debt, balanceCents, isOverdue } = standing;
  const schedule = scheduleOf(book.ledger, debt.id);
  const isActive = debt.status === 'active';

  async function payOff(): Promise<void> {
    if (await confirm(t('debts.payOff.question', { amount: money(balanceCents), returnObjects: true }))) {
      await applyUndoably(recordPayment(debt.id, balanceCents), t('debts.payOff.done'));
    }
  }

  return (
    <>
      {isActive && (
        <Card>
          <Box style={layout.wrap}>
            {(['payment', 'refund'] as const).map((what) => (
              <PillButton
                key={what}
                label={t(`debts.record.${what}.title`)}
                look="plain"
                isCompact
                grows
                onPress={() => navigation.navigate('RecordAmount', { debtId: debt.id, what })}
              />
            ))}
            <PillButton
              label={t('debts.payOff.label')}
              look="plain"
              isCompact
              grows
              onPress={() => void payOff()}
            />
          </Box>
          <SwitchRow
            label={t('debts.autoPay')}
            hint={t('debts.autoPayHint')}
            value={debt.autoPay}
            onChange={(isOn) => void applyChange(setAutoPay(debt.id, isOn))}
          />
        </Card>
      )}
      <Card title={t('debts.schedule')}>
        {isActive && (
          <Words variant="small" tone="muted">
            {t('debts.change.tapHint')}
          </Words>
        )}
        {isOverdue && (
          <PillButton
            label={t('debts.markPast')}
            isCompact
            onPress={() => void applyUndoably(markPastPaymentsPaid(debt.id), t('debts.markedPast'))}
          />
        )}
        <FirstFew items={schedule} atFirst={Math.max(0, schedule.findIndex(isOpen)) + ROWS_PAST_THE_NEXT}>
          {(installment) => (
            <ScheduleRow key={installment.id} item={installmentItem(book.ledger, installment, book.today)} />
          )}
        </FirstFew>
      </Card>
    </>
  );
}
