import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AppState } from 'react-native';
import {
  createBackupController,
  type BackupController,
} from '../services/sync/backupController';
import { usePlatform } from './PlatformContext';
import { JOURNAL_KEY, PHOTO_FILE_KEY, refreshQueries } from './queryClient';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const BackupContext = createContext<BackupController | null>(null);

/** Provides the controller and not its state, so that a sync cycle renders only the callers of `useBackupState`. */
export function BackupProvider({ children }: PropsWithChildren) {
  const { backupApi, tokenStore, networkStatus } = usePlatform();
  const services = useServices();
  const queryClient = useQueryClient();
  const [controller] = useState(() =>
    createBackupController({
      ...services,
      backupApi,
      tokenStore,
      networkStatus,
    }),
  );

  useEffect(() => {
    const unsubscribeFromData = controller.subscribeToDataChanges(() => {
      refreshQueries(queryClient, JOURNAL_KEY);
      refreshQueries(queryClient, PHOTO_FILE_KEY);
    });
    // iOS reports 'inactive' for brief interruptions, which need not close the socket.
    const appStateSubscription = AppState.addEventListener('change', state =>
      controller.setForeground(state !== 'background'),
    );
    controller.start();
    return () => {
      unsubscribeFromData();
      appStateSubscription.remove();
      controller.stop();
    };
  }, [controller, queryClient]);

  return <BackupContext value={controller}>{children}</BackupContext>;
}

export function useBackupController(): BackupController {
  return useRequiredContext(BackupContext, 'BackupContext');
}
