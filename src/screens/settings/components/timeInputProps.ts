import type { FieldProps } from '../../../hooks/useForm';

/** The value is `HH:mm`. */
export interface TimeInputProps extends FieldProps<string> {
  label: string;
}
