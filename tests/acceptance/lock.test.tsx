import { act, screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/domain/changes/settings';
import {
  control,
  doesNotSee,
  field,
  fill,
  launch,
  pause,
  sees,
  setAppState,
  stored,
  tap,
} from '../support/app';
import { ledgerWith, oneTimeBill, TODAY } from '../support/ledgers';
import { onAndroid, phone } from '../support/phone';
import { shareText } from '../support/shareSheet';

const locked = () => ledgerWith(updateSettings({ lockOn: true }), oneTimeBill('Vet', 4_321, TODAY));
const isLockStored = () => stored('settings')[0].lockOn === 1;

function showsNoAmount() {
  doesNotSee(/43\.21/);
  expect(screen.queryAllByLabelText(/43\.21/)).toHaveLength(0);
}

async function leaveAndReturn(awayMs = 0) {
  await setAppState('background');
  await pause(awayMs);
  await setAppState('active');
}

/** Keeps a prompt or picker open until the returned function answers it. */
function keepOpen(name) {
  let resolve;
  phone[name] = new Promise((settle) => (resolve = settle));
  return async (answer) => {
    phone[name] = answer;
    await act(async () => resolve(answer));
    await pause();
  };
}

test('acceptance 11: reopening shows the lock screen until the phone has authenticated', async () => {
  await launch(locked());
  sees(/43\.21/);
  const answer = keepOpen('promptAnswer');
  await leaveAndReturn();
  sees('Locked');
  showsNoAmount();
  await answer('success');
  doesNotSee('Locked');
  sees(/43\.21/);
});

test.each(['user_cancel', 'lockout', 'not_enrolled'])(
  'at launch, a prompt that ends in %s leaves the ledger unrendered and does not ask again by itself',
  async (error) => {
    const answer = keepOpen('promptAnswer');
    await launch(locked());
    await setAppState('inactive');
    await answer(error);
    await setAppState('active');
    sees('Locked');
    expect(screen.queryAllByText(/Vet|43\.21/, { includeHiddenElements: true })).toHaveLength(0);
    expect(phone.prompts).toHaveLength(1);

    phone.promptAnswer = 'success';
    await tap('Unlock');
    sees(/43\.21/);
  },
);

test('the app switcher shows nothing, and coming straight back from it does not ask', async () => {
  await launch(locked());
  expect(phone.isHiddenFromSwitcher).toBe(true);
  await setAppState('inactive');
  showsNoAmount();
  await setAppState('active');
  sees(/43\.21/);
  expect(phone.prompts).toHaveLength(1);
});

test('an answer that arrives after the user has left again opens nothing', async () => {
  const answer = keepOpen('promptAnswer');
  await launch(locked());
  await setAppState('background');
  await answer('success');
  phone.promptAnswer = 'user_cancel';
  await setAppState('active');
  sees('Locked');
});

test('a half-filled form and its dialog are hidden by the lock and survive it', async () => {
  await launch(locked());
  await tap('Ledger', 'Add debt', /^Pay later,/);
  await fill({ Name: 'Coat', Total: '80' });
  await tap('Back');
  phone.promptAnswer = 'user_cancel';
  await leaveAndReturn();
  doesNotSee('Discard your changes?');
  expect(screen.queryByLabelText('Total')).toBeNull();

  phone.promptAnswer = 'success';
  await tap('Unlock', 'Keep editing');
  expect(field('Name')).toHaveDisplayValue('Coat');
});

test('a share waits behind the lock', async () => {
  phone.promptAnswer = 'user_cancel';
  await launch(locked());
  await act(async () => shareText('Total 120.00, 4 payments, first due 3 Oct'));
  doesNotSee(/120\.00/);
  phone.promptAnswer = 'success';
  await tap('Unlock');
  sees('Check what we read');
});

test('a phone with only a PIN can switch it on; switching it off needs authentication', async () => {
  await launch(ledgerWith());
  await leaveAndReturn();
  expect(phone.prompts).toEqual([]);
  await tap('Settings', 'App lock');
  expect(isLockStored()).toBe(true);
  expect(phone.prompts).toEqual(['Switch on the app lock']);

  phone.promptAnswer = 'user_cancel';
  await tap('App lock');
  expect(control('App lock')).toBeChecked();
  phone.promptAnswer = 'success';
  await tap('App lock');
  expect(isLockStored()).toBe(false);
  expect(phone.isHiddenFromSwitcher).toBe(false);
});

test('a phone with no screen lock cannot switch it on, and is told why', async () => {
  phone.securityLevel = 0;
  await launch(ledgerWith());
  await tap('Settings', 'App lock');
  sees('This phone has no screen lock');
  expect(isLockStored()).toBe(false);
});

test("removing the phone's screen lock switches the app lock off, with a notice", async () => {
  phone.securityLevel = 0;
  await launch(locked());
  sees('The app lock is off');
  expect(isLockStored()).toBe(false);
  await tap('OK');
  sees(/43\.21/);
});

describe('on Android, where its own prompts and pickers put the app in the background', () => {
  onAndroid();

  test.each([
    ['success', 'before'],
    ['success', 'after'],
    ['user_cancel', 'before'],
    ['user_cancel', 'after'],
  ])('a slow PIN screen that answers %s %s the app returns asks once', async (result, order) => {
    const answer = keepOpen('promptAnswer');
    await launch(locked());
    await setAppState('background');
    await pause(90_000);
    if (order === 'before') await answer(result);
    await setAppState('active');
    if (order === 'after') await answer(result);
    sees(result === 'success' ? /43\.21/ : 'Locked');
    expect(phone.prompts).toHaveLength(1);
  });

  test.each([
    [30_000, 'No backup yet'],
    [61_000, 'Locked'],
  ])('after %i ms in the folder picker it shows "%s"', async (awayMs, text) => {
    await launch(locked());
    phone.promptAnswer = 'user_cancel';
    const pick = keepOpen('pickedFolder');
    await tap('Settings', /^Backup,/, /^Choose a folder/);
    await leaveAndReturn(awayMs);
    await pick(null);
    sees(text);
  });

  test('leaving for any other reason locks at once', async () => {
    await launch(locked());
    phone.promptAnswer = 'user_cancel';
    await leaveAndReturn();
    sees('Locked');
    showsNoAmount();
  });
});
