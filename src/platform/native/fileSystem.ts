import RNFS from 'react-native-fs';

const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme from a URI but does not percent-decode it. */
export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, got ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** iOS reports the temporary directory with a trailing slash, and with or without the `/private` prefix. */
function normalisePath(path: string): string {
  return path.replace(/^\/private\//, '/').replace(/\/$/, '');
}

export function getTemporaryPath(fileName: string): string {
  return `${normalisePath(RNFS.TemporaryDirectoryPath)}/${fileName}`;
}

/** Whether `uri` is inside the app's own temporary or cache directory. */
export function isTemporaryUri(uri: string): boolean {
  if (!uri.startsWith(FILE_SCHEME)) {
    return false;
  }
  const path = normalisePath(convertUriToPath(uri));
  return (
    !path.split('/').includes('..') &&
    [RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath].some(directory =>
      path.startsWith(`${normalisePath(directory)}/`),
    )
  );
}

/** Creates `path` if it is missing and excludes it from iOS backups. Android's exclusion is in the manifest. */
export function createPrivateDirectory(path: string): Promise<void> {
  return RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** A missing file is not an error. */
export async function removeFile(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // Android rejects a missing file without an error code.
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

/** Replaces any file at `destinationPath`, which `RNFS.moveFile` refuses to do on iOS. */
export async function moveFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  await removeFile(destinationPath);
  await RNFS.moveFile(sourcePath, destinationPath);
}

export async function removeTemporaryFiles(
  shouldRemove: (fileName: string) => boolean,
): Promise<void> {
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  await Promise.all(
    entries
      .filter(entry => shouldRemove(entry.name))
      .map(entry => removeFile(entry.path)),
  );
}
