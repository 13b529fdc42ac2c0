import { type AffordAnswer, totalOf } from '../../domain/afford/checkAfford';
import type { Cautions } from '../../domain/afford/explain';
import type { Proposal } from '../../domain/afford/proposal';
import { sumCents } from '../../domain/money/sums';
import type { Payment } from '../../domain/schedules/buildSchedule';
import { t } from '../../locales';
import { type Formats, intervalText } from '../../locales/formats';
import type { IconName } from '../Icon';
import { KIND_ICONS } from '../rows/looks';

const OVER_MONTHS_NAMED = 3;

/** "4 payments of $80.00 every month, the last on 1 June." It never rounds. */
export function planSentence(proposal: Proposal, payments: Payment[], { money, day }: Formats): string {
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

export function overLines(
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

export function cautionLines(cautions: Cautions, formats: Formats): { icon: IconName; text: string }[] {
  const { overdueCents, staleCards, monthsAlreadyOver, nearDeadlines, beforePayday } = cautions;
  const { money, month, day, weekday } = formats;
  const [staleCard] = staleCards;
  const [overMonth] = monthsAlreadyOver;
  const [deadline] = nearDeadlines;
  const andMore = (text: string, all: unknown[]): string =>
    all.length > 1 ? t('afford.cautions.andMore', { text, others: all.length - 1 }) : text;
  const lines: [IconName, string | false | null | undefined][] = [
    [
      'clock-alert-outline',
      overdueCents > 0 && t('afford.cautions.overdue', { amount: money(overdueCents) }),
    ],
    [
      KIND_ICONS.card,
      staleCard && andMore(t('afford.cautions.staleCard', { name: staleCard.card.name }), staleCards),
    ],
    [
      'chart-bar',
      overMonth && andMore(t('afford.cautions.alreadyOver', { month: month(overMonth) }), monthsAlreadyOver),
    ],
    [
      KIND_ICONS.deferred_interest,
      deadline &&
        andMore(
          t(deadline.urgency === 'ended' ? 'afford.cautions.deadlineEnded' : 'afford.cautions.deadline', {
            name: deadline.debt.name,
            date: day(deadline.date),
            amount: money(deadline.balanceCents),
          }),
          nearDeadlines,
        ),
    ],
    [
      KIND_ICONS.payday,
      beforePayday &&
        t(beforePayday.includesPurchase ? 'afford.cautions.paydayWithPurchase' : 'afford.cautions.payday', {
          amount: money(beforePayday.cents),
          date: weekday(beforePayday.date),
        }),
    ],
  ];
  return lines.flatMap(([icon, text]) => (text ? [{ icon, text }] : []));
}
