import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AnswerCard } from '../../../components/Card';
import { BottomSheet } from '../../../components/messages/BottomSheet';
import { DueRow } from '../../../components/rows/DueRow';
import { FirstFew } from '../../../components/rows/FirstFew';
import { ListRow } from '../../../components/rows/ListRow';
import { KIND_ICONS } from '../../../components/rows/looks';
import { Words } from '../../../components/Words';
import type { Day } from '../../../domain/dates/day';
import { itemsBetween, type MonthBook } from '../../../domain/months/monthBook';
import { paydayDates } from '../../../domain/months/paydays';
import { standingThrough } from '../../../domain/months/standing';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { StandingFacts } from './StandingFacts';

interface Props {
  book: MonthBook;
  day: Day;
  onClose(): void;
}

export function DaySheet({ book, day, onClose }: Props): ReactElement | null {
  const formats = useFormats();
  // It steps aside for a debt opened from it, and is there again on the way back.
  if (!useIsFocused()) return null;
  const items = itemsBetween(book, day, day);
  const paydays = book.ledger.paydays.filter((payday) => paydayDates(payday, day, day).length > 0);
  return (
    <BottomSheet title={formats.weekday(day)} onClose={onClose}>
      {paydays.map(({ id, amountCents }) => (
        <ListRow
          key={id}
          icon={KIND_ICONS.payday}
          title={t('daily.markers.payday')}
          amount={amountCents ? formats.money(amountCents) : undefined}
        />
      ))}
      {items.length === 0 && <Words tone="muted">{t('daily.nothingDue')}</Words>}
      <FirstFew items={items} atFirst={8}>
        {(item) => <DueRow key={item.key} item={item} isMarkable />}
      </FirstFew>
      <AnswerCard>
        <Words variant="label" tone="muted">
          {t('daily.monthToDate', { date: formats.day(day) })}
        </Words>
        <StandingFacts isToDate {...standingThrough(book, day)} />
      </AnswerCard>
    </BottomSheet>
  );
}
