import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/Card';
import { Prompt } from '../../components/messages/Prompt';
import { DueRow } from '../../components/rows/DueRow';
import { FirstFew } from '../../components/rows/FirstFew';
import { ListRow } from '../../components/rows/ListRow';
import { KIND_ICONS } from '../../components/rows/looks';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Words } from '../../components/Words';
import { lastDayOf, monthNumber, monthOf, plusDays } from '../../domain/dates/day';
import { itemsBetween } from '../../domain/months/monthBook';
import { nextPayday } from '../../domain/months/paydays';
import { standingThrough } from '../../domain/months/standing';
import { useBook } from '../../hooks/useBook';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import { AttentionCards } from './components/AttentionCards';
import { BackupNotice } from './components/BackupNotice';
import { MonthCard } from './components/MonthCard';
import { OverdueBanner } from './components/OverdueBanner';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const book = useBook();
  const { month, money, weekday } = useFormats();
  const { today, ledger } = book;
  const overdue = book.overdue();
  const upcoming = itemsBetween(book, today, plusDays(today, 6));
  const payday = nextPayday(book);
  const hasDebts = ledger.debts.length > 0;

  return (
    <ScreenFrame title={month(monthOf(today))}>
      <MonthCard {...standingThrough(book, lastDayOf(monthNumber(today)))} />
      {overdue.length > 0 && <OverdueBanner items={overdue} />}
      <BackupNotice />
      {!hasDebts && (
        <Prompt {...t('daily.empty', { returnObjects: true })}>
          <PillButton
            label={t('debts.add.debts')}
            onPress={() => navigation.navigate('KindPicker', { of: 'debts' })}
          />
        </Prompt>
      )}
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
    </ScreenFrame>
  );
}
