import { isPlanCase, loadCases, readCase, score, TERMS } from './scoring';

const VARIANTS = {
  CRLF: (text) => text.replace(/\r?\n/g, '\r\n'),
  'no-break spaces': (text) => text.replace(/ /g, '\u00a0'),
  'zero-width spaces': (text) => text.replace(/[\s\d$]/g, '$&\u200b'),
  capitals: (text) => text.toUpperCase(),
  quoting: (text) => text.replace(/^/gm, '> '),
  indentation: (text) => text.replace(/^/gm, '    '),
  'blank lines': (text) => `\n\n${text.replace(/\n/g, '\n\n')}\n`,
};

const figuresOf = (sample) => {
  const result = readCase(sample);
  return [sample.id, ...[...TERMS, 'currency', 'schedule'].map((field) => result[field])];
};

describe.each(['confirmations', 'confirmations-more'])('%s.jsonl', (name) => {
  const cases = loadCases(`tests/fixtures/${name}.jsonl`);

  it('has at least 98% of the terms right and none wrong', () => {
    const { right, expected, wrong } = score(cases, TERMS);
    expect(wrong).toEqual([]);
    expect(right / expected).toBeGreaterThanOrEqual(0.98);
  });

  it.each(['lender', 'merchant', 'schedule', 'currency'])('has at least 90% of %s right', (field) => {
    const { right, expected } = score(cases, [field]);
    expect(right / expected).toBeGreaterThanOrEqual(0.9);
  });

  it('reads nothing from a text that is not a plan', () => {
    const others = cases.filter((sample) => !isPlanCase(sample));
    expect(others.map((sample) => [sample.id, readCase(sample)])).toStrictEqual(
      others.map(({ id }) => [id, {}]),
    );
  });

  it.each(Object.entries(VARIANTS))('reads the same figures with %s', (_, vary) => {
    expect(cases.map((sample) => figuresOf({ ...sample, text: vary(sample.text) }))).toEqual(
      cases.map(figuresOf),
    );
  });
});
