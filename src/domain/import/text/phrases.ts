type Fragments = (string | number)[];

/** A list of regular-expression fragments, separated by ", " or line breaks, as one group. */
export function anyOf(list: TemplateStringsArray, ...fragments: Fragments): string {
  const entries = String.raw(list, ...fragments).split(/, |,?\n/);
  return `(?:${entries
    .map((entry) => entry.trim())
    .filter(Boolean)
    .join('|')})`;
}

/**
 * Such a list, matched as whole words. Start no entry with (?=…) or (?<=…): it stops the engine from
 * skipping the positions at which no entry can start, which makes the whole list several times slower.
 */
export const phrases = (list: TemplateStringsArray, ...fragments: Fragments): RegExp =>
  new RegExp(String.raw`\b${anyOf(list, ...fragments)}(?![a-z])`);

/** One regular expression, with fragments in it. */
export const pattern = (source: TemplateStringsArray, ...fragments: Fragments): RegExp =>
  new RegExp(String.raw(source, ...fragments));

const globalTwins = new Map<RegExp, RegExp>();

/** The match that follows another. `matchAll` would copy the expression on each call. */
export function matchAfter(expression: RegExp, match: RegExpExecArray): RegExpExecArray | null {
  let twin = globalTwins.get(expression);
  if (!twin) globalTwins.set(expression, (twin = new RegExp(expression.source, 'g')));
  twin.lastIndex = match.index + (match[0].length || 1);
  return twin.exec(match.input);
}

export function allMatches(expression: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = expression.exec(text); match; match = matchAfter(expression, match)) matches.push(match);
  return matches;
}
