import { Card } from '../../components/cards/Card';
import { FactRow } from '../../components/cards/FactRow';
import { useToday } from '../../context/TodayContext';
import { formatDaysAgo, formatFullDate } from '../../domain/dates';
import type { Hen } from '../../domain/records';
import { capitalise } from '../../domain/text';
import type { EggTotals } from '../../services/eggService';
import { EggFlagTiles } from './EggFlagTiles';

interface EggHistoryCardProps {
  hen: Hen;
  totals: EggTotals;
}

export function EggHistoryCard({ hen, totals }: EggHistoryCardProps) {
  const today = useToday();
  const { firstDate, lastDate } = totals;
  if (firstDate === null || lastDate === null) {
    return null;
  }
  return (
    <Card title="All her eggs">
      <FactRow
        label="Last egg"
        value={
          hen.status === 'active'
            ? capitalise(formatDaysAgo(lastDate, today))
            : formatFullDate(lastDate)
        }
      />
      <FactRow label="First recorded egg" value={formatFullDate(firstDate)} />
      <EggFlagTiles counts={totals} />
    </Card>
  );
}
