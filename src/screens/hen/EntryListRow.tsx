import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowSegment, type RowPosition } from '../../components/cards/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { spacing } from '../../theme';
import { EntryRow, type EntryRowProps } from './EntryRow';

interface EntryListRowProps extends EntryRowProps, RowPosition {
  heading?: string;
}

export const EntryListRow = memo(function EntryListRow({
  heading,
  isFirst,
  isLast,
  ...entryProps
}: EntryListRowProps) {
  return (
    <View style={[styles.item, isFirst && styles.firstItem]}>
      {heading !== undefined && <SectionHeading>{heading}</SectionHeading>}
      <RowSegment isFirst={isFirst} isLast={isLast}>
        <EntryRow {...entryProps} />
      </RowSegment>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  firstItem: { paddingTop: spacing.sm },
});
