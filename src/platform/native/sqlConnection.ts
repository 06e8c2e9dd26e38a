import { open } from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import type { SqlConnection } from '../sqlConnection';
import { createPrivateDirectory } from './fileSystem';

const DATABASE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/database`;

export async function openSqlConnection(): Promise<SqlConnection> {
  await createPrivateDirectory(DATABASE_DIRECTORY);
  const database = open({
    name: 'hen-record.sqlite',
    location: DATABASE_DIRECTORY,
  });
  return {
    async execute(sql, parameters) {
      const { rows } = await database.execute(sql, parameters);
      return rows;
    },
    close: () => database.closeAsync(),
  };
}
