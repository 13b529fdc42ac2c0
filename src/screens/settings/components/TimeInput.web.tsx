import { type CSSProperties, type ReactElement, useState } from 'react';
import { FONTS, TOUCH_TARGET } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';
import type { TimeInputProps } from './timeInputProps';

const BARE: CSSProperties = {
  minHeight: TOUCH_TARGET,
  margin: '-10px 8px 0 0',
  padding: '6px 0 0',
  boxSizing: 'border-box',
  border: 0,
  outline: 0,
  background: 'none',
  colorScheme: 'light dark',
  font: `18px ${FONTS.bold}`,
};

/** The browser's own time input. */
export function TimeInput({ label, value, onChange }: TimeInputProps): ReactElement {
  // Blank while a time is half typed.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="time"
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={{ ...BARE, color: usePalette().text }}
    />
  );
}
