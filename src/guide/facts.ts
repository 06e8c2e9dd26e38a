import type { LocalDate } from '../domain/dates';
import type { EggDay } from '../domain/eggStatistics';
import type {
  HealthEntry,
  Hen,
  JournalEntry,
  Observation,
} from '../domain/records';
import type { WeightUnit } from '../domain/weight';

/** The length of `EggFacts.recentDays`. It covers a calendar month. */
export const EGG_HISTORY_DAYS = 31;

/** The length of `HenFacts.observations`. It reaches the previous year's moult. */
export const OBSERVATION_HISTORY_DAYS = 440;

export interface GuideLine {
  /** Starts with the hen's name. */
  text: string;
  /** The symptom of the prefilled health entry to offer with `text`. */
  suggestedSymptomCode: string | null;
  /** The day that the sign was seen. Defaults to today. */
  suggestedDate?: LocalDate;
}

export type ObservationReading = Pick<
  Observation,
  'id' | 'date' | 'at' | 'combColour' | 'moultStage' | 'cropState'
>;

/** A bounded part of her history. */
export interface HenFacts {
  hen: Hen;
  today: LocalDate;
  unit: WeightUnit;
  /** Newest first. */
  observations: ObservationReading[];
  /** Her open entries and her recently resolved ones, newest first. */
  healthEntries: HealthEntry[];
}

export interface EggFacts {
  lifetimeCount: number;
  thisYearCount: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
  /** The laying day before `lastDate`. */
  previousDate: LocalDate | null;
  /** The laying days that end on `lastDate`, oldest first. */
  recentDays: EggDay[];
}

export interface GuideFacts extends HenFacts {
  latestEntry: JournalEntry | null;
  eggs: EggFacts;
}

/** What a rule says about one entry. */
export interface Remark {
  /** One sentence that starts with the hen's name. */
  statement: string;
  /** One or two sentences. */
  comment: string;
  /** True if a comment on a laying pause may replace `comment`. */
  isRoutine?: boolean;
  /** The short form, for a line that a weight change leads. */
  clause?: string;
  suggestedSymptomCode?: string;
}
