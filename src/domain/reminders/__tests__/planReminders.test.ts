import { format } from 'date-fns/format';
import * as fc from 'fast-check';
import {
  anyLedger,
  card,
  goal,
  ledgerOn,
  ledgerWith,
  oneTimeBill,
  payday,
  recurring,
  TODAY,
  zeroPercent,
} from '../../../../tests/support/ledgers';
import { inTimeZone } from '../../../../tests/support/timeZone';
import { updateSettings } from '../../changes/settings';
import { plusDays } from '../../dates/day';
import { dayOfDate } from '../../dates/instant';
import { openDeadlines } from '../../debts/deadlines';
import { itemsBetween, openMonthBook } from '../../months/monthBook';
import { settle } from '../../schedules/settle';
import { planReminders } from '../planReminders';

const planned = (ledger, time = '07:00') =>
  Object.fromEntries(
    planReminders(ledger, new Date(`${TODAY}T${time}:00`)).map(({ at, counts }) => [
      format(at, 'd MMM'),
      Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0)),
    ]),
  );

it('is silent when nothing is due, and about savings goals', () => {
  expect(planned(ledgerWith(oneTimeBill('Later', 100, '2027-01-20'), goal('Trip', 900, 100, 10)))).toEqual(
    {},
  );
});

it('turns an unpaid payment overdue on the days after', () => {
  expect(
    planned(ledgerWith(oneTimeBill('Vet', 100, '2027-01-17'), recurring('Gas', 100, '2027-01-18'))),
  ).toEqual({ '17 Jan': { due: 1 }, '18 Jan': { due: 1, overdue: 1 }, '19 Jan': { overdue: 2 } });
});

it('mentions auto-pay and subscriptions on their day and never as overdue', () => {
  const ledger = ledgerWith(
    oneTimeBill('Vet', 100, '2027-01-08', { autoPay: true }),
    recurring('Music', 100, '2027-01-09', { type: 'subscription' }),
  );
  expect(planned(ledger)).toEqual({ '8 Jan': { automatic: 1 }, '9 Jan': { automatic: 1 } });
});

it('never calls an estimated card payment overdue', () => {
  expect(planned(ledgerOn('2026-12-20', card('Visa', 900, 100, 10, true)))).toEqual({ '10 Jan': { due: 1 } });
});

it('counts a 0% deadline from 30 days before it', () => {
  expect(planned(ledgerWith(zeroPercent('Sofa', 900, '2027-01-25', '2027-02-17')))).toEqual({
    '18 Jan': { deadlines: 1 },
    '19 Jan': { deadlines: 1 },
  });
});

it('drops a 0% deadline on the day that auto-pay clears it', () => {
  expect(
    planned(ledgerWith(zeroPercent('Sofa', 900, '2027-01-07', '2027-01-30', { autoPay: true }))),
  ).toEqual({
    '6 Jan': { deadlines: 1 },
    '7 Jan': { automatic: 1 },
  });
});

it("starts tomorrow once today's time has come", () => {
  const ledger = ledgerWith(payday(TODAY, 'fortnightly'));
  expect(planned(ledger, '07:59')).toEqual({ '6 Jan': { paydays: 1 } });
  expect(planned(ledger, '08:00')).toEqual({ '20 Jan': { paydays: 1 } });
});

it('agrees with opening the app on each of the 14 days', () => {
  fc.assert(
    fc.property(anyLedger, fc.nat(60), (ledger, wait) => {
      const first = plusDays(TODAY, wait);
      const plan = planReminders(ledger, new Date(`${first}T07:00:00`));
      for (let day = first; day < plusDays(first, 14); day = plusDays(day, 1)) {
        const book = openMonthBook(settle(ledger, day), day);
        const {
          due = 0,
          overdue = 0,
          deadlines = 0,
        } = plan.find(({ at }) => dayOfDate(at) === day)?.counts ?? {};
        expect({ due, overdue, deadlines }).toEqual({
          due: itemsBetween(book, day, day).filter((it) => it.state === 'open' && it.source !== 'goal')
            .length,
          overdue: book.overdue().length,
          deadlines: openDeadlines(book.ledger, day).filter((it) => it.daysLeft >= 0 && it.daysLeft <= 30)
            .length,
        });
      }
    }),
  );
});

describe.each([
  ['America/Los_Angeles', '2027-03-13', '08:00', ['03-13T16:00', '03-14T15:00', '03-15T15:00']],
  ['America/Los_Angeles', '2027-03-13', '02:30', ['03-13T10:30', '03-14T10:30', '03-15T09:30']],
  ['Pacific/Auckland', '2027-04-03', '08:00', ['04-02T19:00', '04-03T20:00', '04-04T20:00']],
])('in %s from %s', (zone, today, reminderTime, inUtc) => {
  inTimeZone(zone);

  it(`keeps to ${reminderTime} across the clock change`, () => {
    const ledger = ledgerOn(today, oneTimeBill('Vet', 100, today), updateSettings({ reminderTime }));
    const plan = planReminders(ledger, new Date(`${today}T00:30:00`));
    expect(plan).toHaveLength(14);
    expect(plan.slice(0, 3).map(({ at }) => at.toISOString().slice(5, 16))).toEqual(inUtc);
  });
});
