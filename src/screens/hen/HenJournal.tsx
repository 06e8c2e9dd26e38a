import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryView } from '../../components/loading/QueryView';
import { Shimmer } from '../../components/loading/Shimmer';
import { useToday } from '../../context/TodayContext';
import { getYearMonth, type YearMonth } from '../../domain/dates';
import type { HenProfile } from '../../domain/records';
import { useTimeline } from '../../hooks/useTimeline';
import { colors, spacing, TOAST_CLEARANCE } from '../../theme';
import { BodyOverview } from '../body/BodyOverview';
import { CareOverview } from '../care/CareOverview';
import { EggsOverview } from '../eggs/EggsOverview';
import { HealthOverview } from '../health/HealthOverview';
import { EntryListRow } from './EntryListRow';
import { HenSummary } from './HenSummary';
import {
  buildEntryItems,
  getTabFilter,
  TAB_LABELS,
  type EntryListItem,
  type JournalTab,
} from './journalTabs';

type JournalItem = 'tabs' | 'overview' | EntryListItem;

/** Index 0 is the list header. */
const STICKY_TABS = [1];
const NAME_HIDDEN_OFFSET = 56;

interface HenJournalProps {
  hen: HenProfile;
  onNameHiddenChange(isNameHidden: boolean): void;
}

/** One virtualised list for all five tabs, so that her summary scrolls away and the tabs stay. */
export function HenJournal({ hen, onNameHiddenChange }: HenJournalProps) {
  const today = useToday();
  const [tab, setTab] = useState<JournalTab>('timeline');
  const [selectedMonth, setSelectedMonth] = useState<YearMonth>();
  const eggMonth = selectedMonth ?? getYearMonth(hen.statusDate ?? today);
  const timeline = useTimeline(hen.id, getTabFilter(tab, eggMonth));
  const list = useRef<FlatList<JournalItem>>(null);
  const scrollOffset = useRef(0);
  const summaryHeight = useRef(0);
  // Entries under an overview start off screen, so they render after it has painted.
  const showsEntries = useDeferredValue(tab) === tab || tab === 'timeline';
  const items: JournalItem[] = [
    'tabs',
    'overview',
    ...buildEntryItems(tab, (showsEntries && timeline.data) || [], today),
  ];

  function trackScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.current = nativeEvent.contentOffset.y;
    onNameHiddenChange(scrollOffset.current > NAME_HIDDEN_OFFSET);
  }

  function selectTab(nextTab: JournalTab): void {
    setTab(nextTab);
    list.current?.scrollToOffset({
      offset: Math.min(scrollOffset.current, summaryHeight.current),
      animated: false,
    });
  }

  function renderItem({ item }: { item: JournalItem }): ReactElement {
    if (item === 'tabs') {
      return (
        <View style={styles.tabs}>
          <SegmentedTabs labels={TAB_LABELS} value={tab} onChange={selectTab} />
        </View>
      );
    }
    if (item === 'overview') {
      return (
        <View style={styles.overview}>
          {tab === 'timeline' && timeline.data?.length === 0 && (
            <EmptyState
              icon={NotebookPen}
              title="A fresh page"
              message={
                hen.status === 'active'
                  ? 'Eggs, observations, health and care gather here, day by day. Start with a button below.'
                  : 'Nothing was written in her journal.'
              }
            />
          )}
          {tab === 'eggs' && (
            <EggsOverview
              hen={hen}
              month={eggMonth}
              onSelectMonth={setSelectedMonth}
            />
          )}
          {tab === 'body' && <BodyOverview hen={hen} />}
          {tab === 'health' && <HealthOverview hen={hen} />}
          {tab === 'care' && <CareOverview hen={hen} />}
        </View>
      );
    }
    return (
      <EntryListRow
        hen={hen}
        entry={item.entry}
        heading={item.heading}
        isFirst={item.isFirst}
        isLast={item.isLast}
        showsDate={tab !== 'timeline'}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.key)}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_TABS}
      // Clipping detaches sticky rows on Android.
      removeClippedSubviews={false}
      initialNumToRender={tab === 'timeline' ? 7 : 2}
      windowSize={5}
      onScroll={trackScroll}
      scrollEventThrottle={32}
      onEndReached={() =>
        timeline.hasNextPage && timeline.fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View
          onLayout={event =>
            (summaryHeight.current = event.nativeEvent.layout.height)
          }
        >
          <HenSummary hen={hen} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <QueryView query={timeline} placeholder={<Shimmer heights={[400]} />}>
            {() => null}
          </QueryView>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
  overview: { paddingHorizontal: spacing.screen },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: TOAST_CLEARANCE,
  },
});
