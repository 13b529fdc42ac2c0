import { type AffordAnswer, totalOf } from '../../domain/afford/checkAfford';
import { tightestMonth } from '../../domain/afford/explain';
import type { Proposal } from '../../domain/afford/proposal';
import { sumCents } from '../../domain/money/sums';
import type { MonthBook } from '../../domain/months/monthBook';
import type { Payment } from '../../domain/schedules/buildSchedule';
import { t } from '../../locales';
import { type Formats, intervalText } from '../../locales/formats';

export interface VerdictText {
  overLines?: string[];
  headline: string;
  fits?: boolean;
  sentence: string;
  needsLimit: boolean;
}

interface Tested {
  book: MonthBook;
  proposal: Proposal;
  answer: AffordAnswer;
  /** A plan that is already running cannot start later. */
  hasStarted?: boolean;
}

const OVER_MONTHS_NAMED = 3;

/** "4 payments of $80.00 every month, the last on 1 June." It never rounds. */
function planSentence(proposal: Proposal, payments: Payment[], { money, day }: Formats): string {
  const [first, second] = payments;
  const last = payments.at(-1);
  if (!first || !last) return '';
  if (!second) return t('afford.plan.single', { amount: money(first.amountCents), date: day(first.dueDate) });
  const values = {
    payments: payments.length,
    others: payments.length - 1,
    first: money(first.amountCents),
    each: money(second.amountCents),
    total: money(sumCents(payments)),
    last: day(last.dueDate),
  };
  if ('payments' in proposal) return t('afford.plan.listed', values);
  const shape = first.amountCents === second.amountCents ? 'even' : 'oddFirst';
  return t(`afford.plan.${shape}`, { ...values, interval: intervalText(proposal.interval) });
}

function overLines(
  { months, overMonths }: AffordAnswer,
  limitCents: number,
  { money, month }: Formats,
): string[] {
  const lines = months
    .filter((total) => overMonths.includes(total.month))
    .slice(0, overMonths.length > OVER_MONTHS_NAMED ? OVER_MONTHS_NAMED - 1 : undefined)
    .map((total) =>
      t('afford.over', { month: month(total.month), amount: money(totalOf(total) - limitCents) }),
    );
  const unnamed = overMonths.length - lines.length;
  return unnamed > 0 ? [...lines, t('afford.moreOver', { count: unnamed })] : lines;
}

export function verdictText({ book, proposal, answer, hasStarted }: Tested, formats: Formats): VerdictText {
  const { money, month, day } = formats;
  const { verdict, earliestStart } = answer;
  const limitCents = book.ledger.settings.monthlyLimitCents ?? 0;
  const outcome = hasStarted && (verdict === 'later' || verdict === 'never') ? 'over' : verdict;
  const lead = hasStarted
    ? t('afford.plan.fromThisMonth')
    : outcome === 'later' && t('afford.plan.asEntered');
  const tightest = outcome !== 'later' && tightestMonth(answer);
  const reason =
    tightest &&
    t(`afford.reason.${outcome}`, {
      month: month(tightest.month),
      total: money(totalOf(tightest)),
      left: money(limitCents - totalOf(tightest)),
    });
  return {
    overLines: overLines(answer, limitCents, formats),
    headline: t(`afford.headline.${outcome}`, { date: earliestStart && day(earliestStart) }),
    fits: verdict === 'fits',
    sentence: [lead, planSentence(proposal, answer.payments, formats), reason].filter(Boolean).join(' '),
    needsLimit: verdict === 'no_limit',
  };
}

/** Stands in the verdict's place until the fields give a plan. */
export function promptText(awaited: 'price' | 'fields', { verdict }: AffordAnswer): VerdictText {
  return {
    headline: t(`afford.prompt.${awaited}.headline`),
    sentence: t(`afford.prompt.${awaited}.sentence`),
    needsLimit: verdict === 'no_limit',
  };
}
