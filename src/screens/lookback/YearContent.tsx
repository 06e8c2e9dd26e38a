import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/cards/Card';
import { CombPhotoStrip } from '../../components/cards/CombPhotoStrip';
import { FactRow } from '../../components/cards/FactRow';
import { getRowPosition } from '../../components/cards/RowGroup';
import { StatTiles } from '../../components/cards/StatTiles';
import { AppText } from '../../components/common/AppText';
import { GuideBubble } from '../../components/common/GuideBubble';
import { SectionHeading } from '../../components/common/SectionHeading';
import { useToday } from '../../context/TodayContext';
import { useWeightUnit } from '../../context/WeightUnitContext';
import { formatShortDate } from '../../domain/dates';
import {
  listCareFacts,
  listEggFacts,
  type Lookback,
} from '../../domain/lookback';
import type { Hen } from '../../domain/records';
import { describeYear } from '../../guide/yearSummary';
import { spacing } from '../../theme';
import { EggFlagTiles } from '../eggs/EggFlagTiles';
import { EntryListRow } from '../hen/EntryListRow';
import { YearCharts } from './YearCharts';

interface YearContentProps {
  hen: Hen;
  lookback: Lookback;
  banner: ReactNode;
}

function YearOverview({ hen, lookback, banner }: YearContentProps) {
  const { eggs, combPhotos, healthEntries } = lookback;
  const summary = describeYear({
    ...lookback,
    hen,
    today: useToday(),
    unit: useWeightUnit(),
    healthEntryCount: healthEntries.length,
  });
  return (
    <View style={styles.overview}>
      {banner}
      <GuideBubble text={summary} henName={hen.name} />
      <YearCharts lookback={lookback} />
      {eggs.total > 0 && (
        <Card title="Her laying">
          {listEggFacts(lookback).map(fact => (
            <FactRow key={fact.label} {...fact} />
          ))}
          <EggFlagTiles counts={eggs} />
        </Card>
      )}
      {combPhotos.length > 0 && (
        <Card title="Comb through the year">
          <CombPhotoStrip
            key={lookback.year}
            photos={combPhotos}
            formatCaption={formatShortDate}
          />
        </Card>
      )}
      <SectionHeading>Health</SectionHeading>
    </View>
  );
}

/** A year that has entries. The health entries are the rows of the list, so that a long year is virtualised. */
export function YearContent(props: YearContentProps) {
  const { hen, lookback } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      data={lookback.healthEntries}
      initialNumToRender={3}
      keyExtractor={record => record.id}
      contentContainerStyle={{ paddingBottom: bottom + spacing.xl }}
      ListHeaderComponent={<YearOverview {...props} />}
      renderItem={({ item, index }) => (
        <EntryListRow
          hen={hen}
          entry={{ type: 'healthEntry', record: item }}
          showsDate
          {...getRowPosition(index, lookback.healthEntries.length)}
        />
      )}
      ListEmptyComponent={
        <AppText color="textSecondary" style={styles.noHealthEntries}>
          No health notes in {lookback.year}.
        </AppText>
      }
      ListFooterComponent={
        <View style={styles.care}>
          <SectionHeading>Care</SectionHeading>
          <StatTiles statistics={listCareFacts(lookback)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  noHealthEntries: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  care: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
  },
});
