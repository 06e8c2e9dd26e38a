import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash-2';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconTile } from '../../components/cards/IconTile';
import { SheetIntro } from '../../components/popups/SheetIntro';
import type { DeletionScope } from '../../hooks/useDeleteAllData';
import { colors } from '../../theme';

export type DeleteAllStep =
  | 'signedOut'
  | 'signedIn'
  | 'confirmBackup'
  | 'deleting'
  | 'backupFailed'
  | 'signInRequired'
  | 'phoneFailed';

interface DeleteAllPromptProps {
  step: DeleteAllStep;
  /** The current or last account's address. */
  email: string | null;
  /** null closes the sheet. */
  onStepChange(step: DeleteAllStep | null): void;
  onDelete(scope: DeletionScope): void;
  onSignIn(): void;
}

const PHONE_LOSS_MESSAGE =
  'Every hen, entry and photo will be removed from this phone, along with the coop history. This cannot be undone.';

const deleteTile = (
  <IconTile icon={Trash} surface="destructiveSurface" size={60} />
);
const failureTile = (
  <IconTile icon={CloudOff} surface="overdueSurface" size={60} />
);

export function DeleteAllPrompt({
  step,
  email,
  onStepChange,
  onDelete,
  onSignIn,
}: DeleteAllPromptProps) {
  const closeSheet = () => onStepChange(null);
  const cancelButton = (
    <Button label="Cancel" variant="quiet" onPress={closeSheet} />
  );

  switch (step) {
    case 'signedOut':
      return (
        <>
          <SheetIntro
            illustration={deleteTile}
            title="Delete all data?"
            message={`${PHONE_LOSS_MESSAGE}\n\n${
              email
                ? `You are signed out, so the backup for ${email} will stay. To delete that too, sign in first, which turns backup on, and then come back here.`
                : 'You are not signed in, so if you have a backup, it will stay.'
            }`}
          />
          {email && (
            <Button
              label="Sign in first"
              variant="secondary"
              onPress={onSignIn}
            />
          )}
          <Button
            label="Delete from this phone"
            variant="destructive"
            onPress={() => onDelete('phone')}
          />
          {cancelButton}
        </>
      );
    case 'signedIn':
      // Continue lies where the next step has Cancel, so a double tap deletes nothing.
      return (
        <>
          <SheetIntro
            illustration={deleteTile}
            title="Delete all data?"
            message={PHONE_LOSS_MESSAGE}
          />
          <Button label="Keep my journal" onPress={closeSheet} />
          <Button
            label="Continue"
            variant="quietDestructive"
            onPress={() => onStepChange('confirmBackup')}
          />
        </>
      );
    case 'confirmBackup':
      return (
        <>
          <SheetIntro
            illustration={deleteTile}
            title="Delete your backup too?"
            message={`The backup for ${email} will be deleted, and other phones will stop backing up. If you have a new phone, empty this one only.`}
          />
          <Button
            label="Delete from this phone only"
            variant="secondary"
            onPress={() => onDelete('phone')}
          />
          <Button
            label="Delete everything"
            variant="destructive"
            onPress={() => onDelete('everywhere')}
          />
          {cancelButton}
        </>
      );
    case 'deleting':
      return (
        <SheetIntro
          illustration={
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.heading}
            />
          }
          title="Deleting…"
          message="This can take a few seconds."
        />
      );
    case 'backupFailed':
    case 'signInRequired':
      return (
        <>
          <SheetIntro
            illustration={failureTile}
            title="This phone is unchanged"
            message={`${
              step === 'signInRequired'
                ? 'Your backup can be deleted once you sign in again.'
                : 'The backup server did not confirm the deletion, so your backup may still be there.'
            } You can also empty this phone and leave the backup as it is.`}
          />
          {step === 'signInRequired' ? (
            <Button label="Sign in again" onPress={onSignIn} />
          ) : (
            <Button label="Try again" onPress={() => onDelete('everywhere')} />
          )}
          <Button
            label="Keep my journal"
            variant="secondary"
            onPress={closeSheet}
          />
          <Button
            label="Delete from this phone only"
            variant="quietDestructive"
            onPress={() => onDelete('phone')}
          />
        </>
      );
    case 'phoneFailed':
      return (
        <>
          <SheetIntro
            title="Some data is still on this phone"
            message="The deletion did not finish. Please try again."
          />
          <Button
            label="Try again"
            variant="destructive"
            onPress={() => onDelete('phone')}
          />
          {cancelButton}
        </>
      );
  }
}
