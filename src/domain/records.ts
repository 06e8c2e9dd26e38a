import type { LocalDate } from './dates';

/** ISO 8601 in UTC with milliseconds. */
export type Instant = string;

export const TEMPERAMENTS = [
  'calm',
  'friendly',
  'bossy',
  'flighty',
  'broody',
] as const;
export const ARCHIVE_STATUSES = ['deceased', 'rehomed'] as const;
export const COMB_COLOURS = [
  'brightRed',
  'pink',
  'pale',
  'purpleDark',
  'scabbed',
] as const;
export const MOULT_STAGES = ['none', 'starting', 'heavy', 'regrowing'] as const;
export const CROP_STATES = ['emptyAm', 'soft', 'hard', 'squishySour'] as const;
export const EGG_FLAGS = ['softShell', 'doubleYolk', 'abnormal'] as const;
export const HEALTH_STATUSES = ['open', 'resolved'] as const;
export const CARE_TYPES = ['feed', 'treat', 'dustBath'] as const;
export const CHORE_KINDS = ['runClean', 'bedding', 'predatorCheck'] as const;
export const ENTRY_TYPES = [
  'eggRecord',
  'observation',
  'healthEntry',
  'careEntry',
] as const;
export const RECORD_TYPES = [
  'hen',
  ...ENTRY_TYPES,
  'coopTask',
  'coopLog',
  'photo',
] as const;

export type Temperament = (typeof TEMPERAMENTS)[number];
export type ArchiveStatus = (typeof ARCHIVE_STATUSES)[number];
export type CombColour = (typeof COMB_COLOURS)[number];
export type MoultStage = (typeof MOULT_STAGES)[number];
export type CropState = (typeof CROP_STATES)[number];
export type EggFlag = (typeof EGG_FLAGS)[number];
export type HealthStatus = (typeof HEALTH_STATUSES)[number];
export type CareType = (typeof CARE_TYPES)[number];
export type ChoreKind = (typeof CHORE_KINDS)[number];
export type EntryType = (typeof ENTRY_TYPES)[number];
export type RecordType = (typeof RECORD_TYPES)[number];

export interface Hen {
  id: string;
  name: string;
  breed: string | null;
  hatchDate: LocalDate | null;
  temperament: Temperament | null;
  temperamentNote: string | null;
  note: string | null;
  status: 'active' | ArchiveStatus;
  statusDate: LocalDate | null;
  createdAt: Instant;
}

/** The fields that every entry in a hen's journal has. */
export interface Entry {
  id: string;
  henId: string;
  date: LocalDate;
}

export interface EggRecord extends Entry, Record<EggFlag, boolean> {
  count: number;
  note: string | null;
}

export interface Observation extends Entry {
  at: Instant;
  combColour: CombColour | null;
  combNote: string | null;
  weightG: number | null;
  moultStage: MoultStage | null;
  cropState: CropState | null;
  note: string | null;
}

export interface HealthEntry extends Entry {
  symptomCode: string | null;
  text: string;
  vetFlag: boolean;
  status: HealthStatus;
  resolvedAt: LocalDate | null;
}

export interface CareEntry extends Entry {
  type: CareType;
  item: string | null;
  amount: string | null;
}

export interface CoopTask {
  /** Equals `kind`, so that every phone edits the same record. */
  id: string;
  kind: ChoreKind;
  intervalDays: number;
}

export interface CoopLog {
  id: string;
  kind: ChoreKind;
  date: LocalDate;
  note: string | null;
}

export interface Photo {
  id: string;
  ownerType: 'hen' | 'observation';
  ownerId: string;
  takenAt: Instant;
  width: number;
  height: number;
}

export interface RecordsByType {
  hen: Hen;
  eggRecord: EggRecord;
  observation: Observation;
  healthEntry: HealthEntry;
  careEntry: CareEntry;
  coopTask: CoopTask;
  coopLog: CoopLog;
  photo: Photo;
}

/** A hen with her newest photo. */
export interface HenProfile extends Hen {
  photoId: string | null;
}

/** An observation with its newest photo and the nearest earlier weighing. */
export interface ObservationDetail extends Observation {
  photoId: string | null;
  previousWeightG: number | null;
  previousWeightDate: LocalDate | null;
}

/** An observation's photo with the observation's date. */
export interface CombPhoto {
  photoId: string;
  date: LocalDate;
}

export type JournalEntry =
  | { type: 'eggRecord'; record: EggRecord }
  | { type: 'observation'; record: ObservationDetail }
  | { type: 'healthEntry'; record: HealthEntry }
  | { type: 'careEntry'; record: CareEntry };
