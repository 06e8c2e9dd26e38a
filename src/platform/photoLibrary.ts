export type PhotoLibraryResult =
  | { status: 'picked'; temporaryUri: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoLibrary {
  pickPhoto(): Promise<PhotoLibraryResult>;
}
