import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowSegment, type RowPosition } from '../../components/cards/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { spacing } from '../../theme';
import { EntryRow, type EntryRowProps } from './EntryRow';

interface EntryListRowProps extends EntryRowProps, RowPosition {
  heading?: string;
}

/** A new entry shifts the list, so the query cache gives every later entry a new identity. */
function arePropsEqual(
  previous: EntryListRowProps,
  next: EntryListRowProps,
): boolean {
  return replaceEqualDeep(previous, next) === previous;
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
},
arePropsEqual);

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  firstItem: { paddingTop: spacing.sm },
});
