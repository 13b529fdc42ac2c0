import { screen, within } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { dayPalette } from '../../src/theme/palettes';
import { control, doesNotSee, field, fill, hears, launch, pickDate, sees, stored, tap } from '../support/app';
import {
  card,
  ledgerOn,
  ledgerWith,
  oneTimeBill,
  payday,
  plan,
  recurring,
  withLimit,
  zeroPercent,
} from '../support/ledgers';

const billNextMonth = () => ledgerWith(withLimit(20_000), oneTimeBill('Vet', 15_000, '2027-02-10'));

async function askAbout(ledger, total, payments) {
  await launch(ledger);
  await tap('Afford', 'Other', 'Months');
  await fill({ Total: total, Payments: payments, 'Every (months)': '1' });
}

const barColours = (month) =>
  control(new RegExp(`^${month}:`))
    .findAllByType(Rect)
    .map(({ props }) => props.fill);

test('acceptance 4: next month goes red, with the earliest start', async () => {
  await askAbout(billNextMonth(), '240', '4');
  sees('February goes $10.00 over your limit');
  sees('Earliest start: 1 March');
  hears('February 2027: $150.00 already due, $60.00 for this purchase, $10.00 over your limit');
  expect(barColours('February 2027')).toEqual([dayPalette.chartOver, dayPalette.over]);
  expect(barColours('March 2027')).toEqual([dayPalette.text]);
});

test.each([
  [
    /^Start on 1 March/,
    '4 payments of $60.00 every month, $240.00 in all, the last on 1 June.',
    ['2027-03-01', 6_000, 4],
  ],
  [
    /^Lower the price to \$200.00/,
    'Tightest month: February, with $0.00 of your limit left.',
    ['2027-01-06', 5_000, 4],
  ],
  [/^Split into 5/, 'Tightest month: February, with $2.00 of your limit left.', ['2027-01-06', 4_800, 5]],
])(
  '%s makes it fit in one tap, and that plan is saved',
  async (way, sentence, [dueDate, amountCents, count]) => {
    await askAbout(billNextMonth(), '240', '4');
    await tap(way);
    sees('Fits');
    expect(screen.getByText(sentence, { exact: false })).toBeOnTheScreen();
    doesNotSee(/^(Start on|Lower the price|Split into)/);

    await tap('Save as debt');
    await fill({ Name: 'Desk' });
    await tap('Save', 'Back');
    const saved = stored('installments').slice(1);
    expect(saved).toHaveLength(count);
    expect(saved[0]).toMatchObject({ dueDate, amountCents });
    expect(field('Total')).toHaveDisplayValue('');
  },
);

test('when no start fits, it names the months and the limit it would take', async () => {
  await askAbout(ledgerWith(withLimit(20_000), card('Visa', 90_000, 16_000, 20)), '240', '4');
  sees('No start within a year fits');
  sees('January goes $20.00 over your limit');
  sees('2 more months go over');
  sees(/it would take a monthly limit of \$220.00/);
  doesNotSee(/^Start on/);
});

test('with no limit it shows totals and asks for one', async () => {
  await askAbout(ledgerWith(), '240', '4');
  doesNotSee('Fits');
  hears('January 2027: $0.00 already due, $60.00 for this purchase');
  await tap('Set a limit');
  await fill({ 'Monthly limit': '60' });
  await tap('Save');
  sees('Fits');
});

test('a price can be entered as "N payments of X"', async () => {
  await launch(billNextMonth());
  await tap('Afford', '12 months', 'Enter each payment instead');
  await fill({ 'Each payment': '45,83' });
  sees(/^12 payments of \$45.83 every month, \$549.96 in all/);
});

test('bad input gets its reason and no verdict', async () => {
  await askAbout(billNextMonth(), '240', '121');
  sees('Enter 1 to 120 payments.');
  doesNotSee(/^(Fits|Earliest start|Save as debt)/);
});

test('the prompts and the verdict take turns in one live region, and no old answer stays in it', async () => {
  await launch(billNextMonth());
  await tap('Afford');
  const region = screen.UNSAFE_getByProps({ role: 'status', 'aria-live': 'polite' });
  const says = (text) => expect(within(region).getByText(text)).toBeOnTheScreen();
  says('Enter a price');
  await fill({ Total: '4' });
  says('Fits');
  await fill({ Total: '4x' });
  says('No answer yet');
  doesNotSee(/^Fits$|payments of|Save as debt/);
  await fill({ Total: '400' });
  says('February goes $150.00 over your limit');
  await tap('Clear this purchase');
  says('Enter a price');
  doesNotSee(/over your limit|payments of|^Start on|Save as debt/);
});

test('a month opens to its payments, and coming back from one refreshes the answer', async () => {
  await askAbout(
    ledgerOn(
      '2026-12-01',
      withLimit(20_000),
      plan('Loan', 12_000, 2, { months: 1 }, '2026-12-15'),
      card('Visa', 9_000, 4_000, 20, true),
    ),
    '50',
    '1',
  );
  await tap(/^January 2027:/);
  sees('$210.00 of $200.00');
  hears('This purchase, $50.00, Wed 6 Jan · 1 of 1');
  hears('Visa, $40.00, Wed 20 Jan · Card, Estimated');
  await tap('Loan, $60.00, Tue 15 Dec 2026 · 1 of 2, Arrears, Overdue', 'Mark past as paid', 'Back');
  sees('Fits');
  sees('$150.00 of $200.00');
});

test('a yes hides nothing', async () => {
  const ledger = ledgerOn(
    '2026-12-01',
    withLimit(50_000),
    recurring('Power', 3_000, '2027-01-02'),
    card('Visa', 9_000, 4_000, 10, true),
    zeroPercent('Sofa', 10_000, '2027-01-20', '2027-02-20'),
    oneTimeBill('Tax', 90_000, '2027-06-01'),
    payday('2027-01-15', 'fortnightly'),
  );
  await askAbout(ledger, '100', '2');
  sees('Fits');
  sees('$30.00 is overdue.');
  sees(/^Visa needs its balance confirmed/);
  sees('June is over your limit even without this.');
  sees('Sofa: 0% ends on 20 February, with $100.00 left.');
  sees('$90.00 falls due before payday on Fri 15 Jan, this purchase included.');

  await pickDate('First payment', '2027-01-15');
  sees('$40.00 falls due before payday on Fri 15 Jan.');
});
