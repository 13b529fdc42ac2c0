import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { type Day, lastDayOf, monthNumber } from '../../domain/dates/day';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import { formatDay } from '../../locales/formats';
import { DaySheet } from './components/DaySheet';
import { MonthView } from './components/MonthView';

export function CalendarScreen(): ReactElement {
  const { today } = useFormats();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const [openDay, setOpenDay] = useState<Day>();
  const month = monthNumber(today) + monthsAhead;

  const arrows = (
    <>
      {monthsAhead !== 0 && (
        <IconButton icon="calendar-today" label={t('daily.thisMonth')} onPress={() => setMonthsAhead(0)} />
      )}
      <IconButton
        icon="chevron-left"
        label={t('daily.previousMonth')}
        onPress={() => setMonthsAhead((ahead) => ahead - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('daily.nextMonth')}
        onPress={() => setMonthsAhead((ahead) => ahead + 1)}
      />
    </>
  );

  return (
    <>
      <ScreenFrame title={formatDay(lastDayOf(month), 'MMMM yyyy')} action={arrows}>
        <MonthView month={month} onOpen={setOpenDay} />
      </ScreenFrame>
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDay(undefined)} />}
    </>
  );
}
