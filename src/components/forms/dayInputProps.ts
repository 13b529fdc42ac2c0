import type { Day } from '../../domain/dates/day';

export interface DayInputProps {
  label: string;
  value: Day;
  /** The value in words. */
  text: string;
  today: Day;
  earliest?: Day;
  onChange(day: Day): void;
}
