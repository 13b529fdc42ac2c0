import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { NoteLine } from '../../../components/messages/NoteLine';
import { FirstFew } from '../../../components/rows/FirstFew';
import { ListRow } from '../../../components/rows/ListRow';
import { installmentChips } from '../../../components/rows/dueItemText';
import type { Installment } from '../../../domain/ledger/records';
import { lastPosition } from '../../../domain/schedules/installments';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';

interface Props {
  schedule: Installment[];
  note?: string;
}

export function SchedulePreview({ schedule, note }: Props): ReactElement {
  const { money, weekday, today } = useFormats();
  return (
    <Card title={t('debts.schedule')}>
      {note ? <NoteLine icon="format-list-numbered" tone="muted" text={note} /> : null}
      <FirstFew items={schedule}>
        {(row) => (
          <ListRow
            key={row.id}
            title={weekday(row.dueDate)}
            detail={t('common.position', { position: row.position, total: lastPosition(schedule) })}
            chips={installmentChips(row, today)}
            amount={money(row.amountCents)}
          />
        )}
      </FirstFew>
    </Card>
  );
}
