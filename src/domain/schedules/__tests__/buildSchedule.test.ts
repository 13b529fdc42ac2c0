import * as fc from 'fast-check';
import cases from '../../../../tests/fixtures/schedules.json';
import { anyInterval } from '../../../../tests/support/ledgers';
import { inTimeZone, TIME_ZONES } from '../../../../tests/support/timeZone';
import { buildSchedule } from '../..';
import { daysBetween, monthOf, plusDays } from '../../dates/day';
import { sumCents } from '../../money/sums';
import { termsOfPlan, termsWithoutRepeat } from '../buildSchedule';

describe.each(TIME_ZONES)('in %s', (zone) => {
  inTimeZone(zone);
  test.each(cases)('$name', ({ terms, expect: expected }) => {
    expect(buildSchedule(terms)).toEqual(expected);
  });
});

const evenTerms = (amountCents, count, interval = { days: 14 }) =>
  termsOfPlan('bnpl', { amountCents, count, interval, firstDate: '2027-01-31' });

test('payments sum to the total, and only the first carries odd cents', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 120, max: 1e9 }),
      fc.integer({ min: 1, max: 120 }),
      anyInterval,
      (total, count, interval) => {
        const payments = buildSchedule(evenTerms(total, count, interval));
        expect(payments).toHaveLength(count);
        expect(sumCents(payments)).toBe(total);
        expect(payments.slice(1).every(({ amountCents }) => amountCents === Math.floor(total / count))).toBe(
          true,
        );
      },
    ),
  );
});

test('a 0% plan sums to its total and ends a week or more before its deadline, in an earlier month', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.integer({ min: 1, max: 900 }), (offset, length) => {
      const start = plusDays('2027-01-01', offset);
      const promoEndDate = plusDays(start, length);
      const payments = buildSchedule({
        ...termsWithoutRepeat('deferred_interest', 99_999, start),
        promoEndDate,
      });
      expect(sumCents(payments)).toBe(99_999);
      expect(payments[0].dueDate).toBe(start);
      for (const { dueDate } of payments.slice(1)) {
        expect(daysBetween(dueDate, promoEndDate)).toBeGreaterThanOrEqual(7);
        expect(dueDate > start && monthOf(dueDate) < monthOf(promoEndDate)).toBe(true);
      }
    }),
  );
});

test('500,000 won in three', () => {
  expect(buildSchedule(evenTerms(500_000, 3)).map(({ amountCents }) => amountCents)).toEqual([
    166_668, 166_666, 166_666,
  ]);
});

test('the default is four payments 14 days apart, and a card has none', () => {
  expect(buildSchedule(termsWithoutRepeat('bnpl', 400, '2027-01-01')).map(({ dueDate }) => dueDate)).toEqual([
    '2027-01-01',
    '2027-01-15',
    '2027-01-29',
    '2027-02-12',
  ]);
  expect(buildSchedule(termsWithoutRepeat('card', 400, '2027-01-01'))).toEqual([]);
});

test.each([
  [evenTerms(3, 4), 'tooSmallToSplit'],
  [evenTerms(500, 0), 'countRange'],
  [evenTerms(500, 121), 'countRange'],
  [evenTerms(500, 2, { days: 367 }), 'intervalRange'],
  [evenTerms(500, 2, { months: 13 }), 'intervalRange'],
  [
    { ...termsWithoutRepeat('deferred_interest', 500, '2027-01-06'), promoEndDate: '2027-01-06' },
    'deadlineNotAfterStart',
  ],
  [
    { ...termsWithoutRepeat('deferred_interest', 500, '2027-01-06'), promoEndDate: '2037-02-01' },
    'deadlineTooFar',
  ],
])('impossible terms are an error (%#)', (terms, problem) => {
  expect(() => buildSchedule(terms)).toThrow(problem);
});
