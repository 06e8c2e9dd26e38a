import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import { Field } from '../../components/inputs/Field';
import { FormScreen } from '../../components/inputs/FormScreen';
import { TextField } from '../../components/inputs/TextField';
import { CARE_TYPE_LABELS } from '../../constants/labels';
import { useToday } from '../../context/TodayContext';
import { careSchema, type CareInput } from '../../domain/care';
import type { CareType } from '../../domain/records';
import { useCareSummaries, useSaveCareEntry } from '../../hooks/useCare';
import { useJournalForm } from '../../hooks/useJournalForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { colors } from '../../theme';
import { CARE_ICONS } from './careIcons';

const PLACEHOLDERS: Record<CareType, { item: string; amount: string }> = {
  feed: { item: 'Layers pellets', amount: 'One scoop' },
  treat: { item: 'Sweetcorn', amount: 'A small handful' },
  dustBath: { item: 'Dry soil and sand', amount: 'Half a bucket' },
};

function renderIcon(type: CareType) {
  const Icon = CARE_ICONS[type];
  return <Icon size={17} color={colors.heading} />;
}

export function CareFormScreen({ route }: ScreenProps<'CareForm'>) {
  const { hen, record, type: initialType = 'feed' } = route.params;
  const today = useToday();
  const saveCareEntry = useSaveCareEntry();
  const defaultValues: CareInput = record ?? {
    type: initialType,
    date: today,
    item: null,
    amount: null,
  };
  const form = useJournalForm({
    schema: careSchema,
    defaultValues,
    save: input => saveCareEntry({ henId: hen.id, id: record?.id, input }),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const recentItems =
    useCareSummaries(hen.id).data?.find(summary => summary.type === type)
      ?.recentItems ?? [];

  function fillItem(item: string, amount: string | null): void {
    form.setValue('item', item, { shouldDirty: true });
    form.setValue('amount', amount, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={`Care for ${hen.name}`}
      saveLabel="Save care entry"
      form={form}
      entry={record && { type: 'careEntry', id: record.id }}
    >
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        labels={CARE_TYPE_LABELS}
        renderGraphic={renderIcon}
      />
      <DateField control={control} name="date" label="Date" />
      {recentItems.length > 0 && (
        <Field label="The same again">
          <ChipRow>
            {recentItems.map(({ item, amount }) => (
              <Chip
                key={item}
                label={item}
                onPress={() => fillItem(item, amount)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <TextField
        control={control}
        name="item"
        label="What she had"
        placeholder={PLACEHOLDERS[type].item}
      />
      <TextField
        control={control}
        name="amount"
        label="Amount"
        placeholder={PLACEHOLDERS[type].amount}
      />
    </FormScreen>
  );
}
