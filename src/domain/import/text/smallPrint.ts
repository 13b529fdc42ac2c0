import { ASIDE_OPENING, BOILERPLATE, EXAMPLE_OPENING, HYPOTHETICAL, OWN_PLAN } from '../words/smallPrint';
import { allMatches } from './phrases';
import { sentenceAround } from './sentences';
import { blank, type Span } from './spans';

const LONGEST_SENTENCE = 300;
// A longer lead, or one with labelled figures in it, is a mail flattened to one line rather than a sentence.
const LONGEST_LEAD = 110;
const LONGEST_EXAMPLE = 6;

function wholeSentence(text: string, at: number): Span {
  const { start, end } = sentenceAround(text, at, LONGEST_SENTENCE);
  const isFlattened = at - start > LONGEST_LEAD || /\t|: \D{0,3}\d/.test(text.slice(start, at));
  return { start: isFlattened ? at : start, end };
}

/** An example runs on to the end of its paragraph, or until the text returns to the reader's own plan. */
function wholeExample(text: string, at: number): Span {
  const example = wholeSentence(text, at);
  const isHeading = !/\d/.test(text.slice(at, example.end));
  for (let sentences = 0; sentences < LONGEST_EXAMPLE && example.end < text.length; sentences++) {
    if (text[example.end] === '\n' && !isHeading) break;
    const { end } = sentenceAround(text, example.end + 1, LONGEST_SENTENCE);
    if (OWN_PLAN.test(text.slice(example.end, end))) break;
    example.end = end;
  }
  return example;
}

function spansFrom(text: string, cue: RegExp, extend: (text: string, at: number) => Span): Span[] {
  const spans: Span[] = [];
  for (const { index } of allMatches(cue, text)) {
    if (index >= (spans.at(-1)?.end ?? 0)) spans.push(extend(text, index));
  }
  return spans;
}

const restOfSentence = (text: string, at: number): Span => ({
  start: at,
  end: sentenceAround(text, at, LONGEST_SENTENCE).end,
});

/** Blanks examples, offers and conditions, whose figures look like a plan's but are not this plan's. */
export function withoutSmallPrint(text: string): string {
  return blank(text, [
    ...spansFrom(text, EXAMPLE_OPENING, wholeExample),
    ...spansFrom(text, HYPOTHETICAL, wholeSentence),
    ...spansFrom(text, BOILERPLATE, wholeSentence),
    // The cue itself stays: it may label an amount just before it or on the next line.
    ...spansFrom(text, ASIDE_OPENING, restOfSentence).map(({ start, end }) => ({
      start: start + (ASIDE_OPENING.exec(text.slice(start, end))?.[0].length ?? 0),
      end,
    })),
  ]);
}
