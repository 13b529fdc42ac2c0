import { screen } from '@testing-library/react-native';
import { TABLE_NAMES } from '../../src/database/tables';
import { currentLedger } from '../../src/stores/ledgerStore';
import { fill, launch, sees, stored, tap } from '../support/app';
import { fixture } from '../support/backups';
import { card, ledgerWith, plan, TODAY, withLimit } from '../support/ledgers';
import { phone } from '../support/phone';
import { disk } from '../support/sqlite';

const everything = () => ({
  database: TABLE_NAMES.map(stored),
  ledger: currentLedger(),
  words: screen
    .getAllByText(/./)
    .map(({ children }) => children.filter((child) => typeof child === 'string')),
});

const ACTIONS = {
  async save() {
    await tap('Ledger', 'Add debt', /^Pay later,/);
    await fill({ Name: 'Coat', Total: '80' });
    return ['Save'];
  },
  async edit() {
    await tap('Ledger', /^Shoes,/, 'Edit');
    await fill({ Name: 'Boots', Payments: '6' });
    return ['Save'];
  },
  async restore() {
    phone.pickedFile = fixture('v1-plain.json');
    await tap('Settings', /^Restore a backup,/);
    return ['Choose a backup file', 'Replace all data'];
  },
  async erase() {
    await tap('Settings');
    return ['Erase all data', 'Erase everything'];
  },
};

test.each(Object.keys(ACTIONS))('a failure at each statement of one %s changes nothing', async (action) => {
  await launch(
    ledgerWith(withLimit(90_000), plan('Shoes', 10_000, 4, { days: 14 }, TODAY), card('Visa', 900, 100, 20)),
  );
  const taps = await ACTIONS[action]();
  const before = everything();

  // The first statement, then the second, and so on until COMMIT itself has failed.
  let failed;
  for (let position = 1; failed !== 'COMMIT'; position++) {
    disk.statements = [];
    disk.failWhen = () => disk.statements.length === position;
    await tap(...taps);
    failed = disk.statements[position - 1];
    sees(/^That could not be saved, so nothing was changed/);
    await tap('OK');
    expect({ failed, ...everything() }).toEqual({ failed, ...before });
  }
  expect(disk.statements.length).toBeGreaterThan(4);

  disk.failWhen = () => false;
  await tap(...taps);
  expect(everything().database).not.toEqual(before.database);
});
