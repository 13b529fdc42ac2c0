import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Linking } from 'react-native';
import { updateSettings } from '../../src/domain/changes/settings';
import { control, launch, pause, sees, setAppState, setClock, stored, tap } from '../support/app';
import { ledgerWith, oneTimeBill, payday, TODAY, zeroPercent } from '../support/ledgers';
import { notifications, phone } from '../support/phone';

const on = updateSettings({ reminderOn: true });

async function reminders() {
  await pause(1_000);
  return phone.scheduled.map(({ at, body }) => `${format(at, 'd MMM HH:mm')} ${body}`);
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 9: no notification on a morning with nothing to say', async () => {
  await launch(ledgerWith(oneTimeBill('Vet', 4_000, '2027-01-19')));
  await tap('Settings', 'Morning reminder');
  expect(control('Morning reminder')).toBeChecked();
  expect(await reminders()).toEqual(['19 Jan 08:00 1 due', '20 Jan 08:00 1 overdue']);
});

test('one notification a day lists counts, and no name or amount', async () => {
  await launch(
    ledgerWith(
      on,
      oneTimeBill('Vet', 4_000, '2027-01-07'),
      oneTimeBill('Dentist', 4_000, '2027-01-07'),
      oneTimeBill('Gym', 4_000, '2027-01-07', { autoPay: true }),
      zeroPercent('Sofa', 90_000, '2027-01-02', '2027-01-30'),
      payday('2027-01-07', 'once'),
    ),
  );
  expect(await reminders()).toHaveLength(14);
  expect(phone.scheduled[0]).toEqual({
    at: new Date('2027-01-07T08:00:00'),
    title: 'Today in your ledger',
    body: '2 due, 1 due on auto-pay, 1 overdue, 1 plan near its 0% deadline, payday',
  });
});

test('marking paid shows first, and the reminders follow, even if the app is left at once', async () => {
  await launch(ledgerWith(on, oneTimeBill('Vet', 4_000, '2027-01-05')));
  expect(await reminders()).toHaveLength(14);
  await tap(/^Mark paid/);
  sees(/marked paid/);
  expect(phone.scheduled).toHaveLength(14);
  await setAppState('background');
  expect(phone.scheduled).toEqual([]);
});

test('coming back days later extends the 14 days', async () => {
  await launch(ledgerWith(on, payday('2027-01-25', 'once')));
  expect(await reminders()).toEqual([]);
  await setAppState('background');
  setClock('2027-01-15');
  await setAppState('active');
  expect(await reminders()).toEqual(['25 Jan 08:00 Payday']);
});

test('onboarding starts off at 08:00 and takes another time; switching off cancels', async () => {
  await launch(ledgerWith(updateSettings({ onboarded: false }), payday('2027-01-08', 'once')));
  expect(control('Morning reminder')).not.toBeChecked();
  sees('08:00');
  await tap('Morning reminder', 'Reminder time');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(`${TODAY}T06:45:00`));
  await tap('Done', 'Get started');
  expect(await reminders()).toEqual(['8 Jan 06:45 Payday']);
  await tap('Settings', 'Morning reminder');
  expect(await reminders()).toEqual([]);
});

test('a refused permission leaves the toggle off and explains', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.allowsNotifications = false;
  await launch(ledgerWith());
  await tap('Settings', 'Morning reminder');
  sees(/does not allow notifications/);
  await tap('Open phone settings');
  expect(openSettings).toHaveBeenCalled();
  expect(control('Morning reminder')).not.toBeChecked();
});

test('a permission taken away later turns the toggle off and explains', async () => {
  await launch(ledgerWith(on, payday('2027-01-08', 'once')));
  await setAppState('background');
  phone.allowsNotifications = false;
  await setAppState('active');
  expect(await reminders()).toEqual([]);
  sees('Reminders are off');
  expect(stored('settings')[0].reminderOn).toBe(0);
});

test('a failure to schedule is shown, and tried again on the next open', async () => {
  jest.spyOn(notifications, 'scheduleNotificationAsync').mockRejectedValueOnce(new Error('busy'));
  await launch(ledgerWith(on, payday('2027-01-08', 'once')));
  expect(await reminders()).toEqual([]);
  sees(/^Reminders could not be set/);
  await setAppState('active');
  expect(await reminders()).toEqual(['8 Jan 08:00 Payday']);
});
