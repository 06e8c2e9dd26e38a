import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';

interface NoticeProps extends PropsWithChildren {
  message: string;
}

/** A calm message that screen readers announce. `children` are its actions. */
export function Notice({ message, children }: NoticeProps) {
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Info size={20} color={colors.overdue} />
        <AppText role="alert" color="overdue" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.overdueSurface,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
