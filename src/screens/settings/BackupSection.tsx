import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { ListRow } from '../../components/cards/ListRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { AppText, type ColorName } from '../../components/common/AppText';
import type { IconComponent } from '../../components/common/icon';
import { Notice } from '../../components/common/Notice';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { showWriteError } from '../../components/popups/toast';
import { Routes } from '../../constants/routes';
import { useBackupController } from '../../context/BackupContext';
import { useBackupState, usePendingCounts } from '../../hooks/useBackup';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type {
  BackupStatus,
  RestoreState,
} from '../../services/sync/backupState';
import { spacing } from '../../theme';
import { AccountRow } from './AccountRow';
import {
  describeBackupStatus,
  describeWaiting,
  listBackupNotes,
} from './backupStatusText';

const STATUS_TILES: Record<
  BackupStatus,
  { icon: IconComponent; surface: ColorName }
> = {
  off: { icon: Cloud, surface: 'tile' },
  idle: { icon: CloudCheck, surface: 'careSurface' },
  syncing: { icon: CloudUpload, surface: 'careSurface' },
  offline: { icon: CloudOff, surface: 'overdueSurface' },
  failed: { icon: CloudOff, surface: 'overdueSurface' },
  signInRequired: { icon: CloudOff, surface: 'overdueSurface' },
};

function describeRestore(restore: RestoreState | null): string {
  if (restore === null) {
    return 'Bring your flock onto this phone';
  }
  return restore.phase === 'complete'
    ? 'Finished. See the summary'
    : 'Not finished yet. See its progress';
}

export function BackupSection() {
  const navigation = useNavigation();
  const { turnBackupOn, turnBackupOff, syncNow } = useBackupController();
  const state = useBackupState();
  const counts = usePendingCounts();
  const now = useCurrentTime(millisecondsInMinute);
  const { status, email, lastSyncAt } = state;
  const isOn = status !== 'off';

  function openSignIn(): void {
    navigation.navigate(Routes.SignIn, { purpose: 'backup' });
  }

  async function toggleBackup(): Promise<void> {
    if (isOn) {
      await turnBackupOff();
    } else if ((await turnBackupOn()) === 'signInRequired') {
      openSignIn();
    }
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          {...STATUS_TILES[status]}
          title="Cloud backup"
          subtitle={describeBackupStatus(state, counts, now)}
          value={isOn}
          onChange={() => toggleBackup().catch(showWriteError)}
        />
        {isOn && (
          <Touchable
            onPress={status === 'signInRequired' ? openSignIn : syncNow}
          >
            <ListRow
              icon={RefreshCw}
              surface="moultSurface"
              title="Back up now"
              subtitle={counts && describeWaiting(counts)}
            />
          </Touchable>
        )}
        <ListRow
          icon={CloudDownload}
          surface="moultSurface"
          title="Restore"
          subtitle={describeRestore(state.restore)}
          onPress={() => navigation.navigate(Routes.Restore)}
        />
        {email !== null && <AccountRow email={email} />}
      </RowGroup>
      {status === 'signInRequired' && (
        <Notice message="Please sign in again to carry on backing up. Your changes are kept on this phone.">
          <Button label="Sign in again" isSmall onPress={openSignIn} />
        </Notice>
      )}
      {isOn ? (
        listBackupNotes(state, counts).map(note => (
          <Notice key={note} message={note} />
        ))
      ) : (
        <AppText variant="caption" style={styles.footnote}>
          {lastSyncAt === null
            ? 'Without backup, your journal lives only on this phone. If the phone is lost or the app is removed, the journal goes with it.'
            : 'While backup is off, what you add lives only on this phone. Your earlier backup stays as it was.'}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.gap },
});
