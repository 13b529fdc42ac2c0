import type { ReactElement } from 'react';
import { Touchable } from '../../../components/primitives/Touchable';
import { Icon } from '../../../components/Icon';
import { Words } from '../../../components/Words';
import type { AffordAnswer } from '../../../domain/afford/checkAfford';
import { withFirstDate } from '../../../domain/forms/affordForm';
import type { DebtFields } from '../../../domain/forms/debtForm';
import { splitEvenly, sumCents } from '../../../domain/money/sums';
import type { FieldSet } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import type { Formats } from '../../../locales/formats';
import { BORDER, layout, TOUCH_TARGET } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/usePalette';

interface Way {
  title: string;
  detail: string;
  values(): Partial<DebtFields>;
}

function waysToFit(fields: DebtFields, answer: AffordAnswer, formats: Formats): Way[] {
  const { earliestStart, largestAmountCents, fewestPayments, overMonths, payments } = answer;
  if (overMonths.length === 0) return [];
  const { money, typedMoney, day, today } = formats;
  const totalCents = sumCents(payments);
  const ways: Way[] = [];
  if (earliestStart) {
    ways.push({
      title: t('afford.ways.start', { date: day(earliestStart) }),
      detail: t('afford.ways.samePayments'),
      values: () => withFirstDate(fields, earliestStart, formats),
    });
  }
  if (largestAmountCents) {
    ways.push({
      // Odd cents on the first payment can make a slightly higher, evenly split price the one that fits.
      title: t(largestAmountCents < totalCents ? 'afford.ways.lower' : 'afford.ways.evenOut', {
        amount: money(largestAmountCents),
      }),
      detail:
        fields.firstDate === today
          ? t('afford.ways.fromToday')
          : t('afford.ways.from', { date: day(fields.firstDate) }),
      values: () => ({ amount: typedMoney(largestAmountCents), amountIs: 'total' }),
    });
  }
  if (fewestPayments) {
    ways.push({
      title: t('afford.ways.split', { payments: fewestPayments }),
      detail: t('afford.ways.aboutEach', {
        amount: money(splitEvenly(totalCents, fewestPayments).eachCents),
      }),
      values: () => ({ amount: typedMoney(totalCents), amountIs: 'total', count: String(fewestPayments) }),
    });
  }
  return ways;
}

const useStyles = paletteStyles(({ card, border }) => ({
  way: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 16,
    borderWidth: BORDER,
    borderColor: border,
    backgroundColor: card,
  },
}));

export function WaysToFit({
  form,
  answer,
}: {
  form: FieldSet<DebtFields>;
  answer: AffordAnswer;
}): ReactElement[] {
  const styles = useStyles();
  return waysToFit(form.fields, answer, useFormats()).map(({ title, detail, values }, index) => (
    <Touchable key={index} onPress={() => form.set(values())} style={[layout.row, styles.way]}>
      <Words variant="strong" style={layout.fill}>
        {title}{' '}
        <Words variant="small" tone="muted">
          {detail}
        </Words>
      </Words>
      <Icon name="arrow-right" size={20} />
    </Touchable>
  ));
}
