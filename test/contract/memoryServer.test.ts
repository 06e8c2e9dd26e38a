import { createMemoryBackupApi } from '../../dev/standIns/memoryBackupApi';
import { createMemoryBackupServer } from '../../dev/standIns/memoryBackupServer';
import { describeBackupApiContract } from './backupApiContract';

const server = createMemoryBackupServer();

describeBackupApiContract({
  createApi: photoFiles => createMemoryBackupApi({ photoFiles, server }),
  readCode: server.readCode,
});
