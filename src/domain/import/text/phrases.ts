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

/** Every match. Spreading `matchAll` would copy the expression on each call. */
export function allMatches(expression: RegExp, text: string): RegExpExecArray[] {
  let twin = globalTwins.get(expression);
  if (!twin) globalTwins.set(expression, (twin = new RegExp(expression.source, 'g')));
  const matches: RegExpExecArray[] = [];
  for (let match = twin.exec(text); match; match = twin.exec(text)) {
    matches.push(match);
    if (match[0] === '') twin.lastIndex++;
  }
  return matches;
}
