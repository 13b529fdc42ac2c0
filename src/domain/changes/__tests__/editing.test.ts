import {
  card,
  goal,
  ledgerWith,
  onDay,
  oneTimeBill,
  payday,
  plan,
  recurring,
  TODAY,
  withLimit,
} from '../../../../tests/support/ledgers';
import { previewPlan } from '../../afford/previewPlan';
import { openMonthBook } from '../../months/monthBook';
import { termsOfPlan } from '../../schedules/buildSchedule';
import { scheduleOf } from '../../schedules/installments';
import { recordPayment, recordRefund } from '../corrections';
import { changeCurrency, wouldRound } from '../settings';

const MONTHLY = { months: 1 };
const rows = (ledger) =>
  scheduleOf(ledger, 'Plan').map(({ dueDate, amountCents, status }) => [dueDate, amountCents, status]);
const twoPaid = () => ledgerWith(plan('Plan', 8_000, 4, MONTHLY, '2026-11-10', { markPastPaid: true }));

function lossesOf(ledger, count) {
  const terms = termsOfPlan('bnpl', {
    amountCents: 9_000,
    count,
    interval: MONTHLY,
    firstDate: '2026-11-10',
  });
  return previewPlan(openMonthBook(ledger, TODAY), 'Plan', {
    terms,
    listed: null,
    autoPay: false,
    markPastPaid: false,
  }).losses;
}

test('a new name, note or auto-pay leaves the schedule alone', () => {
  const ledger = onDay(TODAY, twoPaid(), recordRefund('Plan', 500));
  const edited = onDay(
    TODAY,
    ledger,
    plan('Plan', 8_000, 4, MONTHLY, '2026-11-10', { name: 'New', notes: 'Hi', autoPay: true }),
  );
  expect(edited.installments).toBe(ledger.installments);
});

test('new terms keep paid marks by position', () => {
  expect(rows(onDay(TODAY, twoPaid(), plan('Plan', 9_000, 3, MONTHLY, '2026-11-12')))).toEqual([
    ['2026-11-12', 3_000, 'paid'],
    ['2026-12-12', 3_000, 'paid'],
    ['2027-01-12', 3_000, 'scheduled'],
  ]);
});

test('a payment made on time does not become arrears when the start moves back', () => {
  const ledger = ledgerWith(plan('Plan', 4_000, 2, MONTHLY, '2027-01-02', { markPastPaid: true }));
  const edited = onDay(TODAY, ledger, plan('Plan', 4_000, 2, MONTHLY, '2026-12-30'));
  expect(openMonthBook(edited, TODAY).arrears()).toEqual([]);
});

test('a part payment stays a part payment under new terms', () => {
  const ledger = ledgerWith(
    oneTimeBill('Plan', 11_000, '2027-01-20'),
    recordPayment('Plan', 5_000),
    oneTimeBill('Plan', 12_000, '2027-01-25'),
  );
  expect(rows(ledger)).toEqual([
    ['2027-01-20', 5_000, 'paid'],
    ['2027-01-25', 7_000, 'scheduled'],
  ]);
});

test('so does one whose remainder was refunded', () => {
  const ledger = ledgerWith(
    oneTimeBill('Plan', 11_000, '2027-01-20'),
    recordPayment('Plan', 5_000),
    recordRefund('Plan', 6_000),
    oneTimeBill('Plan', 12_000, '2027-01-25'),
  );
  expect(rows(ledger)).toEqual([
    ['2027-01-20', 5_000, 'paid'],
    ['2027-01-25', 7_000, 'scheduled'],
  ]);
});

test('the preview says what new terms would discard', () => {
  expect(lossesOf(twoPaid(), 3)).toEqual({ paidPayments: 0, corrections: false });
  expect(lossesOf(twoPaid(), 1)).toEqual({ paidPayments: 1, corrections: false });
  expect(lossesOf(onDay(TODAY, twoPaid(), recordRefund('Plan', 2_000)), 4)).toEqual({
    paidPayments: 0,
    corrections: true,
  });
});

describe('changing the currency', () => {
  const whole = (unit) => [
    withLimit(500 * unit),
    plan('Plan', 100 * unit, 4, MONTHLY, TODAY),
    card('Card', 90 * unit, 30 * unit, 5),
    recurring('Rent', 70 * unit, TODAY),
    goal('Trip', 900 * unit, 9 * unit, 1, unit),
    payday(TODAY, 'weekly', 400 * unit),
  ];
  const amounts = (ledger) => JSON.stringify(ledger).match(/Cents":\d+/g);

  test.each([
    ['JPY', 1],
    ['EUR', 100],
    ['KWD', 1_000],
  ])('to %s keeps every face value', (currency, unit) => {
    const changed = ledgerWith(...whole(100), changeCurrency(currency));
    expect(amounts(changed)).toEqual(amounts(ledgerWith(...whole(unit))));
    expect([changed.settings, ...changed.debts].map((record) => record.currency)).toEqual([
      currency,
      currency,
      currency,
    ]);
  });

  test('is refused when it would round an amount, even one payment of a round total', () => {
    const ledger = ledgerWith(plan('Plan', 10_000, 3, MONTHLY, TODAY));
    expect(wouldRound(ledger, 'JPY')).toBe(true);
    expect(() => onDay(TODAY, ledger, changeCurrency('JPY'))).toThrow('round');
  });
});
