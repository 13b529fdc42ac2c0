import { type ReactElement, type ReactNode, useMemo } from 'react';
import { answerAfford } from '../../domain/afford/checkAfford';
import type { Proposal } from '../../domain/afford/proposal';
import type { MonthBook } from '../../domain/months/monthBook';
import { useFormats } from '../../hooks/useFormats';
import { AnswerCard } from '../Card';
import { Cautions } from './Cautions';
import { Verdict } from './Verdict';
import { verdictText } from './verdictText';

interface Props {
  book: MonthBook;
  proposal: Proposal;
  hasStarted?: boolean;
  /** Goes between the verdict and its cautions. */
  children?: ReactNode;
}

/** The verdict alone, for a plan that is being entered or imported. */
export function PlanVerdict({ book, proposal, hasStarted, children }: Props): ReactElement {
  const formats = useFormats();
  const answer = useMemo(() => answerAfford(book, proposal), [book, proposal]);
  return (
    <AnswerCard>
      <Verdict {...verdictText({ book, proposal, answer, hasStarted }, formats)} />
      {children}
      <Cautions book={book} answer={answer} />
    </AnswerCard>
  );
}
