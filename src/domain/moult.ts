import { formatFullDate, type DateRange } from './dates';
import type { Observation } from './records';

export interface MoultBand extends DateRange {
  /** True if no observation has ended the moult. `end` is then its last moulting observation. */
  isOpen: boolean;
}

/** @param observations All of a hen's history, oldest first. */
export function findMoultBands(
  observations: Pick<Observation, 'date' | 'moultStage'>[],
): MoultBand[] {
  const bands: MoultBand[] = [];
  for (const { date, moultStage } of observations) {
    if (moultStage === null) {
      continue;
    }
    const lastBand = bands.at(-1);
    if (lastBand?.isOpen) {
      lastBand.end = date;
      lastBand.isOpen = moultStage !== 'none';
    } else if (moultStage !== 'none') {
      bands.push({ start: date, end: date, isOpen: true });
    }
  }
  return bands;
}

export function clipBands(
  bands: MoultBand[],
  { start, end }: DateRange,
): MoultBand[] {
  return bands
    .filter(band => band.start <= end && band.end >= start)
    .map(band => ({
      start: band.start < start ? start : band.start,
      end: band.end > end ? end : band.end,
      isOpen: band.isOpen && band.end <= end,
    }));
}

/** "3 September 2026 to 20 November 2026" */
export function describeMoultBand({ start, end, isOpen }: MoultBand): string {
  return isOpen
    ? `From ${formatFullDate(start)}, no end recorded`
    : `${formatFullDate(start)} to ${formatFullDate(end)}`;
}
