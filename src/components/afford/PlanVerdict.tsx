import { type ReactElement, type ReactNode, useMemo } from 'react';
import { answerAfford } from '../../domain/afford/checkAfford';
import type { Proposal } from '../../domain/afford/proposal';
import type { MonthBook } from '../../domain/months/monthBook';
import { AnswerCard } from '../Card';
import { Cautions } from './Cautions';
import { Verdict } from './Verdict';

interface Props {
  book: MonthBook;
  proposal: Proposal;
  hasStarted?: boolean;
  /** Goes between the verdict and its cautions. */
  children?: ReactNode;
}

/** The verdict alone, for a plan that is being entered or imported. */
export function PlanVerdict({ book, proposal, hasStarted, children }: Props): ReactElement {
  const answer = useMemo(() => answerAfford(book, proposal), [book, proposal]);
  return (
    <AnswerCard>
      <Verdict {...{ book, proposal, answer, hasStarted }} />
      {children}
      <Cautions book={book} answer={answer} />
    </AnswerCard>
  );
}
