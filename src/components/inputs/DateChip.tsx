import Calendar from 'lucide-react-native/icons/calendar';
import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useToday } from '../../context/TodayContext';
import {
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../domain/dates';
import { colors } from '../../theme';
import { Chip } from './Chip';

interface DateChipProps {
  label: string;
  /** The date that the picker opens on. Null opens it on today. */
  date: LocalDate | null;
  isSelected?: boolean;
  onChange(date: LocalDate): void;
}

/** Opens the system date picker, limited to today and earlier. */
export function DateChip({ label, date, isSelected, onChange }: DateChipProps) {
  const { DateTimePicker } = usePlatform();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(value: Date): void {
    setIsPickerOpen(false);
    onChange(toLocalDate(value));
  }

  return (
    <>
      <Chip
        label={label}
        graphic={<Calendar size={17} color={colors.heading} />}
        isSelected={isSelected}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={parseLocalDate(date ?? today)}
          maximumDate={endOfDay(parseLocalDate(today))}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
