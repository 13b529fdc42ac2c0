import * as fc from 'fast-check';
import { decimalsOf } from '../currencies';
import { moneyAsTyped, moneyFormatter } from '../formatMoney';
import { parseMoney } from '../parseMoney';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'pt-BR', 'en-IN', 'de-CH'];

describe.each(LOCALES)('parseMoney in %s', (locale) => {
  test.each([
    ['1234,56', 123456],
    ['1234.56', 123456],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['1\u202f234,56\u00a0€', 123456],
    ["1'234.56", 123456],
    [' $1234.56 ', 123456],
    ['R$ 1.234,56', 123456],
    ['usd 1234.56', 123456],
    ['١٢٣٤٫٥٦', 123456],
    ['1,23,456.00', 12345600],
    ['1,234,567', 123456700],
    ['1 234', 123400],
    ['12.', 1200],
    ['.5', 50],
    ['0', 0],
    ['19.99', 1999],
    ['10,000,000.00', 1_000_000_000],
  ])('reads %j', (text, cents) => {
    expect(parseMoney(text, 'USD', locale)).toEqual({ cents });
  });

  test.each([
    ['  ', 'required'],
    ['abc', 'notAnAmount'],
    ['.', 'notAnAmount'],
    ['1e5', 'notAnAmount'],
    ['5k', 'notAnAmount'],
    ['12 mil', 'notAnAmount'],
    ['12 50', 'notAnAmount'],
    ['1.2.3', 'notAnAmount'],
    ['1,234,56', 'notAnAmount'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['0.123', 'tooManyDecimals'],
    ['1234.567', 'tooManyDecimals'],
    ['10,000,000.01', 'tooLarge'],
  ])('refuses %j', (text, problem) => {
    expect(parseMoney(text, 'USD', locale)).toEqual({ problem });
  });
});

test('a lone mark before three digits follows the locale', () => {
  expect(parseMoney('1,234', 'USD', 'en-US')).toEqual({ cents: 123400 });
  expect(parseMoney('1.234', 'EUR', 'de-DE')).toEqual({ cents: 123400 });
  expect(parseMoney('1.200', 'USD', 'en-US')).toEqual({ problem: 'tooManyDecimals' });
  expect(parseMoney('1,234', 'EUR', 'de-DE')).toEqual({ problem: 'tooManyDecimals' });
  expect(parseMoney('1.234', 'KWD', 'en-US')).toEqual({ cents: 1234 });
});

test('decimals come from ISO 4217', () => {
  expect(['KRW', 'USD', 'IDR', 'IQD'].map(decimalsOf)).toEqual([0, 2, 2, 3]);
  expect(parseMoney('₩500,000', 'KRW', 'ko-KR')).toEqual({ cents: 500000 });
  expect(parseMoney('500.00', 'JPY', 'en-US')).toEqual({ cents: 500 });
  expect(parseMoney('500.50', 'JPY', 'en-US')).toEqual({ problem: 'tooManyDecimals' });
});

test('an amount reads back from its field and from its display', () => {
  const currencies = fc.constantFrom('USD', 'EUR', 'KRW', 'KWD');
  fc.assert(
    fc.property(fc.nat(10_000_000), currencies, fc.constantFrom(...LOCALES), (cents, currency, locale) => {
      expect(parseMoney(moneyAsTyped(cents, currency, locale), currency, locale)).toEqual({ cents });
      expect(moneyFormatter(currency, locale)(cents).replace(/\D/g, '')).toMatch(new RegExp(`^0*${cents}$`));
    }),
  );
});
