import type { Moment } from '../changes/change';
import { deleteDebt, type PlanDraft, sameTerms, saveDebt } from '../changes/debts';
import { type RebuildLosses, rebuildLosses } from '../changes/rebuildSchedule';
import { type Day, monthOf } from '../dates/day';
import { instantOnDay } from '../dates/instant';
import { debtById } from '../debts/debtById';
import type { Installment } from '../ledger/records';
import { type MonthBook, openMonthBook } from '../months/monthBook';
import { followsTerms, intervalOf } from '../schedules/buildSchedule';
import { isArrearsIn, paymentCount, scheduleOf } from '../schedules/installments';
import { settle } from '../schedules/settle';
import type { Proposal } from './proposal';

export interface PlanPreview {
  /** The schedule as saving would leave it. */
  schedule: Installment[];
  /** The part of it that weighs on this month or later; null when none does. */
  proposal: Proposal | null;
  /** What saving would discard; null when the schedule is not rebuilt. */
  losses: RebuildLosses | null;
}

function previewMoment(today: Day): Moment {
  let count = 0;
  return { today, now: instantOnDay(today), newId: () => `preview-${count++}` };
}

/** The months without one debt, so that editing it does not count it twice. */
export function bookWithout(book: MonthBook, debtId: string): MonthBook {
  const { ledger, today } = book;
  return debtById(ledger, debtId)
    ? openMonthBook(deleteDebt(debtId)(ledger, previewMoment(today)), today)
    : book;
}

/** Runs the real save on a ledger of this debt alone, so that what is shown and tested is what gets stored. */
export function previewPlan({ ledger, today }: MonthBook, debtId: string, draft: PlanDraft): PlanPreview {
  const { terms } = draft;
  const old = debtById(ledger, debtId);
  const oldSchedule = scheduleOf(ledger, debtId);
  const save = saveDebt(debtId, { name: '', lender: null, notes: null, deferredRatePct: null, ...draft });
  const saved = settle(
    save({ ...ledger, debts: old ? [old] : [], installments: oldSchedule }, previewMoment(today)),
    today,
  );
  const schedule = scheduleOf(saved, debtId);

  const isArrears = isArrearsIn(monthOf(today));
  const payments = schedule.filter((row) =>
    monthOf(row.dueDate) < monthOf(today) ? isArrears(row) : row.status !== 'skipped',
  );
  const isEvenSplit =
    terms.kind !== 'deferred_interest' && terms.startDate >= today && followsTerms(payments, terms);
  const proposal = isEvenSplit
    ? {
        amountCents: terms.principalCents,
        count: payments.length,
        interval: intervalOf(terms),
        firstDate: terms.startDate,
      }
    : { payments };

  return {
    schedule,
    proposal: payments.length > 0 ? proposal : null,
    losses:
      old && !sameTerms(old, terms) ? rebuildLosses(old, oldSchedule, paymentCount(saved, debtId)) : null,
  };
}
