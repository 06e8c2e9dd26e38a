import type { FormSubmission } from '../../hooks/useJournalForm';
import { Button } from '../buttons/Button';
import { FormMessage } from '../inputs/FormMessage';

interface SheetFormActionsProps {
  form: FormSubmission;
  saveLabel: string;
  /** Called after a save and on Cancel. */
  onClose(): void;
}

export function SheetFormActions({
  form,
  saveLabel,
  onClose,
}: SheetFormActionsProps) {
  async function saveForm(): Promise<void> {
    if ((await form.submit()) !== null) {
      onClose();
    }
  }

  return (
    <>
      <FormMessage message={form.message} />
      <Button label={saveLabel} isBusy={form.isSaving} onPress={saveForm} />
      <Button label="Cancel" variant="quiet" onPress={onClose} />
    </>
  );
}
