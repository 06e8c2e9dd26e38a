import { parseISO } from 'date-fns/parseISO';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip } from '../../components/inputs/Chip';
import { usePlatform } from '../../context/PlatformContext';
import { formatTime } from '../../domain/dates';
import {
  toTimeText,
  type ObservationFormValues,
} from '../../domain/observationForm';
import type { FormControl } from '../../hooks/useJournalForm';
import { colors } from '../../theme';

export function TimeChip({
  control,
}: {
  control: FormControl<ObservationFormValues>;
}) {
  const { DateTimePicker } = usePlatform();
  const { field } = useController({ control, name: 'time' });
  const localDateTime = `${useWatch({ control, name: 'date' })}T${field.value}`;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(value: Date): void {
    setIsPickerOpen(false);
    field.onChange(toTimeText(value));
  }

  const time = formatTime(localDateTime);
  return (
    <>
      <Chip
        label={time}
        aria-label={`Time: ${time}`}
        graphic={<Clock size={17} color={colors.heading} />}
        onPress={() => setIsPickerOpen(true)}
      />

      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={parseISO(localDateTime)}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
