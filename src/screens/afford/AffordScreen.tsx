import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Verdict } from '../../components/afford/Verdict';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { AnswerCard } from '../../components/Card';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Words } from '../../components/Words';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../locales';
import { clearPurchase, useAffordStore } from '../../stores/affordStore';
import { MonthsCard } from './components/MonthsCard';
import { PurchaseInputs } from './components/PurchaseInputs';
import { WaysToFit } from './components/WaysToFit';
import { usePurchase } from './hooks/usePurchase';

/** Apart from the frame, which a keystroke need not draw again. */
function PurchaseCheck(): ReactElement {
  const navigation = useNavigation();
  const { form, checked } = usePurchase();
  const { book, proposal, answer } = checked;
  const { fields } = form;
  // The verdict answers each keystroke and the chart follows, but it never shows an older ledger.
  const settled = useSettled(checked);
  const charted = settled.book === book ? settled : checked;
  const hasLimit = book.ledger.settings.monthlyLimitCents !== null;

  return (
    <>
      <PurchaseInputs form={form} isListed={proposal !== null && 'payments' in proposal} />
      <AnswerCard>
        {' '}
        {proposal ? (
          <Verdict book={book} proposal={proposal} answer={answer}>
            <WaysToFit form={form} answer={answer} />
          </Verdict>
        ) : (
          <>
            <Words>{t(fields.amount === '' ? 'afford.enterPrice' : 'afford.completeFields')}</Words>
            {!hasLimit && (
              <PillButton label={t('afford.setLimit')} onPress={() => navigation.navigate('Limit')} />
            )}
          </>
        )}{' '}
      </AnswerCard>
      <MonthsCard checked={charted} />
      {proposal && (
        <PillButton
          label={t('afford.saveAsDebt')}
          onPress={() => navigation.navigate('DebtForm', { kind: fields.kind, fields, isFromAfford: true })}
        />
      )}
    </>
  );
}

function ClearButton(): ReactElement | null {
  const hasPrice = useAffordStore(({ fields }) => fields.amount !== '');
  return hasPrice ? <IconButton icon="eraser" label={t('afford.clear')} onPress={clearPurchase} /> : null;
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
