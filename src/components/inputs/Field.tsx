import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label row. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
}

export function Field({
  label,
  accessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {accessory}
      </View>
      {children}
      {error !== undefined && <Notice message={error} />}
      {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
