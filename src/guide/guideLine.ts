import {
  countDaysBetween,
  formatDayAndMonth,
  formatDayPhrase,
  formatFullDate,
} from '../domain/dates';
import { formatCount } from '../domain/numbers';
import type { JournalEntry, ObservationDetail } from '../domain/records';
import { remarkOnCare } from './careRemarks';
import {
  listObservationConcerns,
  listUnrecordedConcerns,
  listVetFlagConcerns,
  type Concern,
} from './concerns';
import { remarkOnEgg } from './eggRemarks';
import type { GuideFacts, GuideLine, HenFacts, Remark } from './facts';
import { remarkOnHealthEntry } from './healthRemarks';
import { isGrowing } from './history';
import { findLayingPause } from './layingPause';
import { remarkOnObservation } from './observationRemarks';
import { joinClauses, joinSentences, pickVariant } from './phrasing';
import { findWeightClause, remarkOnWeight } from './weightRemarks';

/** An older latest entry no longer describes her, so the guide invites a new one. */
const STALE_ENTRY_DAYS = 45;

/** A laying pause replaces an older routine entry as the subject of the line. */
const ROUTINE_ENTRY_DAYS = 3;

function toGuideLine({
  statement,
  comment,
  suggestedSymptomCode,
}: Remark): GuideLine {
  return {
    text: `${statement} ${comment}`,
    suggestedSymptomCode: suggestedSymptomCode ?? null,
  };
}

/** Leads with the most severe of `concerns`, which must not be empty. Equal severities keep their order. */
function describeConcerns(
  concerns: Concern[],
  entryClause: string | null,
): GuideLine {
  const [lead, ...others] = [...concerns].sort(
    (first, second) => second.severity - first.severity,
  );
  const second = others.at(0);
  const suggesting = lead.suggestedSymptomCode === null ? second : lead;
  return {
    text: joinSentences([
      lead.text,
      joinClauses([second?.clause, entryClause]),
    ]),
    suggestedSymptomCode: suggesting?.suggestedSymptomCode ?? null,
    suggestedDate: suggesting?.date,
  };
}

function remarkOnArchivedHen({ hen, eggs }: GuideFacts): Remark {
  const date = hen.statusDate ? ` on ${formatFullDate(hen.statusDate)}` : '';
  const departure = hen.status === 'rehomed' ? 'went to a new home' : 'died';
  const eggCount = formatCount(eggs.lifetimeCount, 'egg');
  return {
    statement: `${hen.name} ${departure}${date}.`,
    comment:
      eggs.lifetimeCount > 0
        ? `You wrote down ${eggCount} in her time with you, and her story is kept here.`
        : 'She was one of your flock, and her story is kept here.',
  };
}

function remarkOnNewHen({ hen, today }: GuideFacts): Remark {
  return {
    statement: `${hen.name} has a page of her own now.`,
    comment: isGrowing(hen, today)
      ? 'She is still growing, so a first weight is a good place to begin.'
      : pickVariant(hen.id, hen.createdAt.slice(0, 10), [
          'When she lays, or you notice something about her, write it down here.',
          'Begin with whatever you see first: an egg, her comb, her weight.',
          'There is no hurry to fill it. One egg or one look at her will do.',
        ]),
  };
}

function remarkOnEntry(facts: GuideFacts, entry: JournalEntry): Remark {
  switch (entry.type) {
    case 'eggRecord':
      return remarkOnEgg(facts, entry.record);
    case 'observation':
      return remarkOnObservation(facts, entry.record);
    case 'healthEntry':
      return remarkOnHealthEntry(facts, entry.record);
    case 'careEntry':
      return remarkOnCare(facts, entry.record);
  }
}

/** The clause that acknowledges `entry` in a line that a concern leads. */
function acknowledgeEntry(
  { today, eggs }: GuideFacts,
  entry: JournalEntry,
  concerns: Concern[],
): string | null {
  const weightClause =
    entry.type === 'observation' ? findWeightClause(entry.record) : null;
  const isConcern = concerns.some(
    ({ sourceId }) => sourceId === entry.record.id,
  );
  if (weightClause !== null || isConcern || entry.record.date !== today) {
    return weightClause;
  }
  if (entry.type !== 'eggRecord') {
    return 'your latest note is written down';
  }
  const dayTotal = eggs.recentDays.at(-1)?.count ?? 1;
  return dayTotal === 1
    ? 'today’s egg is written down'
    : `today’s ${dayTotal} eggs are written down`;
}

function listConcerns(facts: GuideFacts, entry: JournalEntry): Concern[] {
  const latestConcerns =
    entry.type === 'observation' &&
    countDaysBetween(entry.record.date, facts.today) <= STALE_ENTRY_DAYS
      ? listObservationConcerns(facts, entry.record)
      : [];
  const earlierConcerns = listUnrecordedConcerns(facts).filter(
    ({ sourceId }) => sourceId !== entry.record.id,
  );
  // A sign without a suggestion has an open health entry, which is already a vet flag concern.
  const signs = [...latestConcerns, ...earlierConcerns].filter(
    ({ suggestedSymptomCode }) => suggestedSymptomCode !== null,
  );
  return [...signs, ...listVetFlagConcerns(facts)];
}

function remarkOnLatestEntry(facts: GuideFacts, entry: JournalEntry): Remark {
  const { hen, today } = facts;
  const date =
    (entry.type === 'healthEntry' && entry.record.resolvedAt) ||
    entry.record.date;
  if (countDaysBetween(date, today) > STALE_ENTRY_DAYS) {
    const since = formatDayAndMonth(date, today);
    return {
      statement: `${hen.name} has had nothing written down since ${since}.`,
      comment: 'There is no catching up to do. Begin with how she looks now.',
    };
  }
  const remark = remarkOnEntry(facts, entry);
  const pause = findLayingPause(facts);
  if (pause === null || remark.suggestedSymptomCode !== undefined) {
    return remark;
  }
  const isOldRoutine =
    remark.isRoutine && countDaysBetween(date, today) > ROUTINE_ENTRY_DAYS;
  if (entry.type === 'eggRecord' || isOldRoutine) {
    return {
      statement: `${hen.name} has had no egg recorded since ${pause.since}.`,
      comment: pause.explanation,
    };
  }
  return remark.isRoutine
    ? {
        statement: remark.statement,
        comment: `Her last recorded egg was on ${pause.since}. ${pause.explanation}`,
      }
    : remark;
}

/** Selects the line at the top of a hen's page. */
export function selectGuideLine(facts: GuideFacts): GuideLine {
  const { hen, latestEntry } = facts;
  if (hen.status !== 'active') {
    return toGuideLine(remarkOnArchivedHen(facts));
  }
  if (latestEntry === null) {
    return toGuideLine(remarkOnNewHen(facts));
  }
  const concerns = listConcerns(facts, latestEntry);
  return concerns.length > 0
    ? describeConcerns(concerns, acknowledgeEntry(facts, latestEntry, concerns))
    : toGuideLine(remarkOnLatestEntry(facts, latestEntry));
}

/** Selects the line that follows the saving of `observation`. */
export function selectComparisonLine(
  facts: HenFacts,
  observation: ObservationDetail,
): GuideLine {
  const { hen, today } = facts;
  if (hen.status !== 'active') {
    const day = formatDayPhrase(observation.date, today);
    return toGuideLine({
      statement:
        remarkOnWeight(facts, observation)?.statement ??
        `${hen.name} had a look-over ${day}.`,
      comment: 'It is kept with the rest of her story.',
    });
  }
  const concerns = listObservationConcerns(facts, observation);
  return concerns.length > 0
    ? describeConcerns(concerns, findWeightClause(observation))
    : toGuideLine(remarkOnObservation(facts, observation));
}
