import { StatTiles } from '../../components/cards/StatTiles';
import { EGG_FLAG_LABELS } from '../../constants/labels';
import type { EggFlagCounts } from '../../domain/eggStatistics';
import { formatNumber } from '../../domain/numbers';
import { EGG_FLAGS } from '../../domain/records';

export function EggFlagTiles({ counts }: { counts: EggFlagCounts }) {
  return (
    <StatTiles
      statistics={EGG_FLAGS.map(flag => ({
        label: EGG_FLAG_LABELS[flag],
        value: formatNumber(counts[`${flag}Count`]),
      }))}
    />
  );
}
