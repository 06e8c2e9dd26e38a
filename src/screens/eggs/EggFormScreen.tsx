import { Controller } from 'react-hook-form';
import { RowGroup } from '../../components/cards/RowGroup';
import { DateField } from '../../components/inputs/DateField';
import { Field } from '../../components/inputs/Field';
import { FormScreen } from '../../components/inputs/FormScreen';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { TextField } from '../../components/inputs/TextField';
import { EGG_FLAG_LABELS } from '../../constants/labels';
import { useToday } from '../../context/TodayContext';
import {
  createSingleEggInput,
  eggSchema,
  type EggInput,
} from '../../domain/eggs';
import { EGG_FLAGS, type EggFlag } from '../../domain/records';
import { useSaveEggRecord } from '../../hooks/useEggs';
import { useJournalForm } from '../../hooks/useJournalForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { EggCountField } from './EggCountField';

const FLAG_DESCRIPTIONS: Record<EggFlag, string> = {
  softShell: 'Thin, rubbery or no shell',
  doubleYolk: 'Often larger and longer',
  abnormal: 'Odd shape, size or texture',
};

export function EggFormScreen({ route }: ScreenProps<'EggForm'>) {
  const { hen, record, date } = route.params;
  const today = useToday();
  const saveEggRecord = useSaveEggRecord();
  const defaultValues: EggInput = record ?? createSingleEggInput(date ?? today);
  const form = useJournalForm({
    schema: eggSchema,
    defaultValues,
    save: input => saveEggRecord({ henId: hen.id, id: record?.id, input }),
  });
  const { control } = form;

  return (
    <FormScreen
      title={`Eggs for ${hen.name}`}
      saveLabel="Save eggs"
      form={form}
      entry={record && { type: 'eggRecord', id: record.id }}
    >
      <DateField control={control} name="date" label="Date" />
      <EggCountField control={control} hen={hen} stored={record} />
      <Field label="Anything unusual">
        <RowGroup>
          {EGG_FLAGS.map(flag => (
            <Controller
              key={flag}
              control={control}
              name={flag}
              render={({ field }) => (
                <SwitchRow
                  title={EGG_FLAG_LABELS[flag]}
                  subtitle={FLAG_DESCRIPTIONS[flag]}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          ))}
        </RowGroup>
      </Field>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Where you found it, how it looked"
        multiline
      />
    </FormScreen>
  );
}
