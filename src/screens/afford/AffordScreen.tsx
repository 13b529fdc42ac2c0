import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Cautions } from '../../components/afford/Cautions';
import { Verdict } from '../../components/afford/Verdict';
import { promptText, verdictText } from '../../components/afford/verdictText';
import { PillButton } from '../../components/buttons/PillButton';
import { AnswerCard } from '../../components/Card';
import { NextFrame } from '../../components/NextFrame';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useFormats } from '../../hooks/useFormats';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../locales';
import { MonthsCard } from './components/MonthsCard';
import { ClearButton, SaveAsDebtButton } from './components/PurchaseActions';
import { PurchaseInputs } from './components/PurchaseInputs';
import { WaysToFit } from './components/WaysToFit';
import { usePurchase } from './hooks/usePurchase';

/** Apart from the frame, which a keystroke need not draw again. */
function PurchaseCheck(): ReactElement {
  const formats = useFormats();
  const { form, checked } = usePurchase();
  const { book, proposal, answer } = checked;
  // The verdict answers each keystroke and the chart follows, but it never shows an older ledger.
  const settled = useSettled(checked);
  const charted = settled.book === book ? settled : checked;
  const text = proposal
    ? verdictText({ book, proposal, answer }, formats)
    : promptText(form.fields.amount === '' ? 'price' : 'fields', answer);

  return (
    <>
      <PurchaseInputs form={form} isListed={proposal !== null && 'payments' in proposal} />
      <AnswerCard>
        {/* The prompt stands in the verdict's place, since a screen reader announces only changes to a region. */}
        <Verdict {...text} />
        {proposal && (
          <NextFrame>
            <WaysToFit form={form} answer={answer} />
            <Cautions book={book} answer={answer} />
          </NextFrame>
        )}
      </AnswerCard>
      <MonthsCard checked={charted} />
      {proposal && (
        <NextFrame>
          <SaveAsDebtButton />
        </NextFrame>
      )}
    </>
  );
}

export function AffordScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame title={t('afford.title')} action={<ClearButton />}>
      <PurchaseCheck />
      <PillButton label={t('reading.paste')} look="plain" onPress={() => navigation.navigate('Paste')} />
    </ScreenFrame>
  );
}
