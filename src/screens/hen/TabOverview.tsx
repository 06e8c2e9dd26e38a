import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView, type QueryState } from '../../components/loading/QueryView';
import { spacing } from '../../theme';

interface TabOverviewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** The column of cards between the tabs and the list of entries. */
export function TabOverview<Data>({ query, children }: TabOverviewProps<Data>) {
  return (
    <View style={styles.column}>
      <QueryView query={query}>{children}</QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.gap, paddingTop: spacing.sm },
});
