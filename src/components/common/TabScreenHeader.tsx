import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { formatDayAndMonth, formatWeekday } from '../../domain/dates';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from './AppText';

interface TabScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** Defaults to today's date. */
  caption?: string;
}

/** `children` follow the Guide Notes and Settings buttons. */
export function TabScreenHeader({
  title,
  caption,
  children,
}: TabScreenHeaderProps) {
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const formatToday = isNarrow ? formatDayAndMonth : formatWeekday;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="caption" isCompact>
          {caption ?? formatToday(today, today)}
        </AppText>
        <AppText
          variant="display"
          role="heading"
          maxFontSizeMultiplier={1}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
      </View>
      <IconButton
        icon={BookOpen}
        label="Guide Notes"
        variant="outline"
        onPress={() => navigation.navigate(Routes.GuideNotes)}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        variant="outline"
        onPress={() => navigation.navigate(Routes.Settings)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  narrowTitle: { fontSize: 25, lineHeight: 31 },
});
