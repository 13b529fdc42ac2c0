import { type Day, daysBetween, dayOfMonth, monthLength, monthNumber } from '../../dates/day';
import type { Interval } from '../../dates/repeat';

const MEAN_MONTH = 30.4375;

/** Roughly, for comparing days with months. */
export const lengthInDays = (interval: Interval): number =>
  'days' in interval ? interval.days : interval.months * MEAN_MONTH;

function monthlyStep(days: Day[]): Interval | undefined {
  const months = monthNumber(days[1]!) - monthNumber(days[0]!);
  const dueDay = Math.max(...days.map(dayOfMonth));
  const isRegular = days.every(
    (day, index) =>
      monthNumber(day) === monthNumber(days[0]!) + index * months &&
      dayOfMonth(day) === Math.min(dueDay, monthLength(monthNumber(day))),
  );
  return isRegular && months > 0 ? { months } : undefined;
}

function dailyStep(days: Day[]): Interval | undefined {
  const gap = daysBetween(days[0]!, days[1]!);
  return gap > 0 && days.every((day, index) => daysBetween(days[0]!, day) === index * gap)
    ? { days: gap }
    : undefined;
}

/** The step between listed days, if it is regular. Where both readings fit, the text's own wording decides. */
export function intervalOf(days: Day[], stated?: Interval): Interval | undefined {
  if (days.length < 2) return undefined;
  const daily = dailyStep(days);
  return stated && 'days' in stated && daily ? daily : (monthlyStep(days) ?? daily);
}
