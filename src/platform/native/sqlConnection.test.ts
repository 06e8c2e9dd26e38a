import { open } from '@op-engineering/op-sqlite';
import {
  directories,
  resetFileSystem,
} from '../../../test/support/fakeReactNativeFs';
import { openSqlConnection } from './sqlConnection';

jest.mock('react-native-fs', () =>
  require('../../../test/support/fakeReactNativeFs'),
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

let database;

beforeEach(() => {
  resetFileSystem();
  database = { execute: jest.fn(), closeAsync: jest.fn() };
  jest.mocked(open).mockReset().mockReturnValue(database);
});

test('opens the database in a directory that is excluded from iOS backups', async () => {
  await openSqlConnection();
  const [{ location }] = jest.mocked(open).mock.lastCall;
  expect(directories.get(location)).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('rejects when the database cannot be opened', async () => {
  jest.mocked(open).mockImplementation(() => {
    throw new Error('could not open database');
  });
  await expect(openSqlConnection()).rejects.toThrow('could not open database');
});

test('returns the rows of a query with parameters', async () => {
  database.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ total: 3 }] });
  const connection = await openSqlConnection();
  expect(await connection.execute('SELECT ? AS total', [3])).toEqual([
    { total: 3 },
  ]);
  expect(database.execute).toHaveBeenCalledWith('SELECT ? AS total', [3]);
});

test('closes the database', async () => {
  const connection = await openSqlConnection();
  await connection.close();
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
