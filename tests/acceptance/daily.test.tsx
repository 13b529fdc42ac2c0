import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  doesNotSee,
  fill,
  hears,
  launch,
  pause,
  relaunch,
  sees,
  setAppState,
  setClock,
  stored,
  tap,
} from '../support/app';
import {
  card,
  goal,
  ledgerOn,
  ledgerWith,
  oneTimeBill,
  payday,
  plan,
  recurring,
  TODAY,
  withLimit,
  zeroPercent,
} from '../support/ledgers';
import { inTimeZone } from '../support/timeZone';

const paidBy = () => stored('installments').map((row) => row.paidBy ?? row.status);

test('acceptance 1: a fresh install with a limit of 500', async () => {
  await launch();
  await fill({ 'Monthly limit': '500' });
  await tap('Get started');
  hears('$0.00 of $500.00 used this month');
  await tap('Add debt');
  sees('What are you adding?');
});

test('acceptance 5: a 0% deadline 25 days away is urgent', async () => {
  await launch(ledgerWith(zeroPercent('Sofa', 30_000, TODAY, '2027-01-31')));
  await tap('Sofa, $300.00, 0% until 31 Jan 2027, Urgent · 25 days');
  sees('0% until 31 Jan 2027');
  hears('Monthly to clear it in time: $300.00');
  hears('Back-interest if missed: unknown');
});

test('acceptance 6: auto-pay marks the payment due today on opening', async () => {
  await launch(ledgerOn('2027-01-01', plan('Shoes', 10_000, 4, { days: 14 }, TODAY, { autoPay: true })));
  hears('Shoes, $25.00, Wed 6 Jan · 1 of 4, Paid by auto-pay');
  expect(stored('installments')[0]).toMatchObject({ status: 'paid', paidBy: 'auto' });
});

test('acceptance 7: a card confirmed 35 days ago asks again', async () => {
  await launch(ledgerOn('2026-12-02', withLimit(50_000), card('Visa', 9_000, 9_000, 20, true)));
  hears('Visa, Confirmed 35 days ago');
  await tap('Confirm balance: Visa');
  await fill({ Balance: '320' });
  await tap('Save');
  hears('$320.00 of $500.00 used this month');
  doesNotSee(/^Confirmed/);
});

test('a card shows its balance in the Ledger and its planned payment in the months', async () => {
  await launch(ledgerWith());
  await tap('Add debt', /^Card,/);
  await fill({ Name: 'Visa', 'Due day': '20', Balance: '1,100.00', 'Planned payment': '500' });
  await tap('Save');
  hears('Wed 20 Jan, $500.00');
  hears('Sat 20 Feb, $500.00, Estimated');
  await tap('Back');
  hears('$500.00 due this month');
  await tap('Ledger');
  hears('Visa, $1,100.00, Next 20 Jan');
});

test('over the limit, the ring says by how much', async () => {
  await launch(ledgerWith(withLimit(10_000), oneTimeBill('Vet', 12_550, TODAY)));
  hears('$125.50 of $100.00 used this month');
  sees('Over your limit');
  sees('$25.50');
});

test('auto-pay catches up once after weeks closed, and a bounced payment stays overdue', async () => {
  await launch(
    ledgerOn('2027-05-04', plan('Shoes', 10_000, 4, { days: 14 }, '2027-05-07', { autoPay: true })),
    '2027-05-29',
  );
  const caughtUp = stored('installments');
  expect(paidBy()).toEqual(['auto', 'auto', 'scheduled', 'scheduled']);
  await relaunch();
  expect(stored('installments')).toEqual(caughtUp);

  await tap('Ledger', /^Shoes/, 'Unmark: Shoes, 21 May');
  await relaunch();
  sees('1 payment overdue: $25.00');
  expect(paidBy()).toEqual(['auto', 'overdue', 'scheduled', 'scheduled']);

  await setAppState('background');
  setClock('2027-06-04');
  await setAppState('active');
  expect(paidBy()).toEqual(['auto', 'overdue', 'auto', 'scheduled']);
});

describe.each(['America/Los_Angeles', 'Asia/Singapore'])('in %s', (zone) => {
  inTimeZone(zone);
  test('a payment is due today at 23:30 and overdue at 00:30, without a restart', async () => {
    await launch(ledgerOn('2027-09-01', oneTimeBill('Vet', 5_000, '2027-09-29')), '2027-09-29T23:30:00');
    sees('Due today');
    doesNotSee('Overdue');
    await pause(60 * 60_000);
    sees('1 payment overdue: $50.00');
    doesNotSee('Due today');
  });
});

test('the calendar marks each kind of day, and its sheet marks payments and totals the month so far', async () => {
  await launch(
    ledgerWith(
      withLimit(50_000),
      plan('Shoes', 10_000, 4, { days: 14 }, '2027-01-04'),
      recurring('Power', 3_000, '2027-01-18'),
      goal('Trip', 90_000, 5_000, 18),
      oneTimeBill('Vet', 7_000, '2027-01-30'),
      payday('2027-01-18', 'monthly', 200_000),
    ),
  );
  await tap('Calendar');
  hears('4 January, Overdue');
  await tap('18 January, Due, Bill or subscription, Payday, Savings goal');
  hears('Payday, $2,000.00');
  hears('Trip, $50.00, Mon 18 Jan · Savings goal, Outside limit');
  await tap('Mark paid: Power, 18 Jan');
  hears('Due: $80.00');
  hears('Paid: $30.00');
  hears('Limit left for later payments: $420.00');

  await tap('Close', 'Next month');
  hears('Due: $80.00');
  hears('1 February, Due');
});

test('bills, subscriptions and goals are added, edited and deleted', async () => {
  await launch(ledgerWith(recurring('Rent', 90_000, '2026-11-01')));
  sees('3 payments overdue: $2,700.00');
  await tap('Ledger', 'Recurring & goals', /^Rent/, 'Mark past as paid', 'Counts to my limit', 'Save');
  hears('Rent, $900.00, Next 1 Feb · Monthly, Outside limit');

  await tap('Add bill, subscription or goal', /^Savings goal/);
  await fill({ Name: 'Trip', Target: '900', 'Each month': '50', 'Day of the month': '29' });
  sees('Enter a day from 1 to 28.');
  await fill({ 'Day of the month': '28' });
  await tap('Save', /^Rent/, 'Delete', 'Delete for good');
  expect([stored('recurring'), stored('recurringPayments')]).toEqual([[], []]);
  expect(stored('savingsGoals')).toMatchObject([
    { name: 'Trip', targetCents: 90_000, dayOfMonth: 28, savedCents: 0 },
  ]);
});

test('a payday from Settings shows on the Dashboard with what is due before it', async () => {
  await launch(ledgerWith(oneTimeBill('Vet', 7_000, '2027-01-19')));
  await tap('Settings', /^Paydays/, 'Add payday', 'Save', 'Back', 'Dashboard');
  hears('Next payday, Wed 20 Jan · $70.00 due before then');
});

test.each([
  ['at once', 0],
  ['after it has followed in the background', 1_000],
])('another tab shows a change %s', async (_when, waitMs) => {
  await launch(ledgerWith(plan('Shoes', 10_000, 4, { days: 14 }, TODAY)));
  await tap('Ledger');
  hears('Shoes, $100.00, Next 6 Jan');
  await tap('Calendar', /, Today/, 'Mark paid: Shoes, 6 Jan');
  fireEvent.press(control('Close'));
  if (waitMs > 0) {
    await pause(waitMs);
    expect(screen.getByLabelText('Shoes, $75.00, Next 20 Jan', { includeHiddenElements: true })).toBeTruthy();
  }
  fireEvent.press(control('Ledger'));
  hears('Shoes, $75.00, Next 20 Jan');
});
