import type { ReactElement } from 'react';
import { Fact } from '../../../components/rows/Fact';
import type { MonthStanding } from '../../../domain/months/standing';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';

export function StandingFacts({ dueCents, paidCents, limitCents }: MonthStanding): ReactElement {
  const { money } = useFormats();
  const isOver = dueCents > (limitCents ?? Infinity);
  return (
    <>
      <Fact label={t('daily.markers.due')} value={money(dueCents)} />
      <Fact label={t('common.paid')} value={money(paidCents)} />
      {limitCents !== null && (
        <Fact
          label={t(isOver ? 'daily.overLimit' : 'daily.leftInLimit')}
          value={money(Math.abs(limitCents - dueCents))}
          tone={isOver ? 'over' : 'fits'}
        />
      )}
    </>
  );
}
