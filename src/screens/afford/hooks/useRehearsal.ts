import { useEffect, useEffectEvent } from 'react';
import { verdictText } from '../../../components/afford/verdictText';
import { answerAfford } from '../../../domain/afford/checkAfford';
import { readProposal } from '../../../domain/forms/affordForm';
import { blankDebtFields } from '../../../domain/forms/debtForm';
import { maxAmountCents } from '../../../domain/money/currencies';
import type { MonthBook } from '../../../domain/months/monthBook';
import type { Formats } from '../../../locales/formats';

const SMALL_PRICE_CENTS = 100;

/** Checks a small and a huge price unseen, so that the first digit does not wait for code that has never run. */
export function useRehearsal(book: MonthBook, formats: Formats): void {
  const rehearse = useEffectEvent(() => {
    for (const cents of [SMALL_PRICE_CENTS, maxAmountCents(formats.currency)]) {
      const fields = { ...blankDebtFields('bnpl', formats.today), amount: formats.typedMoney(cents) };
      const { value: proposal } = readProposal(fields, formats);
      if (proposal) verdictText({ book, proposal, answer: answerAfford(book, proposal) }, formats);
    }
  });
  useEffect(() => rehearse(), []);
}
