import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { DueRow } from '../../../components/rows/DueRow';
import { FirstFew } from '../../../components/rows/FirstFew';
import { ListRow } from '../../../components/rows/ListRow';
import { KIND_ICONS } from '../../../components/rows/looks';
import { Words } from '../../../components/Words';
import { plusDays } from '../../../domain/dates/day';
import { itemsBetween, type MonthBook } from '../../../domain/months/monthBook';
import { nextPayday } from '../../../domain/months/paydays';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { AttentionCards } from './AttentionCards';

export function ComingUp({ book }: { book: MonthBook }): ReactElement {
  const navigation = useNavigation();
  const { money, weekday } = useFormats();
  const upcoming = itemsBetween(book, book.today, plusDays(book.today, 6));
  const payday = nextPayday(book);
  const hasDebts = book.ledger.debts.length > 0;
  return (
    <>
      <AttentionCards book={book} />
      {(hasDebts || upcoming.length > 0) && (
        <Card title={t('daily.nextSevenDays')}>
          {upcoming.length === 0 && <Words tone="muted">{t('daily.nothingDue')}</Words>}
          <FirstFew items={upcoming}>{(item) => <DueRow key={item.key} item={item} />}</FirstFew>
        </Card>
      )}
      {payday && (
        <Card>
          <ListRow
            icon={KIND_ICONS.payday}
            title={t('daily.nextPayday')}
            detail={t('daily.dueBeforePayday', {
              date: weekday(payday.date),
              amount: money(payday.dueBeforeCents),
            })}
            onPress={() => navigation.navigate('Paydays')}
          />
        </Card>
      )}
    </>
  );
}
