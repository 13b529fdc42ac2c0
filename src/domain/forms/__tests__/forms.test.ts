import * as fc from 'fast-check';
import { anyEvenPlan, ledgerWith, plan, TODAY } from '../../../../tests/support/ledgers';
import { paymentsOf } from '../../afford/proposal';
import { saveDebt } from '../../changes/debts';
import { moneyAsTyped } from '../../money/formatMoney';
import { presetOf, readProposal, withFirstDate, withPreset } from '../affordForm';
import { blankDebtFields, readDebtForm } from '../debtForm';
import { alreadySaved, importedFields } from '../importedFields';
import { shapeFields } from '../planForm';

const context = { currency: 'USD', locale: 'en-US', today: TODAY };
const typed = (values) => ({ ...blankDebtFields('bnpl', TODAY), name: 'Plan', amount: '100', ...values });
const tested = (fields) => paymentsOf(readProposal(fields, context).value);
const saved = (fields) =>
  ledgerWith(saveDebt('id', readDebtForm(fields, context).value)).installments.map(
    ({ dueDate, amountCents }) => ({ dueDate, amountCents }),
  );

const uneven = {
  kind: 'bnpl',
  amountCents: 12_000,
  count: 2,
  firstDate: '2027-01-10',
  merchant: 'Shop',
  schedule: [
    { date: '2027-01-10', amountCents: 9_000 },
    { date: '2027-01-25', amountCents: 3_000 },
  ],
};

test('what is saved is exactly what was tested', () => {
  fc.assert(
    fc.property(
      anyEvenPlan(),
      fc.constantFrom('total', 'each'),
      ({ amountCents, count, interval, firstDate }, amountIs) => {
        const fields = typed({
          ...shapeFields(count, interval),
          amount: moneyAsTyped(amountCents, 'USD', 'en-US'),
          amountIs,
          firstDate,
        });
        expect(readProposal(fields, context).value).toEqual({
          amountCents: amountIs === 'each' ? amountCents * count : amountCents,
          count,
          interval,
          firstDate,
        });
        expect(saved(fields)).toEqual(tested(fields));
      },
    ),
  );
});

test('a listed schedule is kept, moves as a whole, and gives way to other terms', () => {
  const fields = importedFields(uneven, context);
  expect(saved(fields).map(({ amountCents }) => amountCents)).toEqual([9_000, 3_000]);
  const later = withFirstDate(fields, '2027-02-01', context);
  expect(saved(later)).toEqual([
    { dueDate: '2027-02-01', amountCents: 9_000 },
    { dueDate: '2027-02-16', amountCents: 3_000 },
  ]);
  expect(tested(later)).toEqual(saved(later));
  expect(saved({ ...fields, amount: '130' }).map(({ amountCents }) => amountCents)).toEqual([6_500, 6_500]);
});

test('a 0% plan is tested as its list of payments, also from a later start', () => {
  const fields = importedFields(
    {
      kind: 'deferred_interest',
      amountCents: 30_000,
      firstDate: '2027-01-31',
      promoEndDate: '2027-04-15',
      merchant: 'Shop',
    },
    context,
  );
  expect(Object.keys(readProposal(fields, context).value)).toEqual(['payments']);
  const later = withFirstDate(fields, '2027-02-01', context);
  expect(tested(later).map(({ dueDate }) => dueDate)).toEqual(['2027-02-01', '2027-03-01', '2027-04-01']);
  expect(saved(later)).toEqual(tested(later));
});

test('the form supplies what a confirmation leaves out, but no amount in another currency', () => {
  expect(importedFields({ amountCents: 500 }, context)).toMatchObject({
    amount: '5.00',
    count: '4',
    every: '2',
    unit: 'weeks',
    firstDate: TODAY,
  });
  expect(importedFields({ kind: 'payment_plan' }, context)).toMatchObject({ every: '1', unit: 'months' });
  expect(importedFields({ ...uneven, currency: 'GBP' }, context)).toMatchObject({ amount: '', listed: null });
});

test('a plan with the same total and about the same start looks already saved', () => {
  const twinFrom = (date, amountCents = 12_000) =>
    alreadySaved(ledgerWith(plan('Coat', amountCents, 2, { days: 14 }, date)), uneven, TODAY)?.name;
  expect([twinFrom('2027-01-09'), twinFrom('2027-02-10'), twinFrom('2027-01-10', 12_001)]).toEqual([
    'Coat',
    undefined,
    undefined,
  ]);
});

test('"Pay in 30 days" moves the date, and another preset moves it back', () => {
  const waiting = withPreset(typed(), 'payIn30Days', TODAY);
  expect([presetOf(waiting, TODAY), tested(waiting)]).toEqual([
    'payIn30Days',
    [{ dueDate: '2027-02-05', amountCents: 10_000 }],
  ]);
  expect(withPreset(waiting, 'months6', TODAY)).toMatchObject({
    firstDate: TODAY,
    count: '6',
    unit: 'months',
  });
});

test.each([
  [{ firstDate: '2027-01-05' }, { firstDate: 'beforeToday' }],
  [{ count: '4.5' }, { count: 'countRange' }],
  [{ every: '53' }, { every: 'intervalRange' }],
  [{ amount: '2500000.01', amountIs: 'each' }, { amount: 'tooLarge' }],
])('Afford refuses %j', (values, errors) => {
  expect(readProposal(typed(values), context)).toEqual({ value: null, errors });
});

test.each(['29.99', '29,99', ' 29.99 % '])('the rate %j is read', (rate) => {
  expect(
    readDebtForm(typed({ kind: 'deferred_interest', promoEndDate: '2027-09-01', rate }), context).value
      .deferredRatePct,
  ).toBe(29.99);
});

test('text is trimmed, and loses only what cannot be stored', () => {
  expect(readDebtForm(typed({ name: '  Café 👟\0\ud83d ', lender: ' ' }), context).value).toMatchObject({
    name: 'Café 👟',
    lender: null,
  });
});
