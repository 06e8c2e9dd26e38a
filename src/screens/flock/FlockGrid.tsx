import { useScrollToTop } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/cards/RowGroup';
import { GuideBubble } from '../../components/common/GuideBubble';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { splitIntoChunks } from '../../domain/lists';
import { formatCount } from '../../domain/numbers';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Flock, FlockHen } from '../../domain/flock';
import { spacing, TOAST_CLEARANCE } from '../../theme';
import { EggsTodayCard } from './EggsTodayCard';
import { HenCard } from './HenCard';

type GridRow = FlockHen[] | 'archiveSwitch';

export function FlockGrid({ flock }: { flock: Flock }) {
  const { activeHens, archivedHens } = flock;
  const columnCount = useIsLargeText() ? 1 : 2;
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  const rows: GridRow[] = splitIntoChunks(activeHens, columnCount);
  if (archivedHens.length > 0) {
    rows.push(
      'archiveSwitch',
      ...splitIntoChunks(isArchiveShown ? archivedHens : [], columnCount),
    );
  }

  function renderRow({ item: row }: { item: GridRow }) {
    if (row === 'archiveSwitch') {
      return (
        <View style={styles.switchRow}>
          <RowGroup>
            <SwitchRow
              icon={Archive}
              surface="tile"
              title="Show archived hens"
              subtitle={formatCount(archivedHens.length, 'hen')}
              value={isArchiveShown}
              onChange={setIsArchiveShown}
            />
          </RowGroup>
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {row.map(hen => (
          <HenCard key={hen.id} hen={hen} />
        ))}
        {row.length < columnCount && <View style={styles.emptyCell} />}
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={row => (row === 'archiveSwitch' ? row : row[0].id)}
      renderItem={renderRow}
      initialNumToRender={4}
      windowSize={5}
      ListHeaderComponent={
        activeHens.length > 0 ? (
          <EggsTodayCard flock={flock} />
        ) : (
          <GuideBubble text="The run is quiet for now. Their stories are kept below, and there is room for a new hen whenever you are ready." />
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: TOAST_CLEARANCE,
  },
  row: { flexDirection: 'row', gap: spacing.gap, paddingTop: spacing.gap },
  switchRow: { paddingTop: spacing.gap },
  emptyCell: { flex: 1 },
});
