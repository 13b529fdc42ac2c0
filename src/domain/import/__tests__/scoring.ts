import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { readConfirmation } from '../readConfirmation';

export const TERMS = ['amountCents', 'count', 'firstDate', 'interval', 'promoEndDate'];

export const loadCases = (path) =>
  readFileSync(path, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));

export const isPlanCase = (sample) => Object.keys(sample.expect).length > 0;

export const readCase = ({ text, today, locale }) => readConfirmation(text, { today, locale });

const comparable = (value) =>
  typeof value === 'string' ? value.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase() : value;

/** Counts the fields that are right, missing or wrong. A value where none is expected is wrong. */
export function score(cases, fields) {
  const tally = { expected: 0, right: 0, missing: [], wrong: [] };
  for (const sample of cases.filter(isPlanCase)) {
    const result = readCase(sample);
    for (const field of fields) {
      const [got, wanted] = [result[field], sample.expect[field]];
      if (wanted !== undefined) tally.expected++;
      const miss = `${sample.id} ${field}: ${JSON.stringify(got)}, not ${JSON.stringify(wanted)}`;
      if (isDeepStrictEqual(comparable(got), comparable(wanted))) tally.right += wanted === undefined ? 0 : 1;
      else (got === undefined ? tally.missing : tally.wrong).push(miss);
    }
  }
  return tally;
}
