import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { ListRow } from '../../components/cards/ListRow';
import { Notice } from '../../components/common/Notice';
import { Sheet } from '../../components/popups/Sheet';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { showToast, showWriteError } from '../../components/popups/toast';
import { useBackupController } from '../../context/BackupContext';
import { usePendingCounts } from '../../hooks/useBackup';
import { describeWaiting } from './backupStatusText';

export function AccountRow({ email }: { email: string }) {
  const { signOut } = useBackupController();
  const counts = usePendingCounts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function confirmSignOut(): void {
    closeSheet();
    signOut().then(() => showToast({ message: 'Signed out' }), showWriteError);
  }

  return (
    <>
      <ListRow
        icon={UserRound}
        surface="moultSurface"
        title="Sign out"
        subtitle={email}
        subtitleLineCount={1}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={closeSheet}>
          <SheetIntro
            title="Sign out of backup?"
            message={`Your journal stays on this phone, and the backup for ${email} stays as it is. Nothing more is backed up until you sign in again.`}
          />
          {counts &&
            counts.waitingRecordCount + counts.waitingPhotoCount > 0 && (
              <Notice
                message={`You have ${describeWaiting(counts)} to be backed up.`}
              />
            )}
          <Button label="Sign out" onPress={confirmSignOut} />
          <Button label="Cancel" variant="quiet" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
