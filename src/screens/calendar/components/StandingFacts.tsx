import type { ReactElement } from 'react';
import { Fact } from '../../../components/rows/Fact';
import type { MonthStanding } from '../../../domain/months/standing';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';

interface Props extends MonthStanding {
  /** It stops at a day, so later payments may still use up what is left. */
  isToDate?: boolean;
}

export function StandingFacts({ dueCents, paidCents, limitCents, isToDate }: Props): ReactElement {
  const { money } = useFormats();
  const isOver = dueCents > (limitCents ?? Infinity);
  return (
    <>
      <Fact label={t('daily.markers.due')} value={money(dueCents)} />
      <Fact label={t('common.paid')} value={money(paidCents)} />
      {limitCents !== null && (
        <Fact
          label={t(isOver ? 'daily.overLimit' : isToDate ? 'daily.leftForTheRest' : 'daily.leftInLimit')}
          value={money(Math.abs(limitCents - dueCents))}
          tone={isOver ? 'over' : 'fits'}
        />
      )}
    </>
  );
}
