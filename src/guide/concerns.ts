import { findSymptom } from '../constants/symptoms';
import {
  countDaysBetween,
  formatDayPhrase,
  type LocalDate,
} from '../domain/dates';
import { compactList } from '../domain/lists';
import type { HealthEntry } from '../domain/records';
import type { HenFacts, ObservationReading } from './facts';
import { hasOpenSymptom, listEarlierReadings } from './history';
import { joinSentences, pickVariant } from './phrasing';
import { getSymptomPhrase } from './symptomPhrases';

const DARK_COMB_BREEDS = /silkie|silky|cemani|sumatra/i;

/** From this hour she has certainly eaten, so a full crop is expected. */
const MORNING_END_HOUR = 12;

/** The age in days up to which an observed sign outlasts later entries of other types. */
const SIGN_RETENTION_DAYS = { combColour: 14, cropState: 2 };

/** The conditions under which a vet-worthy symptom becomes a same-day one, keyed by symptom code. */
const SAME_DAY_CONDITIONS: Partial<Record<string, string>> = {
  lameness: 'she cannot stand or a bone may be broken',
  swollenAbdomen: 'it affects her breathing',
  sneezing: 'several birds have it',
};

const SEVERITY = { probablyNormal: 0, vet: 1, vetToday: 2 } as const;

/** A sign that may need a vet. It takes precedence over every other remark. */
export interface Concern {
  /** The id of the observation or health entry. */
  sourceId: string;
  date: LocalDate;
  severity: (typeof SEVERITY)[keyof typeof SEVERITY];
  /** Two sentences at most, starting with the hen's name. */
  text: string;
  /** The short form, for a line that another concern leads. */
  clause: string;
  suggestedSymptomCode: string | null;
}

type Sign = Pick<Concern, 'severity' | 'text' | 'clause'> & {
  symptomCode: string;
};

/** Returns null for a dark-combed breed whose earlier readings were all dark. */
function describeDarkComb(
  facts: HenFacts,
  reading: ObservationReading,
): Sign | null {
  const { hen, today } = facts;
  const day = formatDayPhrase(reading.date, today);
  const sign = { symptomCode: 'darkComb', clause: `her comb was dark ${day}` };
  const earlierColours = listEarlierReadings(facts, reading)
    .map(({ combColour }) => combColour)
    .filter(colour => colour !== null && colour !== 'scabbed');
  const hasTurnedDark = earlierColours.some(colour => colour !== 'purpleDark');
  const isDarkBreed = DARK_COMB_BREEDS.test(hen.breed ?? '');
  if (isDarkBreed && !hasTurnedDark && earlierColours.length > 0) {
    return null;
  }
  if (isDarkBreed && !hasTurnedDark) {
    return {
      ...sign,
      severity: SEVERITY.probablyNormal,
      text: `${hen.name} had a dark comb ${day}, which is natural in her breed. Only if it has changed from her usual colour should she see a vet today.`,
    };
  }
  const condition =
    (reading.date < today && 'If it is still that colour') ||
    (!hasTurnedDark && 'Unless hers is dark by nature');
  return {
    ...sign,
    severity: SEVERITY.vetToday,
    text: condition
      ? `${hen.name} had a purple or dark comb ${day}, which can mean poor circulation or breathing. ${condition}, she should see a vet today.`
      : `${hen.name} should see a vet today. Her comb has turned purple or dark, which points to poor circulation or trouble breathing.`,
  };
}

function describeCrop(
  { hen, today }: HenFacts,
  { date, at, cropState }: ObservationReading,
): Sign {
  const day = formatDayPhrase(date, today);
  const isHard = cropState === 'hard';
  const texture = isHard ? 'hard' : 'squishy or sour';
  const isMorning = new Date(at).getHours() < MORNING_END_HOUR;
  const morningAdvice = isHard
    ? 'Before her first feed, that suggests a blockage and is worth showing a vet.'
    : 'In the morning that usually means a yeast overgrowth, and it is worth showing a vet.';
  const laterAdvice = isHard
    ? 'A full crop is normal by evening, but if it is still hard before her morning feed, show a vet.'
    : 'Feel it again before her morning feed, and if it is no different, show a vet.';
  return {
    symptomCode: isHard ? 'hardCrop' : 'sourCrop',
    severity: isMorning || !isHard ? SEVERITY.vet : SEVERITY.probablyNormal,
    text: `${hen.name} had a ${texture} crop ${day}. ${
      isMorning ? morningAdvice : laterAdvice
    }`,
    clause: `her crop was ${texture} ${day}`,
  };
}

function toConcern(
  facts: HenFacts,
  reading: ObservationReading,
  { symptomCode, ...sign }: Sign,
): Concern {
  return {
    ...sign,
    sourceId: reading.id,
    date: reading.date,
    suggestedSymptomCode: hasOpenSymptom(facts, symptomCode)
      ? null
      : symptomCode,
  };
}

function findCombConcern(
  facts: HenFacts,
  reading: ObservationReading,
): Concern | null {
  const sign =
    reading.combColour === 'purpleDark'
      ? describeDarkComb(facts, reading)
      : null;
  return sign && toConcern(facts, reading, sign);
}

function findCropConcern(
  facts: HenFacts,
  reading: ObservationReading,
): Concern | null {
  return reading.cropState === 'hard' || reading.cropState === 'squishySour'
    ? toConcern(facts, reading, describeCrop(facts, reading))
    : null;
}

export function listObservationConcerns(
  facts: HenFacts,
  reading: ObservationReading,
): Concern[] {
  return compactList([
    findCombConcern(facts, reading),
    findCropConcern(facts, reading),
  ]);
}

/** Returns the vet-worthy signs in her newest comb and crop readings that no health entry covers. */
export function listUnrecordedConcerns(facts: HenFacts): Concern[] {
  const { observations, healthEntries, today } = facts;
  const findUnrecorded = (
    field: 'combColour' | 'cropState',
    findConcern: typeof findCombConcern,
  ): Concern | null => {
    const reading = observations.find(candidate => candidate[field] !== null);
    if (
      reading === undefined ||
      countDaysBetween(reading.date, today) > SIGN_RETENTION_DAYS[field]
    ) {
      return null;
    }
    const concern = findConcern(facts, reading);
    const isResolved = healthEntries.some(
      ({ symptomCode, resolvedAt }) =>
        symptomCode === concern?.suggestedSymptomCode &&
        resolvedAt !== null &&
        resolvedAt >= reading.date,
    );
    return isResolved ? null : concern;
  };
  return compactList([
    findUnrecorded('combColour', findCombConcern),
    findUnrecorded('cropState', findCropConcern),
  ]).filter(
    ({ severity, suggestedSymptomCode }) =>
      severity > SEVERITY.probablyNormal && suggestedSymptomCode !== null,
  );
}

function describeVetFlag(
  { hen, today }: HenFacts,
  entry: HealthEntry,
): Concern {
  const sign = getSymptomPhrase(entry.symptomCode);
  const day = formatDayPhrase(entry.date, today);
  const isNew = entry.date >= today;
  const concern = {
    sourceId: entry.id,
    date: entry.date,
    clause: `the ${sign} noted ${day} should be seen by a vet as well`,
    suggestedSymptomCode: null,
  };
  if (findSymptom(entry.symptomCode)?.sameDay) {
    return {
      ...concern,
      severity: SEVERITY.vetToday,
      text: isNew
        ? `${hen.name} should see a vet today about the ${sign}. This is not one to leave until tomorrow.`
        : `${hen.name} should see a vet today about the ${sign} noted ${day}, if she has not been already.`,
    };
  }
  const condition = SAME_DAY_CONDITIONS[entry.symptomCode ?? ''];
  const advice = isNew
    ? 'That is one I would show a vet.'
    : pickVariant(hen.id, today, [
        'It is worth showing a vet, if you have not already.',
        'I would show a vet, and mark it resolved once she is well.',
        'If a vet has not seen her yet, it is worth arranging.',
      ]);
  return {
    ...concern,
    severity: SEVERITY.vet,
    text: joinSentences([
      `${hen.name} has an open note about the ${sign} you found ${day}.`,
      condition ? `I would show a vet, and today if ${condition}.` : advice,
    ]),
  };
}

export function listVetFlagConcerns(facts: HenFacts): Concern[] {
  return facts.healthEntries
    .filter(entry => entry.status === 'open' && entry.vetFlag)
    .map(entry => describeVetFlag(facts, entry));
}
