import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../../components/forms/TextField';

/** Takes the text exactly as typed: no capital letter and no correction. */
export const PassphraseField = (props: ComponentProps<typeof TextField>): ReactElement => (
  <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} spellCheck={false} {...props} />
);
