import * as fc from 'fast-check';
import { isDay } from '../../dates/day';
import * as limits from '../../limits';
import { maxAmountCents } from '../../money/currencies';
import { sumCents } from '../../money/sums';
import { readConfirmation } from '../readConfirmation';
import { loadCases } from './scoring';

const texts = loadCases('tests/fixtures/confirmations.jsonl').map(({ text }) => text);
const pieces = fc.constantFrom(...texts.flatMap((text) => text.split(/(?<=\n|\. |, )/)));
const spliced = fc.array(pieces, { maxLength: 25 }).map((parts) => parts.join(''));
const number = fc.oneof(fc.nat(40), fc.nat(3000), fc.maxSafeNat());
const renumbered = fc
  .tuple(
    fc.constantFrom(...texts),
    fc.array(fc.option(number, { freq: 2 }), { minLength: 60, maxLength: 60 }),
  )
  .map(([text, numbers]) => text.replace(/\d+/g, (digits, at) => String(numbers[at % 60] ?? digits)));

const isWithin = (value, most) =>
  value === undefined || (Number.isInteger(value) && value >= 1 && value <= most);

it('never throws, and never breaks a validation limit', () => {
  const anyText = fc.oneof(spliced, renumbered, fc.string({ unit: 'binary' }));
  const anyLocale = fc.constantFrom('en-US', 'en-GB', 'es-AR', 'pt-BR', 'ja', '');
  fc.assert(
    fc.property(anyText, anyLocale, (text, locale) => {
      const result = readConfirmation(text, { today: '2027-03-10', locale });
      const { amountCents, count, interval, schedule = [], sources = [] } = result;
      expect(Object.values(result)).not.toContain(undefined);
      expect(isWithin(amountCents, maxAmountCents(result.currency ?? 'USD'))).toBe(true);
      expect(isWithin(count, limits.MAX_PAYMENTS)).toBe(true);
      expect(
        isWithin(interval?.days, limits.MAX_INTERVAL_DAYS) &&
          isWithin(interval?.months, limits.MAX_INTERVAL_MONTHS),
      ).toBe(true);
      expect(result.ratePct ?? 0).toBeLessThanOrEqual(limits.MAX_RATE_PCT);
      for (const name of [result.lender, result.merchant])
        expect(isWithin(name?.length, limits.MAX_NAME_LENGTH)).toBe(true);
      for (const day of [result.firstDate, result.promoEndDate, ...schedule.map(({ date }) => date)].filter(
        Boolean,
      )) {
        expect(isDay(day) && day >= limits.EARLIEST_DAY && day <= limits.LATEST_DAY).toBe(true);
      }
      if (result.schedule) expect([schedule.length, sumCents(schedule)]).toEqual([count, amountCents]);
      for (const { start, end } of sources)
        expect(start >= 0 && start < end && end <= text.length).toBe(true);
    }),
    { numRuns: 4000 },
  );
});
