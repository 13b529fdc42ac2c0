import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type AffordAnswer, totalOf } from '../../domain/afford/checkAfford';
import { tightestMonth } from '../../domain/afford/explain';
import type { Proposal } from '../../domain/afford/proposal';
import type { MonthBook } from '../../domain/months/monthBook';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import { layout } from '../../theme/metrics';
import { PillButton } from '../buttons/PillButton';
import { Icon } from '../Icon';
import { NoteLine } from '../messages/NoteLine';
import { Box } from '../primitives/Box';
import { Words } from '../Words';
import { overLines, planSentence } from './verdictText';

interface Props {
  book: MonthBook;
  proposal: Proposal;
  answer: AffordAnswer;
  /** A plan that is already running cannot start later. */
  hasStarted?: boolean;
}

/** The answer to "Can I afford this?", the same on Afford, in the Debt form and on an import. */
export function Verdict({ book, proposal, answer, hasStarted }: Props): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const { money, month, day } = formats;
  const { verdict, earliestStart } = answer;
  const limitCents = book.ledger.settings.monthlyLimitCents ?? 0;
  const tightest = tightestMonth(answer);
  const fullest = tightest && {
    month: month(tightest.month),
    total: money(totalOf(tightest)),
    left: money(limitCents - totalOf(tightest)),
  };

  const outcome = hasStarted && (verdict === 'later' || verdict === 'never') ? 'over' : verdict;
  const headline = t(`afford.headline.${outcome}`, { date: earliestStart && day(earliestStart) });
  const lead = hasStarted
    ? t('afford.plan.fromThisMonth')
    : outcome === 'later' && t('afford.plan.asEntered');
  const reason = fullest && outcome !== 'later' ? t(`afford.reason.${outcome}`, fullest) : '';

  return (
    <>
      <Box role="status" aria-live="polite" style={styles.answer}>
        {overLines(answer, limitCents, formats).map((line, place) => (
          <NoteLine key={place} icon="alert-circle" tone="over" text={line} />
        ))}
        <Box style={layout.row}>
          {verdict === 'fits' && <Icon name="check-circle" size={28} tone="fits" />}
          <Words variant="display" tone={verdict === 'fits' ? 'fits' : 'text'} style={layout.fill}>
            {headline}
          </Words>
        </Box>
        <Words>
          {[lead, planSentence(proposal, answer.payments, formats), reason].filter(Boolean).join(' ')}
        </Words>
      </Box>
      {verdict === 'no_limit' && (
        <PillButton label={t('afford.setLimit')} onPress={() => navigation.navigate('Limit')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ answer: { gap: 4 } });
