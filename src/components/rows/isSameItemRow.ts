import { shallow } from 'zustand/shallow';
import type { DueItem } from '../../domain/months/dueItem';

/** For `memo`: every change makes new items, but leaves the records behind most of them as they were. */
export function isSameItemRow<Props extends { item: DueItem }>(
  { item: before, ...restBefore }: Props,
  { item, ...rest }: Props,
): boolean {
  return shallow(before, item) && shallow(restBefore, rest);
}
