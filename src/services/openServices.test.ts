import { createTestContext } from '../../test/support/createTestContext';
import { createTestPhoto } from '../../test/support/records';
import { openServices } from './openServices';

let platform;

beforeEach(async () => {
  const context = await createTestContext();
  platform = {
    ...context,
    openSqlConnection: async () => context.connection,
    pdfExporter: { removePdfs: jest.fn() },
  };
});

test('app start removes the photo files that have no record', async () => {
  await createTestPhoto(platform);

  await openServices(platform);

  expect(await platform.photoFiles.listFileNames()).toEqual([]);
});

test('a failed clean-up does not keep the journal closed', async () => {
  platform.pdfExporter.removePdfs.mockRejectedValue(new Error('EACCES'));

  await expect(openServices(platform)).resolves.toHaveProperty('database');
});
