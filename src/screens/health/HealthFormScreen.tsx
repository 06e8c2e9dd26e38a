import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import { FormScreen } from '../../components/inputs/FormScreen';
import { TextField } from '../../components/inputs/TextField';
import { HEALTH_STATUS_LABELS } from '../../constants/labels';
import { useToday } from '../../context/TodayContext';
import { formatFullDate } from '../../domain/dates';
import { healthSchema, type HealthInput } from '../../domain/health';
import { useSaveHealthEntry } from '../../hooks/useHealth';
import { useJournalForm } from '../../hooks/useJournalForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { SymptomField } from './SymptomField';

export function HealthFormScreen({ route }: ScreenProps<'HealthForm'>) {
  const { hen, record, symptomCode = null, date } = route.params;
  const today = useToday();
  const saveHealthEntry = useSaveHealthEntry();
  const defaultValues: HealthInput = record ?? {
    date: date ?? today,
    symptomCode,
    text: '',
    status: 'open',
  };
  const form = useJournalForm({
    schema: healthSchema,
    defaultValues,
    save: input => saveHealthEntry({ henId: hen.id, id: record?.id, input }),
  });
  const { control } = form;

  return (
    <FormScreen
      title={`${hen.name}’s health`}
      saveLabel="Save health entry"
      form={form}
      entry={record && { type: 'healthEntry', id: record.id }}
    >
      <DateField control={control} name="date" label="Date" />
      <SymptomField control={control} />
      <TextField
        control={control}
        name="text"
        label="What you saw"
        placeholder="In your own words"
        multiline
      />
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        labels={HEALTH_STATUS_LABELS}
        hint={
          record?.resolvedAt
            ? `Marked resolved on ${formatFullDate(
                record.resolvedAt,
              )}. Choose Open if it has come back.`
            : 'An open entry stays at the top of her Health tab.'
        }
      />
    </FormScreen>
  );
}
