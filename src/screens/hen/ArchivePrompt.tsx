import { Button } from '../../components/buttons/Button';
import { HenPortrait } from '../../components/common/HenPortrait';
import { Notice } from '../../components/common/Notice';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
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
  const { control, submit, isSaving, formState } = useJournalForm({
    schema: archiveSchema,
    defaultValues: { date: useToday() } as ArchiveInput,
    save: input => archiveHen({ id: hen.id, input }),
  });

  async function archive(): Promise<void> {
    if ((await submit()) !== null) {
      onClose();
    }
  }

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
      {formState.errors.root?.message !== undefined && (
        <Notice message={formState.errors.root.message} />
      )}
      <Button
        label={`Archive ${hen.name}`}
        isBusy={isSaving}
        onPress={archive}
      />
      <Button label="Cancel" variant="quiet" onPress={onClose} />
    </>
  );
}
