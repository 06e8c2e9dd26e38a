import { HenPortrait } from '../../components/common/HenPortrait';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import { SheetFormActions } from '../../components/popups/SheetFormActions';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { ARCHIVE_STATUS_LABELS } from '../../constants/labels';
import { useToday } from '../../context/TodayContext';
import { archiveSchema, type ArchiveInput } from '../../domain/hen';
import type { HenProfile } from '../../domain/records';
import { useArchiveHen } from '../../hooks/useHens';
import { useJournalForm } from '../../hooks/useJournalForm';

interface ArchivePromptProps {
  hen: HenProfile;
  onClose(): void;
}

export function ArchivePrompt({ hen, onClose }: ArchivePromptProps) {
  const archiveHen = useArchiveHen();
  const form = useJournalForm({
    schema: archiveSchema,
    defaultValues: { date: useToday() } as ArchiveInput,
    save: input => archiveHen({ id: hen.id, input }),
  });
  const { control } = form;

  return (
    <>
      <SheetIntro
        illustration={<HenPortrait hen={hen} size={72} />}
        title={`Archive ${hen.name}?`}
        message="Her story and her Lookback are kept, and she takes no new entries. Archiving is final."
      />
      <ChoiceField
        control={control}
        name="status"
        label="What happened"
        labels={ARCHIVE_STATUS_LABELS}
      />
      <DateField control={control} name="date" label="When" />
      <SheetFormActions
        form={form}
        saveLabel={`Archive ${hen.name}`}
        onClose={onClose}
      />
    </>
  );
}
