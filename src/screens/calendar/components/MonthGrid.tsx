import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Touchable } from '../../../components/buttons/Touchable';
import { Words } from '../../../components/Words';
import { type Day, dayOfMonth } from '../../../domain/dates/day';
import type { CalendarDay } from '../../../domain/months/calendar';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { formatDay } from '../../../locales/formats';
import { BORDER, layout } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/usePalette';
import { MarkerShapes } from './MarkerShapes';

const useStyles = paletteStyles(({ field, border }) => ({
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    paddingTop: 4,
    borderRadius: 12,
    borderWidth: BORDER,
    borderColor: 'transparent',
  },
  today: { backgroundColor: field, borderColor: border },
}));

const MARKER_NAMES = t('daily.markers', { returnObjects: true });

interface CellProps extends CalendarDay {
  dayName: string;
  isToday: boolean;
  onOpen(day: Day): void;
}

function isSameCell({ markers: before, ...restBefore }: CellProps, { markers, ...rest }: CellProps): boolean {
  return shallow(before, markers) && shallow(restBefore, rest);
}

const DayCell = memo(function DayCell({ day, markers, dayName, isToday, onOpen }: CellProps): ReactElement {
  const styles = useStyles();
  const label = [
    dayName,
    ...(isToday ? [t('common.today')] : []),
    ...markers.map((marker) => MARKER_NAMES[marker]),
  ];
  return (
    <Touchable
      aria-label={label.join(', ')}
      onPress={() => onOpen(day)}
      style={[styles.cell, isToday && styles.today]}
    >
      <Words
        variant={isToday ? 'strong' : 'body'}
        tone={markers.includes('overdue') ? 'over' : 'text'}
        maxFontSizeMultiplier={1.6}
      >
        {dayOfMonth(day)}
      </Words>
      <MarkerShapes markers={markers} />
    </Touchable>
  );
}, isSameCell);

interface Props {
  weeks: (CalendarDay | null)[][];
  onOpen(day: Day): void;
}

export function MonthGrid({ weeks, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  // A month's second week is always whole.
  const weekdays = weeks[1]!.map((cell) => formatDay(cell!.day, 'EEE'));
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weekdays.map((name) => (
          <Words
            key={name}
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            style={[layout.fill, layout.centred]}
          >
            {name}
          </Words>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((cell, column) =>
            cell ? (
              <DayCell
                key={column}
                {...cell}
                dayName={formats.day(cell.day)}
                isToday={cell.day === formats.today}
                onOpen={onOpen}
              />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
