import { card, ledgerOn, ledgerWith, onDay, TODAY, zeroPercent } from '../../../../tests/support/ledgers';
import { recordPayment } from '../../changes/corrections';
import { lastDayOf, monthNumber, plusDays } from '../../dates/day';
import { staleCards } from '../cards';
import { backInterest, openDeadlines, requiredMonthlyCents } from '../deadlines';

test.each([
  [61, 'normal'],
  [60, 'soon'],
  [31, 'soon'],
  [30, 'urgent'],
  [8, 'urgent'],
  [7, 'critical'],
  [0, 'critical'],
  [-1, 'ended'],
])('a deadline %i days away is %s', (daysLeft, urgency) => {
  const ledger = ledgerWith(zeroPercent('Sofa', 60_000, '2026-08-01', plusDays(TODAY, daysLeft)));
  expect(openDeadlines(ledger, TODAY)).toMatchObject([{ daysLeft, urgency, balanceCents: 60_000 }]);
});

test('deadlines sort by urgency, and a cleared plan has none', () => {
  const ledger = ledgerWith(
    ...[
      ['Far', 200],
      ['Cleared', 3],
      ['Near', 20],
    ].map(([name, days]) => zeroPercent(name, 900, TODAY, plusDays(TODAY, days))),
    recordPayment('Cleared', 900),
  );
  expect(openDeadlines(ledger, TODAY).map(({ debt }) => debt.name)).toEqual(['Near', 'Far']);
});

test('the required monthly amount spreads the balance over the dates left, rounded up', () => {
  const ledger = ledgerWith(zeroPercent('Sofa', 60_001, '2027-01-15', '2027-05-20'));
  const required = (today, { debts, installments } = ledger) =>
    requiredMonthlyCents(debts[0], installments, today);
  expect(['2027-01-15', '2027-01-16', '2027-05-01'].map((today) => required(today))).toEqual([
    15_001, 20_001, 60_001,
  ]);
  expect(required('2027-01-15', onDay('2027-01-15', ledger, recordPayment('Sofa', 15_001)))).toBe(15_000);
});

test('back-interest on 2,500 at 24% with 200 paid at the end of each month', () => {
  let ledger = ledgerOn(
    '2027-01-01',
    zeroPercent('Sofa', 250_000, '2027-01-01', '2028-01-02', { deferredRatePct: 24 }),
  );
  for (let month = 0; month < 12; month++)
    ledger = onDay(lastDayOf(monthNumber('2027-01') + month), ledger, recordPayment('Sofa', 20_000));
  const { atLeastCents, dailyBalanceCents } = backInterest(
    ledger.debts[0],
    ledger.installments,
    '2028-01-01',
  );
  expect(atLeastCents).toBe(2_400);
  expect(Math.abs(dailyBalanceCents - 33_600)).toBeLessThan(350);
  expect(
    backInterest({ ...ledger.debts[0], deferredRatePct: null }, ledger.installments, '2028-01-01'),
  ).toBeNull();
});

test('a card needs confirming in each new month', () => {
  const ledger = ledgerOn('2027-01-01', card('Visa', 900, 300, 20));
  expect(staleCards(ledger, '2027-01-31')).toEqual([]);
  expect(staleCards(ledger, '2027-02-01')).toMatchObject([{ daysSinceConfirmed: 31 }]);
  expect(staleCards(ledgerOn('2027-01-31', card('Visa', 900, 300, 20)), '2027-02-01')).toMatchObject([
    { daysSinceConfirmed: 1 },
  ]);
});
