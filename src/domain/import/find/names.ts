import { MAX_NAME_LENGTH } from '../../limits';
import { allMatches, matchAfter, pattern } from '../text/phrases';
import { type Span, spanOf, textBefore } from '../text/spans';
import {
  AFTER_SENDER,
  BEFORE_FINANCIAL_NAME,
  BEFORE_LENDER,
  BEFORE_LENDER_PERHAPS,
  BEFORE_SHOP,
  BEFORE_SHOP_PERHAPS,
  COMPANY_ABBREVIATION,
  FINANCIAL_NAME,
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

/** The masked text, the same characters as they were written, and the known lender in them. */
export interface NamedText {
  text: string;
  cased: string;
  lender?: LenderMention;
}

const MOST_TRIES = 12;
const HEAD_LINES = 8;
const HEAD_LENGTH = 400;

const OTHER_WORD = pattern`^${NOT_IN_A_NAME.source}$`;
const WHOLE_HEADING = pattern`^${HEADING.source}$`;

/** The run of capitalised words that starts here. */
function nameAt({ text, cased, lender }: NamedText, start: number): Name | undefined {
  const words = /^[a-z\d&+'. ß-ɏ-]*/.exec(text.slice(start, start + MAX_NAME_LENGTH))![0].split(' ');
  let at = start;
  let end = start;
  for (const word of words) {
    const bare = COMPANY_ABBREVIATION.test(word) ? word : word.replace(/[.'-]+$/, '');
    const isCapitalised = /^(?:\d+-?|[ie])?[A-ZÀ-ÞĀ-ſ]/.test(cased.slice(at, at + word.length));
    if (JOINER.test(word)) {
      if (at === start && !isCapitalised) break;
    } else {
      const endsBrand =
        at > start && bare === 'pay' && !/^ (?:in|later|over|monthly)/.test(text.slice(at + 3, at + 12));
      const isOtherWord =
        (OTHER_WORD.test(bare) && !endsBrand) || (at > start && bare === lender?.name.toLowerCase());
      if (!isCapitalised || isOtherWord) break;
      end = at + bare.length;
    }
    if (bare !== word || /^(?:co|inc|ltd)\.$/.test(word)) break;
    at += word.length + 1;
  }
  return end - start > 1 ? { start, end, name: cased.slice(start, end) } : undefined;
}

/** A name that is neither a known lender's nor a heading. */
function otherNameAt(named: NamedText, start: number): Name | undefined {
  const name = nameAt(named, start);
  if (!name) return undefined;
  const words = named.text.slice(start, name.end);
  const known = findLender(words);
  const isLender =
    known?.start === 0 &&
    known.type !== 'shop' &&
    (known.name === named.lender?.name || known.end === words.length);
  return isLender || WHOLE_HEADING.test(words) ? undefined : name;
}

function introduced(
  named: NamedText,
  introductions: RegExp[],
  accepts: (name: Name) => boolean,
): Name | undefined {
  for (const introduction of introductions) {
    let match = introduction.exec(named.text);
    for (let tries = 0; match && tries < MOST_TRIES; tries++) {
      const name = otherNameAt(named, spanOf(match).end);
      if (name && accepts(name)) return name;
      match = matchAfter(introduction, match);
    }
  }
  return undefined;
}

/** The name in the "From:" line, or the first that opens a line above the amounts or follows "Klarna: ". */
function nameAtHead(named: NamedText): Name | undefined {
  const { text, lender } = named;
  const head = text.slice(0, HEAD_LENGTH).split('A', 1)[0]!;
  const starts = [0, ...allMatches(/[\n\t]/, head).map(({ index }) => index + 1)].slice(0, HEAD_LINES);
  if (lender && text.startsWith(': ', lender.end)) starts.unshift(lender.end + 2);
  const standsAlone = ({ start, end }: Name): boolean => {
    const isLabel =
      text[end] === ':' &&
      text[start - 1] === '\n' &&
      !(lender && lender.end < start && start - lender.end < 12);
    const isHeading = HEADING.exec(text.slice(start, end))?.index === 0;
    return (
      !isLabel &&
      !isHeading &&
      AFTER_SENDER.test(text.slice(end, end + 20)) &&
      !GREETING.test(textBefore(text, start, 8))
    );
  };
  return (
    introduced(named, [SENDER_LINE], () => true) ??
    starts.flatMap((start) => otherNameAt(named, start) ?? []).find(standsAlone)
  );
}

/** The last line of a letter, when it is more than one word and so not just the writer's first name. */
function nameInSignature(named: NamedText): Name | undefined {
  const start = named.text.search(/(?<=\n|, |- ?)[^\n,-]+$/);
  const name = start > 0 ? otherNameAt(named, start) : undefined;
  return name?.name.includes(' ') && name.end >= named.text.length - 1 ? name : undefined;
}

const isFinancial = ({ name }: Name): boolean =>
  name.includes(' ') && FINANCIAL_NAME.test(name.toLowerCase());

/** The shop, and whoever else the message is from. */
export function findNames(named: NamedText): { shop?: Name; sender?: Name } {
  const financier = named.lender
    ? undefined
    : (introduced(named, [BEFORE_FINANCIAL_NAME], isFinancial) ??
      introduced(named, [BEFORE_LENDER], () => true));
  const isShop = (name: Name): boolean => !isFinancial(name) && name.name !== financier?.name;
  const head = nameAtHead(named);
  const shop =
    introduced(named, BEFORE_SHOP, isShop) ??
    (head && isShop(head) ? head : undefined) ??
    introduced(named, [BEFORE_SHOP_PERHAPS], isShop) ??
    (named.lender || financier ? undefined : nameInSignature(named));
  if (named.lender || financier) return { shop, sender: financier };

  const isOther = ({ name }: Name): boolean => !shop?.name.toLowerCase().includes(name.toLowerCase());
  return { shop, sender: head && isOther(head) ? head : introduced(named, BEFORE_LENDER_PERHAPS, isOther) };
}
