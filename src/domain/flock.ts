import { DAILY_EGG_LIMIT } from './eggs';
import type { HenProfile } from './records';

export interface FlockHen extends HenProfile {
  todayEggCount: number;
  /** Always false for an archived hen. */
  hasOpenVetFlag: boolean;
}

export interface Flock {
  activeHens: FlockHen[];
  archivedHens: FlockHen[];
  /** The flock's eggs on each of the last seven days. The last element is today. */
  dailyEggCounts: number[];
}

/** Returns `flock` with one more egg today, or undefined if the hen is not active or has reached the limit. */
export function addEggToFlock(flock: Flock, henId: string): Flock | undefined {
  const { activeHens, dailyEggCounts } = flock;
  const target = activeHens.find(hen => hen.id === henId);
  if (!target || target.todayEggCount >= DAILY_EGG_LIMIT) {
    return undefined;
  }
  return {
    ...flock,
    activeHens: activeHens.map(hen =>
      hen === target ? { ...hen, todayEggCount: hen.todayEggCount + 1 } : hen,
    ),
    dailyEggCounts: dailyEggCounts.map((count, index) =>
      index === dailyEggCounts.length - 1 ? count + 1 : count,
    ),
  };
}
