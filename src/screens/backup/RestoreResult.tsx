import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatTiles } from '../../components/cards/StatTiles';
import { Notice } from '../../components/common/Notice';
import { Routes } from '../../constants/routes';
import { useBackupController } from '../../context/BackupContext';
import { formatCount, formatNumber } from '../../domain/numbers';
import type { RestoreSummary } from '../../services/sync/backupCounts';
import { RestoreFrame } from './RestoreFrame';

interface RestoreResultProps {
  summary: RestoreSummary;
  email: string | null;
  onSignIn(): void;
}

export function RestoreResult({
  summary,
  email,
  onSignIn,
}: RestoreResultProps) {
  const navigation = useNavigation();
  const { dismissRestoreSummary } = useBackupController();
  const { henCount, entryCount, photoCount, unavailablePhotoCount } = summary;

  // The summary is shown once, however the keeper leaves it.
  useEffect(() => dismissRestoreSummary, [dismissRestoreSummary]);

  if (henCount === 0 && entryCount === 0) {
    return (
      <RestoreFrame
        illustration="emptyBackup"
        title="This backup is empty"
        message={`There are no hens or entries under ${email}. You may have backed up with another address.`}
        actions={
          <>
            <Button label="Try another address" onPress={onSignIn} />
            <Button label="Done" variant="quiet" onPress={navigation.goBack} />
          </>
        }
      />
    );
  }
  return (
    <RestoreFrame
      illustration="yard"
      title="Restore finished"
      message={`Your journal is merged with the backup for ${email}. This is what the phone now holds.`}
      actions={
        <Button
          label="See your flock"
          onPress={() =>
            navigation.reset({ index: 0, routes: [{ name: Routes.Tabs }] })
          }
        />
      }
    >
      <StatTiles
        statistics={[
          {
            label: henCount === 1 ? 'Hen' : 'Hens',
            value: formatNumber(henCount),
          },
          {
            label: entryCount === 1 ? 'Entry' : 'Entries',
            value: formatNumber(entryCount),
          },
          {
            label: photoCount === 1 ? 'Photo' : 'Photos',
            value: formatNumber(photoCount),
          },
        ]}
      />
      {unavailablePhotoCount > 0 && (
        <Notice
          message={`The backup does not have ${formatCount(
            unavailablePhotoCount,
            'photo',
          )} yet. Photos arrive once the phone that took them has backed up.`}
        />
      )}
    </RestoreFrame>
  );
}
