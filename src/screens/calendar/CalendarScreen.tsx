import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { AnswerCard, Card } from '../../components/Card';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Words } from '../../components/Words';

import { type Day, lastDayOf, monthNumber } from '../../domain/dates/day';
import { calendarDays } from '../../domain/months/calendar';
import { standingThrough } from '../../domain/months/standing';
import { useBook } from '../../hooks/useBook';
import { t } from '../../locales';
import { formatDay } from '../../locales/formats';
import { GUTTER, TOUCH_TARGET } from '../../theme/metrics';
import { DaySheet } from './components/DaySheet';
import { MarkerKey } from './components/MarkerShapes';
import { MonthGrid } from './components/MonthGrid';
import { StandingFacts } from './components/StandingFacts';

const ROOMY_WIDTH = 7 * TOUCH_TARGET + 2 * GUTTER + 12;

export function CalendarScreen(): ReactElement {
  const book = useBook();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const [openDay, setOpenDay] = useState<Day>();
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const month = monthNumber(book.today) + monthsAhead;

  const arrows = (
    <>
      {monthsAhead !== 0 && (
        <IconButton icon="calendar-today" label={t('daily.thisMonth')} onPress={() => setMonthsAhead(0)} />
      )}
      <IconButton
        icon="chevron-left"
        label={t('daily.previousMonth')}
        onPress={() => setMonthsAhead(monthsAhead - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('daily.nextMonth')}
        onPress={() => setMonthsAhead(monthsAhead + 1)}
      />
    </>
  );

  return (
    <ScreenFrame title={formatDay(lastDayOf(month), 'MMMM yyyy')} action={arrows}>
      <Card style={[styles.grid, isNarrow && styles.edgeToEdge]}>
        <MonthGrid days={calendarDays(book, month)} onOpen={setOpenDay} />
        <MarkerKey />
      </Card>
      <AnswerCard>
        <Words variant="label" tone="muted">
          {t('daily.wholeMonth')}
        </Words>
        <StandingFacts {...standingThrough(book, lastDayOf(month))} />
      </AnswerCard>
      {openDay && <DaySheet book={book} day={openDay} onClose={() => setOpenDay(undefined)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 4 },
  // Seven days of 44 points each need nearly all of a 320-point screen.
  edgeToEdge: { marginHorizontal: -8, paddingHorizontal: 1 },
});
