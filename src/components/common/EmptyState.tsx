import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText, type ColorName } from './AppText';
import type { IconComponent } from './icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconComponent;
  surface?: ColorName;
  title: string;
  message: string;
}

export function EmptyState({
  icon: Icon,
  surface = 'primarySurface',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
        <Icon size={30} color={colors.heading} />
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 68,
    height: 68,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
});
