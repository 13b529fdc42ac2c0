import type { ReactElement } from 'react';
import { type Day, isDay } from '../../domain/dates/day';
import { useFormats } from '../../hooks/useFormats';
import type { FieldProps } from '../../hooks/useForm';
import { t } from '../../locales';
import { DayInput } from './DayInput';
import { FieldBox, type FieldBoxProps } from './FieldBox';

interface Props extends FieldBoxProps, FieldProps<Day> {
  earliest?: Day;
}

export function DateField({ value, onChange, earliest, ...box }: Props): ReactElement {
  const { today, shortDay } = useFormats();
  const text = value === today ? t('common.today') : isDay(value) ? shortDay(value) : t('common.chooseDate');
  return (
    <FieldBox {...box}>
      <DayInput {...{ value, onChange, earliest, text, today }} label={box.label} />
    </FieldBox>
  );
}
