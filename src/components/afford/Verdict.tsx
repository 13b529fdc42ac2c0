import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/metrics';
import { SetLimitButton } from '../buttons/SetLimitButton';
import { Icon } from '../Icon';
import { NoteLine } from '../messages/NoteLine';
import { Box } from '../primitives/Box';
import { Words } from '../Words';
import type { VerdictText } from './verdictText';

/** The answer to "Can I afford this?", the same on Afford, in the Debt form and on an import. */
export function Verdict({ overLines, headline, fits, sentence, needsLimit }: VerdictText): ReactElement {
  return (
    <>
      <Box role="status" aria-live="polite" style={styles.answer}>
        {overLines?.map((line, place) => (
          <NoteLine key={place} icon="alert-circle" tone="over" text={line} />
        ))}
        <Box style={layout.row}>
          {fits && <Icon name="check-circle" size={28} tone="fits" />}
          <Words variant="display" tone={fits ? 'fits' : 'text'} style={layout.fill}>
            {headline}
          </Words>
        </Box>
        <Words>{sentence}</Words>
      </Box>
      {needsLimit && <SetLimitButton />}
    </>
  );
}

const styles = StyleSheet.create({ answer: { gap: 4 } });
