import { anyOf, pattern } from './phrases';

const LINE_LENGTHS = { shortest: 30, longest: 85 };
const WIDTHS = { least: 44, most: 62 };
const LONG_WORD = 12;
const NEVER_WRAPS =
  /\t|(?<!\b(?:jan|feb|aug|sept?|oct|nov|dec|rs))[.!?:]$|^(?:from|to|date|sent|subject|de|para|asunto|assunto):/;
const STARTS_AN_ITEM = /^[a-z ]{1,25}:|^total [^.]{1,40}:|^- /;
const ENDS_A_ROW = /\d[.,]\d\d(?: ?€)?(?: [a-z]+)?$(?<! (?:on|in|at|to|for|and|is|each|every|per|due))/;
const ENDS_MID_PHRASE = pattern`(?:,| ${anyOf`
  of, the, a, an, and, on, in, at, to, for, from, with, by, is, are, be, will, your, every, then, into, first
  de, del, el, la, en, y, em, e, do, da, cada
`})$`;

/** Whether a mail program broke this line because the next word would not fit in `width`. */
function isWrapped(line: string, next: string, continuesInLowerCase: boolean, width: number): boolean {
  const isTooLong = Math.max(line.length, next.length) > LINE_LENGTHS.longest;
  if (line.length < LINE_LENGTHS.shortest || isTooLong || next.includes('\t') || NEVER_WRAPS.test(line))
    return false;
  if (continuesInLowerCase) return true;
  if (STARTS_AN_ITEM.test(next) || ENDS_A_ROW.test(line)) return false;
  if (ENDS_MID_PHRASE.test(line.slice(-8))) return true;
  const isFull = line.length + 1 + next.split(' ', 1)[0]!.length > width;
  return isFull && (next.length > width - LONG_WORD || /[a-z\d)%][.!](?: |$)/.test(next));
}

/** Turns the line breaks inside sentences into spaces. `cased` is the same text as it was written. */
export function joinWrappedLines(folded: string, cased: string): string {
  const lines = folded.split('\n');
  const longest = lines.reduce((most, line) => (line.includes('\t') ? most : Math.max(most, line.length)), 0);
  const width = Math.min(WIDTHS.most, Math.max(WIDTHS.least, longest - 4));
  const usesCapitals = /[A-Z]/.test(cased);
  let nextStart = 0;
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      if (next === undefined) return line;
      nextStart += line.length + 1;
      const isLowerCase = usesCapitals && /^[a-z]{2}/.test(cased.slice(nextStart, nextStart + 2));
      return line + (isWrapped(line, next, isLowerCase, width) ? ' ' : '\n');
    })
    .join('');
}
