import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { IconTile } from '../../components/cards/IconTile';
import { AppText } from '../../components/common/AppText';
import { Tag } from '../../components/common/Tag';
import { CHORE_LABELS } from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { formatInterval, type Chore } from '../../domain/chores';
import { formatDayAndMonth } from '../../domain/dates';
import { bindNumbersToUnits, formatCount } from '../../domain/numbers';
import { useMarkChoreDone } from '../../hooks/useCoop';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, radii, spacing } from '../../theme';
import { CHORE_ICONS } from './choreIcons';
import { IntervalSheet } from './IntervalSheet';

export function ChoreCard({ chore }: { chore: Chore }) {
  const { kind, intervalDays, lastLog, daysSince, isOverdue } = chore;
  const navigation = useNavigation();
  const today = useToday();
  const markDone = useMarkChoreDone(kind);
  const [isIntervalOpen, setIsIntervalOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const isStacked = useIsLargeText() || isNarrow;
  const label = CHORE_LABELS[kind];
  const todayLog = lastLog?.date === today ? lastLog : undefined;
  const elapsedPercent = Math.min(100, ((daysSince ?? 0) / intervalDays) * 100);

  return (
    <View role="group" aria-label={label}>
      <Card style={styles.card}>
        <View accessible style={styles.summary}>
          <IconTile
            icon={CHORE_ICONS[kind]}
            surface={isOverdue ? 'overdueSurface' : 'careSurface'}
            size={44}
          />
          <View style={styles.names}>
            <AppText variant="heading">{label}</AppText>
            <AppText variant="caption">
              {lastLog
                ? `Last done ${bindNumbersToUnits(
                    formatDayAndMonth(lastLog.date, today),
                  )}`
                : 'Not yet recorded'}
            </AppText>
          </View>
          {daysSince !== null && (
            <View style={styles.elapsed}>
              <AppText
                variant="title"
                color={isOverdue ? 'overdue' : 'heading'}
                isCompact
              >
                {formatCount(daysSince, 'day')}
              </AppText>
              {isOverdue && <Tag label="Overdue" tone="overdue" />}
            </View>
          )}
        </View>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              isOverdue && styles.overdueBar,
              { width: `${elapsedPercent}%` },
            ]}
          />
        </View>
        <View style={styles.actions}>
          <Button
            label={formatInterval(intervalDays)}
            accessibilityHint={`Changes the interval of ${label}`}
            icon={Repeat}
            variant="quiet"
            isSmall
            onPress={() => setIsIntervalOpen(true)}
            style={styles.link}
          />
          <Button
            label="Note"
            accessibilityHint={label}
            icon={Pencil}
            variant="quiet"
            isSmall
            onPress={() =>
              navigation.navigate(Routes.CoopLogForm, {
                kind,
                record: todayLog,
              })
            }
            style={styles.link}
          />
          <Button
            label="Done today"
            accessibilityHint={label}
            icon={todayLog && Check}
            variant={isOverdue ? 'primary' : 'secondary'}
            isSmall
            onPress={markDone}
            style={[styles.done, isStacked && styles.stackedDone]}
          />
        </View>
      </Card>
      {isIntervalOpen && (
        <IntervalSheet chore={chore} onClose={() => setIsIntervalOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14, paddingBottom: spacing.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  elapsed: { alignItems: 'flex-end' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.care },
  overdueBar: { backgroundColor: colors.overdueBar },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  link: { gap: spacing.xs, paddingHorizontal: 0 },
  done: {
    marginLeft: 'auto',
    minWidth: 128,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  stackedDone: { width: '100%' },
});
