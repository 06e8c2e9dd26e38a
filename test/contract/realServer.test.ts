import { createFetchPhotoTransfer } from '../../dev/standIns/fetchPhotoTransfer';
import { createHttpBackupApi } from '../../src/api/httpBackupApi';
import { describeBackupApiContract } from './backupApiContract';
import { startLocalServer } from './localServer';

let server;

beforeAll(async () => {
  server = await startLocalServer('hen_record_contract');
});

afterAll(() => server?.stop());

describeBackupApiContract({
  createApi: photoFiles =>
    createHttpBackupApi({
      baseUrl: server.baseUrl,
      photoTransfer: createFetchPhotoTransfer(photoFiles),
    }),
  readCode: email => server.readCode(email),
});
