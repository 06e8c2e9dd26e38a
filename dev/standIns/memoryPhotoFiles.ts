import type { PhotoFiles } from '../../src/platform/photoFiles';

export interface MemoryPhotoFiles extends PhotoFiles {
  /** Base64 contents by URI, temporary files included. */
  contents: Map<string, string>;
  /** The photo directory's URI, with its trailing slash. */
  directory: string;
  /** Returns the URI of a new temporary file. */
  writeTemporary(base64: string): string;
}

export function createMemoryPhotoFiles(
  directory = 'file:///documents/photos/',
): MemoryPhotoFiles {
  const contents = new Map<string, string>();
  let temporaryFileCount = 0;

  async function readBase64(uri: string): Promise<string> {
    const content = contents.get(uri);
    if (content === undefined) {
      throw new Error(`No file at uri ${uri}`);
    }
    return content;
  }

  return {
    contents,
    directory,
    readBase64,
    writeTemporary(base64) {
      const uri = `file:///cache/${++temporaryFileCount}.jpg`;
      contents.set(uri, base64);
      return uri;
    },
    async findUri(fileName) {
      return contents.has(directory + fileName) ? directory + fileName : null;
    },
    async listFileNames() {
      return [...contents.keys()]
        .filter(uri => uri.startsWith(directory))
        .map(uri => uri.slice(directory.length));
    },
    async moveIn(temporaryUri, fileName) {
      contents.set(directory + fileName, await readBase64(temporaryUri));
      contents.delete(temporaryUri);
    },
    async remove(fileName) {
      contents.delete(directory + fileName);
    },
    async removeTemporary(temporaryUri) {
      contents.delete(temporaryUri);
    },
  };
}
