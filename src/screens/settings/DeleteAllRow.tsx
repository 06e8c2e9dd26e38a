import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { BackupApiError } from '../../api/backupApiError';
import { ListRow } from '../../components/cards/ListRow';
import { Sheet } from '../../components/popups/Sheet';
import { showToast } from '../../components/popups/toast';
import { Routes } from '../../constants/routes';
import { useBackupState } from '../../hooks/useBackup';
import {
  useDeleteAllData,
  type DeletionScope,
} from '../../hooks/useDeleteAllData';
import { useLastAccountEmail } from '../../hooks/useSettings';
import { DeleteAllPrompt, type DeleteAllStep } from './DeleteAllPrompt';

function getFailureStep(error: unknown): DeleteAllStep {
  if (!(error instanceof BackupApiError)) {
    return 'phoneFailed';
  }
  return error.kind === 'unauthorised' ? 'signInRequired' : 'backupFailed';
}

export function DeleteAllRow() {
  const navigation = useNavigation();
  const deleteAllData = useDeleteAllData();
  const isSignedIn = useBackupState().email !== null;
  const lastEmail = useLastAccountEmail();
  // Held outside the sheet, so that a failure reopens a sheet that was swiped away.
  const [step, setStep] = useState<DeleteAllStep | null>(null);

  async function deleteData(scope: DeletionScope): Promise<void> {
    setStep('deleting');
    try {
      await deleteAllData(scope);
    } catch (error) {
      setStep(getFailureStep(error));
      return;
    }
    setStep(null);
    navigation.navigate(Routes.Tabs, undefined, { pop: true });
    showToast({
      message:
        scope === 'everywhere'
          ? 'Deleted from this phone and your backup'
          : 'Deleted from this phone',
    });
  }

  function openSignIn(): void {
    setStep(null);
    navigation.navigate(Routes.SignIn, { purpose: 'backup' });
  }

  return (
    <>
      <ListRow
        icon={Trash}
        surface="destructiveSurface"
        title="Delete all data"
        titleColor="destructive"
        subtitle={
          isSignedIn ? 'From this phone and your backup' : 'From this phone'
        }
        onPress={() => setStep(isSignedIn ? 'signedIn' : 'signedOut')}
      />
      {step !== null && (
        <Sheet onClose={() => setStep(null)}>
          <DeleteAllPrompt
            step={step}
            email={lastEmail}
            onStepChange={setStep}
            onDelete={deleteData}
            onSignIn={openSignIn}
          />
        </Sheet>
      )}
    </>
  );
}
