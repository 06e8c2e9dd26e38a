import {
  countDaysBetween,
  formatDayAndMonth,
  type LocalDate,
} from '../domain/dates';
import type { GuideFacts } from './facts';
import { isMoulting, wasBroodySince } from './history';
import { pickVariant } from './phrasing';

/** The number of days without an egg that counts as a pause. */
export const PAUSE_DAYS = 7;

/** The longest moult. A hen who stopped earlier is treated as retired from laying. */
const MAX_PAUSE_DAYS = 180;

export interface LayingPause {
  /** The formatted date of her last egg. */
  since: string;
  /** One sentence. */
  explanation: string;
}

function explainPause(facts: GuideFacts, lastDate: LocalDate): string {
  const { hen, today, observations } = facts;
  if (wasBroodySince(facts, lastDate)) {
    return pickVariant(hen.id, today, [
      'A hen stops laying when she goes broody.',
      'A broody spell often means three or four weeks off.',
    ]);
  }
  if (isMoulting(observations, today)) {
    return pickVariant(hen.id, today, [
      'Most hens stop laying while they moult.',
      'A rest from laying is usual during a moult.',
      'She is busy with her moult, and the eggs can wait.',
      'A moult often takes three or four months, so give her time.',
      'An empty nest is what I would expect during a moult.',
      'Her moult comes first, and there is no hurrying it.',
      'I would not look for eggs until her moult is done.',
    ]);
  }
  return pickVariant(hen.id, today, [
    'Some may have been laid but not written down; if not, have a quiet look at her.',
    'Perhaps they were not written down; if she has stopped, look for a moult.',
  ]);
}

export function findLayingPause(facts: GuideFacts): LayingPause | null {
  const { lastDate } = facts.eggs;
  if (lastDate === null) {
    return null;
  }
  const dayCount = countDaysBetween(lastDate, facts.today);
  return dayCount >= PAUSE_DAYS && dayCount <= MAX_PAUSE_DAYS
    ? {
        since: formatDayAndMonth(lastDate, facts.today),
        explanation: explainPause(facts, lastDate),
      }
    : null;
}
