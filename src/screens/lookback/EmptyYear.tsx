import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { useToday } from '../../context/TodayContext';
import { getYear } from '../../domain/dates';
import type { Hen } from '../../domain/records';
import { spacing } from '../../theme';

interface EmptyYearProps {
  hen: Hen;
  year: number;
  lastEntryYear: number | null;
  onSelectYear(year: number): void;
}

export function EmptyYear({
  hen,
  year,
  lastEntryYear,
  onSelectYear,
}: EmptyYearProps) {
  const today = useToday();
  const isInProgress = hen.status === 'active' && year === getYear(today);
  return (
    <EmptyState
      icon={CalendarHeart}
      title={isInProgress ? `Nothing yet in ${year}` : `Nothing from ${year}`}
      message={
        isInProgress
          ? `Add an egg or an observation for ${hen.name}, and her year will gather here: laying, weight, moults and health.`
          : `No entries were written for ${hen.name} that year.`
      }
    >
      {lastEntryYear !== null && (
        <Button
          label={`Look back at ${lastEntryYear}`}
          variant="secondary"
          onPress={() => onSelectYear(lastEntryYear)}
          style={styles.button}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
