import { formatDayPhrase } from '../domain/dates';
import { formatCount } from '../domain/numbers';
import type { ObservationDetail } from '../domain/records';
import {
  formatWeight,
  getWeightChange,
  type WeightChange,
} from '../domain/weight';
import type { HenFacts, Remark } from './facts';
import { isGrowing } from './history';
import { pickVariant } from './phrasing';

/** A smaller change is described as steady. */
const STEADY_PERCENT = 3;

/** A change of this size is more likely a typing error. */
const IMPLAUSIBLE_PERCENT = 40;

/** "down 12.5% in 10 days" */
function formatChange({ percent, dayCount }: WeightChange): string {
  const period =
    dayCount < 1 ? 'within the day' : `in ${formatCount(dayCount, 'day')}`;
  return `${percent < 0 ? 'down' : 'up'} ${Math.abs(percent)}% ${period}`;
}

/** The short form of a flagged change, for a line that a concern leads. */
export function findWeightClause(
  observation: ObservationDetail,
): string | null {
  const change = getWeightChange(observation);
  return change?.isFlagged ? `her weight was ${formatChange(change)}` : null;
}

function commentOnChange(
  { hen, today, unit }: HenFacts,
  { date, previousWeightG, previousWeightDate }: ObservationDetail,
  change: WeightChange | null,
): string {
  if (previousWeightG === null || previousWeightDate === null) {
    return 'That is her first weighing, and the next will have something to stand beside.';
  }
  if (change === null) {
    const weight = formatWeight(previousWeightG, unit);
    const day = formatDayPhrase(previousWeightDate, today);
    return `She was ${weight} ${day}, too long before for a close comparison.`;
  }
  if (change.percent > 0 && isGrowing(hen, date)) {
    return 'That is growth, just as you would hope at her age.';
  }
  if (Math.abs(change.percent) >= IMPLAUSIBLE_PERCENT) {
    return 'That is a large change, so check the figure, and if it is right, show a vet.';
  }
  if (change.isFlagged) {
    return change.percent < 0
      ? 'Weigh her again, and show a vet if it keeps falling or she is not herself.'
      : 'Weigh her again before her morning feed, and show a vet if her abdomen feels swollen.';
  }
  return Math.abs(change.percent) < STEADY_PERCENT
    ? pickVariant(hen.id, date, [
        'She is holding steady.',
        'That is about the same as last time.',
        'Steady is just what I like to see.',
      ])
    : pickVariant(hen.id, date, [
        'That is a modest change, and the next weighing will show which way she is going.',
        'I would not read much into one change of that size.',
      ]);
}

/** The remark is routine unless the change is flagged. */
export function remarkOnWeight(
  facts: HenFacts,
  observation: ObservationDetail,
): Remark | null {
  const { hen, today, unit } = facts;
  if (observation.weightG === null) {
    return null;
  }
  const change = getWeightChange(observation);
  const weight = formatWeight(observation.weightG, unit);
  const day = formatDayPhrase(observation.date, today);
  const comparison = change?.percent ? `, ${formatChange(change)}` : '';
  return {
    statement: `${hen.name} weighed ${weight} ${day}${comparison}.`,
    comment: commentOnChange(facts, observation, change),
    isRoutine: !change?.isFlagged,
  };
}
