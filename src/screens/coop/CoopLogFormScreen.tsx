import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import { FormScreen } from '../../components/inputs/FormScreen';
import { TextField } from '../../components/inputs/TextField';
import { CHORE_LABELS } from '../../constants/labels';
import { useToday } from '../../context/TodayContext';
import { coopLogSchema, type CoopLogInput } from '../../domain/chores';
import { useSaveCoopLog } from '../../hooks/useCoop';
import { useJournalForm } from '../../hooks/useJournalForm';
import type { ScreenProps } from '../../navigation/routeParams';

export function CoopLogFormScreen({ route }: ScreenProps<'CoopLogForm'>) {
  const { kind, record } = route.params;
  const today = useToday();
  const saveCoopLog = useSaveCoopLog();
  const defaultValues: CoopLogInput = record ?? {
    kind,
    date: today,
    note: null,
  };
  const form = useJournalForm({
    schema: coopLogSchema,
    defaultValues,
    save: input => saveCoopLog({ id: record?.id, input }),
  });
  const { control } = form;

  return (
    <FormScreen
      title="A job in the coop"
      saveLabel="Save chore"
      form={form}
      entry={record && { type: 'coopLog', id: record.id }}
    >
      <ChoiceField
        control={control}
        name="kind"
        label="Chore"
        labels={CHORE_LABELS}
      />
      <DateField control={control} name="date" label="Done on" />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What you did, or what you found"
        multiline
      />
    </FormScreen>
  );
}
