import { useBackupController } from '../context/BackupContext';
import { usePlatform } from '../context/PlatformContext';

/** 'everywhere' also deletes the account when signed in, and rejects with a `BackupApiError` if that fails. */
export type DeletionScope = 'everywhere' | 'phone';

/** Deletes the rows, the photo files and the exported PDFs. */
export function useDeleteAllData(): (scope: DeletionScope) => Promise<void> {
  const { deleteAllData, deletePhoneData } = useBackupController();
  const { pdfExporter } = usePlatform();
  return async scope => {
    await (scope === 'everywhere' ? deleteAllData() : deletePhoneData());
    await pdfExporter.removePdfs();
  };
}
