import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PillButton } from '../../components/buttons/PillButton';
import { Prompt } from '../../components/messages/Prompt';
import { ScreenFrame } from '../../components/ScreenFrame';
import { lastDayOf, monthNumber, monthOf } from '../../domain/dates/day';
import { standingThrough } from '../../domain/months/standing';
import { useBook } from '../../hooks/useBook';
import { useFormats } from '../../hooks/useFormats';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../locales';
import { BackupNotice } from './components/BackupNotice';
import { ComingUp } from './components/ComingUp';
import { MonthCard } from './components/MonthCard';
import { OverdueBanner } from './components/OverdueBanner';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const book = useBook();
  const { month } = useFormats();
  const { today, ledger } = book;
  const overdue = book.overdue();
  // The month and what is overdue come first; the cards below them fade in a moment later.
  const isPastFirstPaint = useSettled(true, false);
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
      {isPastFirstPaint && <ComingUp book={book} />}
    </ScreenFrame>
  );
}
