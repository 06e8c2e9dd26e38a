import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import type { FormSubmission } from '../../hooks/useJournalForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import type { DeletionTarget } from '../../services/deletionService';
import { spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { BottomBar } from '../common/BottomBar';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { DeletePrompt } from '../popups/DeletePrompt';
import { Sheet } from '../popups/Sheet';
import { SheetIntro } from '../popups/SheetIntro';
import { hideToast, showToast } from '../popups/toast';
import { FormMessage } from './FormMessage';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  saveLabel: string;
  form: FormSubmission;
  photo?: PhotoDraft;
  /** The stored entry that the form edits. Adds a Delete button. */
  entry?: DeletionTarget;
  /** Defaults to going back. */
  onSaved?(recordId: string): void;
}

/** The frame of every form: header, scrolling fields, save bar, and the sheets that confirm leaving and deleting. */
export function FormScreen({
  title,
  saveLabel,
  form,
  photo,
  entry,
  children,
  ...props
}: FormScreenProps) {
  const navigation = useNavigation();
  const onSaved = props.onSaved ?? (() => navigation.goBack());
  const deleteRecord = useDeleteRecord();
  const guard = useLeaveGuard(form.isDirty || photo?.change !== undefined);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  useEffect(hideToast, []);

  async function saveForm(): Promise<void> {
    const recordId = await form.submit();
    if (recordId !== null) {
      Keyboard.dismiss();
      guard.release();
      onSaved(recordId);
    }
  }

  async function deleteEntry(target: DeletionTarget): Promise<void> {
    await deleteRecord(target);
    setIsDeleteOpen(false);
    guard.release();
    navigation.goBack();
    showToast({ message: 'Entry deleted' });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <ScreenHeader title={title} isForm>
          {entry && (
            <IconButton
              icon={Trash}
              label="Delete entry"
              onPress={() => setIsDeleteOpen(true)}
            />
          )}
        </ScreenHeader>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
        >
          {children}
        </ScrollView>
        <BottomBar>
          <FormMessage message={form.message} />
          <Button
            label={saveLabel}
            isBusy={form.isSaving || photo?.isResizing}
            onPress={saveForm}
          />
        </BottomBar>
      </Screen>
      {guard.isAsking && (
        <Sheet onClose={guard.stay}>
          <SheetIntro
            title="Leave without saving?"
            message="What you have changed here will not be kept."
          />
          <Button label="Keep editing" onPress={guard.stay} />
          <Button
            label="Discard changes"
            variant="quietDestructive"
            onPress={guard.discard}
          />
        </Sheet>
      )}
      {isDeleteOpen && entry && (
        <Sheet onClose={() => setIsDeleteOpen(false)}>
          <DeletePrompt
            title="Delete this entry?"
            message="It will be removed from your journal, and this cannot be undone."
            confirmLabel="Delete"
            onConfirm={() => deleteEntry(entry)}
            onCancel={() => setIsDeleteOpen(false)}
          />
        </Sheet>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: {
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
