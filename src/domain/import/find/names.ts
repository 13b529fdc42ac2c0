import { MAX_NAME_LENGTH } from '../../limits';
import { allMatches } from '../text/phrases';
import { type Span, spanOf } from '../text/spans';
import {
  AFTER_SHOP,
  BEFORE_SHOP,
  COMPANY_ABBREVIATION,
  GREETING,
  HEADING,
  JOINER,
  NOT_IN_A_NAME,
  SENDER_LINE,
} from '../words/names';
import { findLender, type LenderMention } from './lender';

export interface Name extends Span {
  name: string;
}

/** The masked text, and the same characters as they were written. */
interface Texts {
  text: string;
  cased: string;
  /** In lower case. A shop's name stops at it. */
  lenderName?: string;
}

const MOST_TRIES = 12;
const HEAD_LINES = 8;

const isCapitalised = (word: string): boolean => /^(?:\d+-?|[ie])?[A-ZÀ-Þ]/.test(word);

/** The run of capitalised words that starts here. */
function nameAt({ text, cased, lenderName }: Texts, start: number): Name | undefined {
  const words = /^[a-z\d&+'. ß-ɏ-]*/.exec(text.slice(start, start + MAX_NAME_LENGTH))![0].split(' ');
  let at = start;
  let end = start;
  for (const word of words) {
    const bare = COMPANY_ABBREVIATION.test(word) ? word : word.replace(/[.'-]+$/, '');
    const isJoiner = JOINER.test(word);
    if (
      !isJoiner &&
      (!isCapitalised(cased.slice(at, at + word.length)) || NOT_IN_A_NAME.exec(bare)?.[0] === bare)
    )
      break;
    if (at > start && bare === lenderName) break;
    if (isJoiner && at === start && !isCapitalised(cased.slice(at, at + word.length))) break;
    if (!isJoiner) end = at + bare.length;
    if (bare !== word || /^(?:co|inc|ltd)\.$/.test(word)) break;
    at += word.length + 1;
  }
  return end - start > 1 ? { start, end, name: cased.slice(start, end) } : undefined;
}

function isShop({ text }: Texts, { start, end }: Name, lender?: LenderMention): boolean {
  const words = text.slice(start, end);
  const named = findLender(words);
  const isLender =
    named?.start === 0 &&
    named.type !== 'shop' &&
    (named.name === lender?.name || named.end === words.length);
  return !isLender && HEADING.exec(words)?.[0] !== words;
}

/** Names that open one of the first lines, or follow the lender's "Name:" there. */
function namesAtHead(texts: Texts, lender?: LenderMention): Name[] {
  const { text } = texts;
  const starts = [
    0,
    ...allMatches(/[\n\t]/, text.slice(0, Math.min(400, text.includes('A') ? text.indexOf('A') : 400))).map(
      ({ index }) => index + 1,
    ),
  ].slice(0, HEAD_LINES);
  if (lender && text.startsWith(': ', lender.end)) starts.unshift(lender.end + 2);
  const sender = SENDER_LINE.exec(text);
  const fromHeader = sender && nameAt(texts, spanOf(sender).end);
  const alone = starts
    .flatMap((start) => nameAt(texts, start) ?? [])
    .filter(
      ({ start, end }) =>
        AFTER_SHOP.test(text.slice(end, end + 16)) &&
        HEADING.exec(text.slice(start, end))?.index !== 0 &&
        !GREETING.test(text.slice(Math.max(0, start - 8), start)),
    );
  return [...(fromHeader ? [fromHeader] : []), ...alone].filter((name) => isShop(texts, name, lender));
}

function introducedShop(texts: Texts, introductions: RegExp[], lender?: LenderMention): Name | undefined {
  for (const introduction of introductions) {
    for (const match of allMatches(introduction, texts.text).slice(0, MOST_TRIES)) {
      const name = nameAt(texts, spanOf(match).end);
      if (name && isShop(texts, name, lender)) return name;
    }
  }
  return undefined;
}

/** The shop, and whoever heads the message if that is not a known lender. */
export function findNames(texts: Texts, lender?: LenderMention): { shop?: Name; sender?: Name } {
  const sender = namesAtHead(texts, lender)[0];
  const shop =
    introducedShop(texts, BEFORE_SHOP.slice(0, -1), lender) ??
    sender ??
    introducedShop(texts, BEFORE_SHOP.slice(-1), lender);
  return { shop, sender };
}
