import { allMatches, pattern } from './phrases';
import type { Span } from './spans';
import { joinWrappedLines } from './wrapping';

/** One space between words, one tab between columns, one line break between lines. */
export interface NormalText {
  /** In lower case, without accents, and with wrapped lines joined. */
  folded: string;
  /** The same characters as they were written, for names. */
  cased: string;
  inOriginal(span: Span): Span;
}

// Invisible characters, combining accents, and the * and _ of plain-text emphasis.
const UNSEEN = String.raw`\u00ad\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff*_`;
const SEPARATOR = String.raw`\s|│┃•·›>${UNSEEN}`;
// A lone space needs no tidying.
const GAP = pattern`(?! [^${SEPARATOR}.])(?:[${SEPARATOR}]|\.{3,}|[-=─━]{3,})+`;
const EVERY_UNSEEN = new RegExp(`[${UNSEEN}]`, 'g');
const LOOKALIKES: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '×': 'x',
  º: 'o',
  '°': 'o',
  ª: 'a',
};
const LINK = /\b(?:https?:\/\/|www\.)\S*[^\s.,)]|@[a-z0-9.-]+[a-z]/g;

function tidyGap(gap: string): string {
  if (gap.includes('\n')) return '\n';
  const seen = gap.replace(EVERY_UNSEEN, '');
  if (/[\r\u2028\u2029]/.test(seen)) return '\n';
  if (seen === '') return '';
  return /^[^\S\t]$/.test(seen) ? ' ' : '\t';
}

const foldCharacter = (character: string): string =>
  LOOKALIKES[character] ?? character.normalize('NFD').charAt(0);

export const fold = (text: string): string =>
  text.replace(/[\u00aa-\u024f\u2010-\u2212]/g, foldCharacter).toLowerCase();

export function normalise(original: string): NormalText {
  const shifts: { from: number; by: number }[] = [];
  let cased = '';
  let done = 0;
  for (const gap of allMatches(GAP, original)) {
    const end = gap.index + gap[0].length;
    const isAtEdge = gap.index === 0 || end === original.length;
    cased += original.slice(done, gap.index) + (isAtEdge ? '' : tidyGap(gap[0]));
    done = end;
    shifts.push({ from: cased.length, by: done - cased.length });
  }
  cased += original.slice(done);

  const originOf = (at: number): number => at + (shifts.findLast(({ from }) => from <= at)?.by ?? 0);
  return {
    folded: joinWrappedLines(fold(cased), cased).replace(LINK, (link) => '~'.repeat(link.length)),
    cased,
    inOriginal: ({ start, end }) => ({ start: originOf(start), end: originOf(end - 1) + 1 }),
  };
}
