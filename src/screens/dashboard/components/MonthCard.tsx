import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SetLimitButton } from '../../../components/buttons/SetLimitButton';
import { AnswerCard } from '../../../components/Card';
import { LimitRing } from '../../../components/charts/LimitRing';
import { Swatch } from '../../../components/charts/Swatch';
import { Box } from '../../../components/primitives/Box';
import { Words } from '../../../components/Words';
import type { MonthStanding } from '../../../domain/months/standing';
import { useFormats } from '../../../hooks/useFormats';
import { t } from '../../../locales';
import { layout } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';

const LONG_AMOUNT = 10;

export function MonthCard(standing: MonthStanding): ReactElement {
  const palette = usePalette();
  const { money } = useFormats();
  const { dueCents, paidCents, limitCents } = standing;
  const isOver = limitCents !== null && dueCents > limitCents;
  const due = money(dueCents);
  const ofLimit =
    limitCents === null ? t('daily.dueThisMonth') : t('daily.ofLimit', { limit: money(limitCents) });

  return (
    <AnswerCard>
      <Box style={styles.body}>
        <Box
          accessible
          role="img"
          aria-label={t(limitCents === null ? 'daily.ringWithoutLimit' : 'daily.ring', { due, ofLimit })}
        >
          <LimitRing {...standing}>
            <Words
              variant={due.length > LONG_AMOUNT ? 'smallStrong' : 'figure'}
              maxFontSizeMultiplier={1.1}
              style={layout.centred}
            >
              {due}
            </Words>
            <Words variant="small" maxFontSizeMultiplier={1.1} style={layout.centred}>
              {ofLimit}
            </Words>
          </LimitRing>
        </Box>
        <Box style={styles.figures}>
          <Box accessible>
            <Swatch variant="label" colour={palette.text} label={t('common.paid')} />
            <Words variant="strong">{money(paidCents)}</Words>
          </Box>
          <Box accessible>
            <Swatch
              variant="label"
              colour={isOver ? palette.over : palette.chart}
              label={t('daily.stillToPay')}
            />
            <Words variant="strong">{money(dueCents - paidCents)}</Words>
          </Box>
          {limitCents === null ? (
            <SetLimitButton isCompact />
          ) : (
            <Box accessible>
              <Words variant="label" tone="muted">
                {t(isOver ? 'daily.overLimit' : 'daily.leftInLimit')}
              </Words>
              <Words variant="strong" tone={isOver ? 'over' : 'fits'}>
                {money(Math.abs(limitCents - dueCents))}
              </Words>
            </Box>
          )}
        </Box>
      </Box>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14 },
  figures: { flexGrow: 1, gap: 6 },
});
