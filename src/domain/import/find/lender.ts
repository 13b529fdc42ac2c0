import { fold } from '../text/normalise';
import { matchAfter, pattern } from '../text/phrases';
import { type Span, textBefore } from '../text/spans';
import { anyKeyOf } from '../words/common';
import { LENDERS, type LenderType } from '../words/lenders';
import { GREETING, IN_THE_BACKGROUND } from '../words/names';

export interface LenderMention extends Span {
  name: string;
  type: LenderType;
}

const RANKS: Record<LenderType, number> = { payLater: 0, wallet: 0, bank: 1, shop: 2 };
const BACKGROUND_RANK = 3;

const KNOWN = (Object.keys(LENDERS) as LenderType[]).flatMap((type) =>
  LENDERS[type]
    .trim()
    .split(/, |\s*\n\s*/)
    .map((entry) => {
      const [name = '', words = fold(name).replace(/\./g, '\\.')] = entry.split(' = ');
      return { name, type, words: pattern`^(?:${words})(?![a-z])` };
    }),
);
// Looking a word up is many times quicker than trying every name at every position.
const BY_FIRST_LETTERS = new Map<string, typeof KNOWN>();
for (const lender of [...KNOWN].sort((a, b) => b.name.length - a.name.length)) {
  const key = fold(lender.name).slice(0, 3);
  BY_FIRST_LETTERS.set(key, [...(BY_FIRST_LETTERS.get(key) ?? []), lender]);
}
const NAME_START = pattern`\b${anyKeyOf(BY_FIRST_LETTERS)}`;

/** The known lender that the text is from: not a person, the card that pays, or the bank behind the brand. */
export function findLender(text: string): LenderMention | undefined {
  let best: { mention: LenderMention; rank: number } | undefined;
  for (let word = NAME_START.exec(text); word; word = matchAfter(NAME_START, word)) {
    const start = word.index;
    for (const { name, type, words } of BY_FIRST_LETTERS.get(text.slice(start, start + 3)) ?? []) {
      const match = words.exec(text.slice(start, start + 40));
      const before = textBefore(text, start, 30);
      if (!match || GREETING.test(before)) continue;
      const end = start + match[0].length;
      const isBackground =
        IN_THE_BACKGROUND.before.test(before) ||
        (type === 'bank' && IN_THE_BACKGROUND.after.test(text.slice(end, end + 20)));
      const rank = isBackground ? BACKGROUND_RANK : RANKS[type];
      if (!best || rank < best.rank) best = { mention: { name, type, start, end }, rank };
      break;
    }
    if (best?.rank === RANKS.payLater) break;
  }
  return best?.mention;
}
