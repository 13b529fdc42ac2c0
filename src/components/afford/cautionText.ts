import type { Cautions } from '../../domain/afford/explain';
import { t } from '../../locales';
import type { Formats } from '../../locales/formats';
import type { IconName } from '../Icon';
import { KIND_ICONS } from '../rows/looks';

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
