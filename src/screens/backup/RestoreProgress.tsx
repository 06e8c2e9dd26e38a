import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { FactRow } from '../../components/cards/FactRow';
import { Notice } from '../../components/common/Notice';
import { useBackupController } from '../../context/BackupContext';
import { formatNumber } from '../../domain/numbers';
import type { BackupStatus } from '../../services/sync/backupState';
import type { CycleProgress } from '../../services/sync/cycleContext';
import { colors } from '../../theme';
import { RestoreFrame } from './RestoreFrame';

const PAUSE_MESSAGES: Partial<Record<BackupStatus, string>> = {
  offline:
    'The backup cannot be reached. The restore will carry on when the connection returns.',
  failed:
    'The restore could not go on just now. It will try again by itself. Check that the phone has some free space.',
  signInRequired: 'Please sign in again to carry on.',
};

interface RestoreProgressProps {
  progress: CycleProgress;
  status: BackupStatus;
  onSignIn(): void;
}

export function RestoreProgress({
  progress,
  status,
  onSignIn,
}: RestoreProgressProps) {
  const navigation = useNavigation();
  const { syncNow } = useBackupController();
  const isMotionReduced = useReducedMotion();
  const pauseMessage = PAUSE_MESSAGES[status];
  const isPaused = pauseMessage !== undefined;
  const isAnimated = !isPaused && !isMotionReduced;
  const retryAction =
    status === 'signInRequired'
      ? { label: 'Sign in again', onPress: onSignIn }
      : { label: 'Try again', onPress: syncNow };

  return (
    <RestoreFrame
      title={isPaused ? 'The restore is paused' : 'Restoring your journal'}
      message={
        isPaused
          ? 'What has arrived so far is kept on this phone.'
          : 'You can use the app while it carries on.'
      }
      actions={
        isPaused ? (
          <Button {...retryAction} />
        ) : (
          <Button
            label="Back to Settings"
            variant="secondary"
            onPress={navigation.goBack}
          />
        )
      }
    >
      {isPaused && <Notice message={pauseMessage} />}
      <Card>
        {progress.phase === 'records' ? (
          <FactRow
            label="Records on this phone"
            value={formatNumber(progress.recordCount)}
          />
        ) : (
          <FactRow
            label="Photos"
            value={`${formatNumber(progress.completedCount)} of ${formatNumber(
              progress.totalCount,
            )}`}
          />
        )}
        <View aria-hidden>
          <Bar
            width={null}
            height={8}
            borderWidth={0}
            progress={
              progress.phase === 'photos'
                ? progress.completedCount / progress.totalCount
                : 0
            }
            indeterminate={isAnimated && progress.phase === 'records'}
            animated={isAnimated}
            color={isPaused ? colors.overdueBar : colors.primary}
            unfilledColor={colors.track}
          />
        </View>
      </Card>
    </RestoreFrame>
  );
}
