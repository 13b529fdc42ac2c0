import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Words } from '../../../components/Words';
import { type Day, dayOfMonth } from '../../../domain/dates/day';
import type { CalendarDay, Marker } from '../../../domain/months/calendar';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { formatDay } from '../../../locales/formats';
import { BORDER, layout } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/usePalette';
import { MarkerShape } from './MarkerShape';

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
  markers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: 36 },
}));

interface CellProps {
  day: Day;
  /** Joined, so that a day whose markers are unchanged is not drawn again. */
  markerNames: string;
  onOpen(day: Day): void;
}

const DayCell = memo(function DayCell({ day, markerNames, onOpen }: CellProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const isToday = day === formats.today;
  const markers = markerNames.split(',').filter(Boolean) as Marker[];
  const label = [
    formats.day(day),
    ...(isToday ? [t('common.today')] : []),
    ...markers.map((marker) => t(`daily.markers.${marker}`)),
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
      <View style={styles.markers}>
        {markers.map((marker) => (
          <MarkerShape key={marker} marker={marker} />
        ))}
      </View>
    </Touchable>
  );
});

interface Props {
  weeks: (CalendarDay | null)[][];
  onOpen(day: Day): void;
}

export function MonthGrid({ weeks, onOpen }: Props): ReactElement {
  const styles = useStyles();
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
              <DayCell key={column} day={cell.day} markerNames={cell.markers.join()} onOpen={onOpen} />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
