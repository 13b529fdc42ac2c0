import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Choices } from '../../components/forms/Choices';
import { Prompt } from '../../components/messages/Prompt';
import { Box } from '../../components/primitives/Box';
import { ScreenFrame, useBottomSpace } from '../../components/ScreenFrame';
import { DEBT_FILTERS, type DebtFilter } from '../../domain/debts/standing';
import { useBook } from '../../hooks/useBook';
import { useFormats } from '../../hooks/useFormats';
import { t } from '../../locales';
import { layout } from '../../theme/metrics';
import { CardList } from './components/CardList';
import { debtEntries, recurringEntries } from './ledgerEntries';

const SEGMENTS = ['debts', 'recurring'] as const;

export function LedgerScreen(): ReactElement {
  const navigation = useNavigation();
  const book = useBook();
  const formats = useFormats();
  const bottom = useBottomSpace();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('debts');
  const [filter, setFilter] = useState<DebtFilter>('active');
  const showsDebts = segment === 'debts';
  const entries = useMemo(
    () => (showsDebts ? debtEntries(book, filter, formats) : recurringEntries(book)),
    [book, showsDebts, filter, formats],
  );

  const header = (
    <Box style={layout.stack}>
      <Choices
        label={t('debts.show')}
        options={SEGMENTS}
        labelOf={(name) => t(`debts.segments.${name}`)}
        value={segment}
        onChange={setSegment}
      />
      {showsDebts && (
        <Choices
          label={t('debts.filter')}
          options={DEBT_FILTERS}
          labelOf={(name) => t(`debts.filters.${name}`)}
          value={filter}
          onChange={setFilter}
        />
      )}
      {entries.length === 0 && (
        <Prompt {...t(`debts.empty.${showsDebts ? filter : 'recurring'}`, { returnObjects: true })} />
      )}
    </Box>
  );

  return (
    <ScreenFrame title={t('common.tabs.Ledger')} isList>
      <CardList entries={entries} header={header} />
      <Box style={[styles.add, { bottom }]}>
        <IconButton
          icon="plus"
          isMain
          label={t(`debts.add.${segment}`)}
          onPress={() => navigation.navigate('KindPicker', { of: segment })}
        />
      </Box>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ add: { position: 'absolute', right: 16 } });
