import { getDayOfYear } from 'date-fns/getDayOfYear';
import { createRecordId } from '../../src/database/recordStore';
import {
  countDaysBetween,
  getYear,
  listDates,
  parseLocalDate,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../../src/domain/dates';
import type {
  CareEntry,
  EggRecord,
  Entry,
  HealthEntry,
  Hen,
  MoultStage,
  Observation,
} from '../../src/domain/records';
import type { DemoProfile } from './henProfiles';
import type { Random } from './random';

const FIRST_EGG_AGE_DAYS = 150;
const FIRST_MOULT_AGE_DAYS = 400;
const MOULT_LENGTH_DAYS = 66;
const OBSERVATION_INTERVAL_DAYS = 14;

const CARE_CHOICES: Array<Pick<CareEntry, 'type' | 'item' | 'amount'>> = [
  { type: 'feed', item: 'Layers pellets', amount: 'One scoop' },
  { type: 'feed', item: 'Warm mash', amount: 'Half a bowl' },
  { type: 'treat', item: 'Sweetcorn', amount: 'A small handful' },
  { type: 'treat', item: 'Sunflower seeds', amount: 'A pinch' },
  { type: 'dustBath', item: 'Dry soil and sand', amount: null },
];

const PAST_AILMENTS = [
  { symptomCode: 'mites', text: 'A few mites under her wings', vetFlag: false },
  {
    symptomCode: 'combScabs',
    text: 'Two small scabs after a squabble',
    vetFlag: false,
  },
  { symptomCode: 'lameness', text: 'Favouring her left leg', vetFlag: true },
];

export interface HenRecords {
  hen: Hen;
  eggRecords: EggRecord[];
  observations: Observation[];
  healthEntries: HealthEntry[];
  careEntries: CareEntry[];
}

interface HenDay {
  date: LocalDate;
  ageDays: number;
  /** From 0 at midwinter to 1 at midsummer. */
  daylight: number;
  moultStage: MoultStage;
}

function describeDay(
  date: LocalDate,
  hatchDate: LocalDate,
  moultStartDay: number,
): HenDay {
  const dayOfYear = getDayOfYear(parseLocalDate(date));
  const ageDays = countDaysBetween(hatchDate, date);
  const moultThird = Math.floor(
    ((dayOfYear - moultStartDay) / MOULT_LENGTH_DAYS) * 3,
  );
  const moultStage =
    (['starting', 'heavy', 'regrowing'] as const)[moultThird] ?? 'none';
  return {
    date,
    ageDays,
    daylight: (1 - Math.cos(((dayOfYear + 20) / 365) * 2 * Math.PI)) / 2,
    moultStage: ageDays > FIRST_MOULT_AGE_DAYS ? moultStage : 'none',
  };
}

function getLayProbability(
  { ageDays, daylight, moultStage }: HenDay,
  layRate: number,
): number {
  if (ageDays < FIRST_EGG_AGE_DAYS) {
    return 0;
  }
  return moultStage === 'none' ? layRate * (0.55 + 0.45 * daylight) : 0.05;
}

function buildObservation(
  day: HenDay,
  adultWeightG: number,
  random: Random,
): Omit<Observation, keyof Entry> {
  const moultLoss = { none: 0, starting: 0.04, heavy: 0.1, regrowing: 0.06 }[
    day.moultStage
  ];
  const growth = Math.min(1, 0.2 + day.ageDays / 280);
  const weightG =
    adultWeightG *
    growth *
    (0.97 + 0.04 * day.daylight - moultLoss + 0.012 * random.nextFraction());
  return {
    at: new Date(`${day.date}T07:20`).toISOString(),
    combColour:
      day.moultStage === 'none' && day.ageDays > FIRST_EGG_AGE_DAYS
        ? 'brightRed'
        : random.pick(['pink', 'pale'] as const),
    combNote: null,
    weightG: Math.round(weightG / 10) * 10,
    moultStage: day.moultStage,
    cropState: random.nextBoolean(0.4) ? 'emptyAm' : null,
    note: null,
  };
}

export function generateHenRecords(
  profile: DemoProfile,
  range: DateRange,
  createdAt: Date,
  random: Random,
): HenRecords {
  const hatchDate = shiftDate(range.end, -profile.ageDays);
  const statusDate =
    profile.rehomedDaysAgo === undefined
      ? null
      : shiftDate(range.end, -profile.rehomedDaysAgo);
  const { name, breed, temperament, note = null } = profile;
  const hen: Hen = {
    id: createRecordId(),
    name,
    breed,
    hatchDate,
    temperament,
    temperamentNote: null,
    note,
    status: statusDate === null ? 'active' : 'rehomed',
    statusDate,
    createdAt: createdAt.toISOString(),
  };
  const createEntry = (date: LocalDate): Entry => ({
    id: createRecordId(),
    henId: hen.id,
    date,
  });
  const moultStartDay = 245 + Math.floor(random.nextFraction() * 30);
  const days = listDates({ start: range.start, end: statusDate ?? range.end })
    .map(date =>
      describeDay(date, hatchDate, moultStartDay + ((getYear(date) * 7) % 16)),
    )
    .filter(day => day.ageDays > 100);
  const pastDays = days.filter(day => day.date < range.end);

  const eggRecords = days
    .filter(day => random.nextBoolean(getLayProbability(day, profile.layRate)))
    .map(day => ({
      ...createEntry(day.date),
      count: random.nextBoolean(0.015) ? 2 : 1,
      softShell: random.nextBoolean(0.015),
      doubleYolk: random.nextBoolean(0.025),
      abnormal: random.nextBoolean(0.005),
      note: random.nextBoolean(0.02) ? 'Found under the rosemary' : null,
    }));
  const observations = pastDays
    .filter(day => day.ageDays % OBSERVATION_INTERVAL_DAYS === 0)
    .map(day => ({
      ...createEntry(day.date),
      ...buildObservation(day, profile.weightG, random),
    }));
  const careEntries = pastDays
    .filter(() => random.nextBoolean(0.2))
    .map(day => ({ ...createEntry(day.date), ...random.pick(CARE_CHOICES) }));
  const healthEntries: HealthEntry[] = pastDays
    .slice(0, -10)
    .filter(() => random.nextBoolean(0.006))
    .map(day => ({
      ...createEntry(day.date),
      ...random.pick(PAST_AILMENTS),
      status: 'resolved',
      resolvedAt: shiftDate(day.date, 8),
    }));
  if (profile.hasSourCrop) {
    healthEntries.push({
      ...createEntry(range.end),
      symptomCode: 'sourCrop',
      text: 'Squishy and smells off at first light',
      vetFlag: true,
      status: 'open',
      resolvedAt: null,
    });
  }
  return { hen, eggRecords, observations, healthEntries, careEntries };
}
