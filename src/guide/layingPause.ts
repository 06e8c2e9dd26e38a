import { countDaysBetween, formatDayAndMonth } from '../domain/dates';
import type { GuideFacts } from './facts';
import { hasOpenSymptom, isMoulting } from './history';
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

function explainPause(facts: GuideFacts): string {
  const { hen, today, observations } = facts;
  if (hasOpenSymptom(facts, 'broody')) {
    return 'A broody hen stops laying while she sits, for three to four weeks if left to it.';
  }
  if (isMoulting(observations, today)) {
    return pickVariant(hen.id, today, [
      'Most hens stop laying while they moult.',
      'A rest from laying is usual during a moult.',
      'She is busy with her moult, and the eggs can wait.',
    ]);
  }
  return pickVariant(hen.id, today, [
    'It may only be that none were written down; if she has stopped, have a quiet look at her.',
    'Perhaps they went unwritten; if not, see whether she is moulting or broody.',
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
        explanation: explainPause(facts),
      }
    : null;
}
