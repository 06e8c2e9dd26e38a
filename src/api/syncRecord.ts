import type { Instant, RecordsByType, RecordType } from '../domain/records';
import type { components } from './schema.generated';

export type ServerSchemas = components['schemas'];

export type RecordData<Type extends RecordType> = Omit<
  RecordsByType[Type],
  'id'
>;

/** A record as it is pushed and pulled. `data` is null if and only if `deleted` is true. */
export type SyncRecord = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    updatedAt: Instant;
    deleted: boolean;
    data: RecordData<Type> | null;
  };
}[RecordType];

type ServerRecord =
  | ServerSchemas['PushRequest']['records'][number]
  | ServerSchemas['PullResponse']['records'][number];

/** Widens `id`, which the server narrows for a coopTask. */
type WithStringId<Source> = Source extends unknown
  ? Omit<Source, 'id'> & { id: string }
  : never;

type AssertAssignable<Source extends Target, Target> = Source;

/** Fails to compile if the app's records and the server's differ in a type, a field or a value. */
export type RecordDriftCheck = [
  AssertAssignable<ServerRecord, SyncRecord>,
  AssertAssignable<SyncRecord, WithStringId<ServerRecord>>,
];
