import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { useToday } from '../../context/TodayContext';
import {
  listCalendarWeeks,
  type LocalDate,
  type YearMonth,
} from '../../domain/dates';
import { listEggFlags, sumEggs } from '../../domain/eggs';
import type { EggRecord, Hen } from '../../domain/records';
import { spacing } from '../../theme';
import { CalendarDay } from './CalendarDay';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface EggCalendarProps {
  hen: Hen;
  month: YearMonth;
  records: EggRecord[];
  onPressDay(date: LocalDate, eggCount: number): void;
}

export function EggCalendar({
  hen,
  month,
  records,
  onPressDay,
}: EggCalendarProps) {
  const today = useToday();

  function renderDay(date: LocalDate | null, index: number) {
    if (date === null) {
      return <View key={index} style={styles.column} />;
    }
    const dayRecords = records.filter(record => record.date === date);
    const canAdd =
      hen.status === 'active' &&
      date <= today &&
      date >= (hen.hatchDate ?? date);
    return (
      <CalendarDay
        key={index}
        date={date}
        eggCount={sumEggs(dayRecords)}
        hasFlag={dayRecords.some(record => listEggFlags(record).length > 0)}
        isToday={date === today}
        disabled={dayRecords.length === 0 && !canAdd}
        onPress={onPressDay}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="caption"
            isCentered
            isCompact
            style={styles.column}
          >
            {initial}
          </AppText>
        ))}
      </View>
      {listCalendarWeeks(month).map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 2, marginHorizontal: -spacing.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
