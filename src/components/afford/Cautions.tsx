import type { ReactElement } from 'react';
import type { AffordAnswer } from '../../domain/afford/checkAfford';
import { cautionsFor } from '../../domain/afford/explain';
import type { MonthBook } from '../../domain/months/monthBook';
import { useFormats } from '../../hooks/useFormats';
import { NoteLine } from '../messages/NoteLine';
import { cautionLines } from './cautionText';

/** What a verdict should not hide. */
export function Cautions({ book, answer }: { book: MonthBook; answer: AffordAnswer }): ReactElement[] {
  const formats = useFormats();
  return cautionLines(cautionsFor(book, answer), formats).map((line) => (
    <NoteLine key={line.icon} {...line} />
  ));
}
