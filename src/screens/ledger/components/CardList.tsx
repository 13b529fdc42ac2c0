import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCardStyles } from '../../../components/Card';
import { Box } from '../../../components/primitives/Box';
import { useBottomSpace } from '../../../components/ScreenFrame';
import { Words } from '../../../components/Words';
import { GUTTER } from '../../../theme/metrics';

export type ListEntry = { key: string; heading: string; total?: string } | { key: string; row: ReactElement };

const ROOM_FOR_ADD_BUTTON = 70;

function Entry({ entry }: { entry: ListEntry }): ReactElement {
  const { card } = useCardStyles();
  if ('row' in entry) return <Box style={[card, styles.row]}>{entry.row}</Box>;
  return (
    <Box style={styles.heading}>
      <Words variant="heading">{entry.heading}</Words>
      {entry.total ? <Words variant="smallStrong">{entry.total}</Words> : null}
    </Box>
  );
}

const renderEntry = ({ item }: { item: ListEntry }): ReactElement => <Entry entry={item} />;

/** Headed groups of one-row cards, recycled as they scroll. */
export function CardList({ entries, header }: { entries: ListEntry[]; header: ReactElement }): ReactElement {
  const paddingBottom = useBottomSpace() + ROOM_FOR_ADD_BUTTON;
  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={(entry) => ('row' in entry ? 'row' : 'heading')}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={100}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, marginBottom: 8 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
    paddingTop: 8,
    paddingBottom: 6,
  },
});
