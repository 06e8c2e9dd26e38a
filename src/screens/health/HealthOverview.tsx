import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ListRow } from '../../components/cards/ListRow';
import { RowGroup, RowSegment } from '../../components/cards/RowGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { SectionHeading } from '../../components/common/SectionHeading';
import type { Hen } from '../../domain/records';
import { useHealthSummary, useResolveHealthEntry } from '../../hooks/useHealth';
import type { HealthSummary } from '../../services/healthService';
import { spacing } from '../../theme';
import { EntryRow } from '../hen/EntryRow';
import { TabOverview } from '../hen/TabOverview';

function OpenEntries({
  hen,
  summary: { openEntries, hasResolvedEntries },
}: {
  hen: Hen;
  summary: HealthSummary;
}) {
  const resolveEntry = useResolveHealthEntry();
  const isActive = hen.status === 'active';
  if (openEntries.length === 0 && !hasResolvedEntries) {
    const message = isActive
      ? 'If she ever seems out of sorts, tap Health and write down what you see.'
      : 'No health notes were written for her.';
    return (
      <EmptyState
        icon={HeartPulse}
        surface="vetSurface"
        title="No health notes"
        message={message}
      />
    );
  }
  if (openEntries.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={Check}
          surface="careSurface"
          title="Nothing open"
          subtitle="Every health note is resolved"
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeading>{isActive ? 'Open' : 'Not resolved'}</SectionHeading>
      {openEntries.map(record => (
        <RowSegment key={record.id} isFirst isLast>
          <EntryRow
            hen={hen}
            entry={{ type: 'healthEntry', record }}
            showsDate
          />
          {isActive && (
            <Button
              label="Mark resolved"
              icon={Check}
              variant="secondary"
              isSmall
              onPress={() => resolveEntry(record)}
              style={styles.resolve}
            />
          )}
        </RowSegment>
      ))}
    </>
  );
}

export const HealthOverview = memo(function HealthOverview({
  hen,
}: {
  hen: Hen;
}) {
  return (
    <TabOverview query={useHealthSummary(hen.id)}>
      {summary => <OpenEntries hen={hen} summary={summary} />}
    </TabOverview>
  );
});

const styles = StyleSheet.create({
  resolve: { marginBottom: spacing.gap },
});
