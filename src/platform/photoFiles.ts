/** The app's photo directory. Its path can change between launches, so files are addressed by name. */
export interface PhotoFiles {
  /** Resolves to a URI that `<Image>` can load, or null if the file is missing. */
  findUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Moves a temporary file into the directory, replacing any file of that name. */
  moveIn(temporaryUri: string, fileName: string): Promise<void>;
  /** A missing file is not an error. */
  remove(fileName: string): Promise<void>;
  /** Removes a file that the camera, the library or the resizer produced. A missing file is not an error. */
  removeTemporary(temporaryUri: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
}
