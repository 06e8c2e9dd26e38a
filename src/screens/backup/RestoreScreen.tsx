import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { showWriteError } from '../../components/popups/toast';
import { Routes } from '../../constants/routes';
import { useBackupController } from '../../context/BackupContext';
import { useBackupState } from '../../hooks/useBackup';
import type { ScreenProps } from '../../navigation/routeParams';
import { RestoreIntro } from './RestoreIntro';
import { RestoreProgress } from './RestoreProgress';
import { RestoreResult } from './RestoreResult';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const controller = useBackupController();
  const { status, email, restore } = useBackupState();

  function openSignIn(): void {
    navigation.navigate(Routes.SignIn, { purpose: 'restore' });
  }

  async function startRestore(): Promise<void> {
    if ((await controller.restore()) === 'signInRequired') {
      openSignIn();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Restore" />
      {restore === null && (
        <RestoreIntro
          email={email}
          onStart={() => startRestore().catch(showWriteError)}
        />
      )}
      {restore !== null && restore.phase !== 'complete' && (
        <RestoreProgress
          progress={restore}
          status={status}
          onSignIn={openSignIn}
        />
      )}
      {restore?.phase === 'complete' && (
        <RestoreResult
          summary={restore.summary}
          email={email}
          onSignIn={openSignIn}
        />
      )}
    </Screen>
  );
}
