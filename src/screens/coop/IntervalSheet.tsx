import { Chip, ChipRow } from '../../components/inputs/Chip';
import { TextField } from '../../components/inputs/TextField';
import { Sheet } from '../../components/popups/Sheet';
import { SheetFormActions } from '../../components/popups/SheetFormActions';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { CHORE_LABELS } from '../../constants/labels';
import { intervalFormSchema, type Chore } from '../../domain/chores';
import { formatCount } from '../../domain/numbers';
import { useSetChoreInterval } from '../../hooks/useCoop';
import { useJournalForm } from '../../hooks/useJournalForm';

const PRESET_DAYS = [1, 7, 14];

interface IntervalSheetProps {
  chore: Chore;
  onClose(): void;
}

export function IntervalSheet({ chore, onClose }: IntervalSheetProps) {
  const setChoreInterval = useSetChoreInterval();
  const form = useJournalForm({
    schema: intervalFormSchema,
    defaultValues: { intervalDays: String(chore.intervalDays) },
    save: ({ intervalDays }) =>
      setChoreInterval({ kind: chore.kind, intervalDays }),
  });

  return (
    <Sheet onClose={onClose}>
      <SheetIntro
        title={CHORE_LABELS[chore.kind]}
        message="How often would you like to do this?"
      />
      <TextField
        control={form.control}
        name="intervalDays"
        label="Days between"
        inputMode="numeric"
        selectTextOnFocus
      >
        <ChipRow>
          {PRESET_DAYS.map(days => (
            <Chip
              key={days}
              label={formatCount(days, 'day')}
              onPress={() =>
                form.setValue('intervalDays', String(days), {
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      </TextField>
      <SheetFormActions
        form={form}
        saveLabel="Save interval"
        onClose={onClose}
      />
    </Sheet>
  );
}
