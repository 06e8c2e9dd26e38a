/**
 * An in-memory react-native-fs for `jest.mock`, with iOS's directory paths and the stricter
 * platform's behaviour for each call. Like the library, it does not percent-decode a path.
 */
const CONTAINER = '/var/mobile/Containers/Data/Application/1234';

/** File contents by path. */
export const files = new Map<string, string>();
/** The `mkdir` options by path. */
export const directories = new Map<string, object>();

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.set(`${CONTAINER}/tmp`, {});
}

/** On iOS, /var is a symbolic link to /private/var. */
function resolvePath(path) {
  return path.replace(/^\/private/, '').replace(/\/$/, '');
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

function assertExists(entries, path) {
  if (!entries.has(path)) {
    throw new Error(`No such file or directory: ${path}`);
  }
}

export default {
  DocumentDirectoryPath: `${CONTAINER}/Documents`,
  CachesDirectoryPath: `${CONTAINER}/Library/Caches`,
  TemporaryDirectoryPath: `/private${CONTAINER}/tmp/`,
  MainBundlePath: '/var/containers/Bundle/BackyardHenRecord.app',

  async exists(path) {
    return files.has(resolvePath(path));
  },
  async mkdir(path, options) {
    directories.set(resolvePath(path), options);
  },
  async readDir(path) {
    const directory = resolvePath(path);
    assertExists(directories, directory);
    return [...files.keys()]
      .filter(filePath => getParentPath(filePath) === directory)
      .map(filePath => ({ path: filePath, name: filePath.split('/').at(-1) }));
  },
  async readFile(path, encoding) {
    assertExists(files, resolvePath(path));
    return Buffer.from(files.get(resolvePath(path))).toString(encoding);
  },
  async readFileAssets(path, encoding) {
    return this.readFile(`assets/${path}`, encoding);
  },
  async moveFile(sourcePath, destinationPath) {
    const source = resolvePath(sourcePath);
    const destination = resolvePath(destinationPath);
    assertExists(files, source);
    assertExists(directories, getParentPath(destination));
    if (files.has(destination)) {
      throw new Error(`File exists: ${destination}`);
    }
    files.set(destination, files.get(source));
    files.delete(source);
  },
  async unlink(path) {
    assertExists(files, resolvePath(path));
    files.delete(resolvePath(path));
  },
};

export const TEMPORARY_DIRECTORY = `${CONTAINER}/tmp`;
