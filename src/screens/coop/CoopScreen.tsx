import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getRowPosition } from '../../components/cards/RowGroup';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TabScreenHeader } from '../../components/common/TabScreenHeader';
import { QueryView } from '../../components/loading/QueryView';
import { Shimmer } from '../../components/loading/Shimmer';
import { useChores, useCoopLogs } from '../../hooks/useCoop';
import { spacing, TOAST_CLEARANCE } from '../../theme';
import { ChoreCard } from './ChoreCard';
import { CoopLogRow } from './CoopLogRow';

function ChoreCards() {
  return (
    <View style={styles.chores}>
      <QueryView
        query={useChores()}
        placeholder={<Shimmer heights={[140, 140, 140]} />}
      >
        {chores =>
          chores.map(chore => <ChoreCard key={chore.kind} chore={chore} />)
        }
      </QueryView>
      <SectionHeading>History</SectionHeading>
    </View>
  );
}

export function CoopScreen() {
  const history = useCoopLogs();
  const list = useRef<FlatList>(null);
  useScrollToTop(list);
  const logs = history.data ?? [];
  return (
    <Screen>
      <TabScreenHeader title="The coop" />
      <FlatList
        ref={list}
        data={logs}
        keyExtractor={log => log.id}
        renderItem={({ item, index }) => (
          <CoopLogRow log={item} {...getRowPosition(index, logs.length)} />
        )}
        initialNumToRender={3}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        onEndReached={() =>
          history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })
        }
        ListHeaderComponent={ChoreCards}
        ListFooterComponent={
          <QueryView query={history} placeholder={<Shimmer heights={[120]} />}>
            {() =>
              logs.length === 0 && (
                <AppText color="textSecondary">
                  Tap Done today when you finish a job, and it will be listed
                  here. Note lets you add one for an earlier day.
                </AppText>
              )
            }
          </QueryView>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: TOAST_CLEARANCE,
  },
  chores: { gap: spacing.gap, paddingBottom: spacing.sm },
});
