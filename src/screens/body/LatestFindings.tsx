import Crown from 'lucide-react-native/icons/crown';
import Feather from 'lucide-react-native/icons/feather';
import Weight from 'lucide-react-native/icons/weight';
import { ListRow } from '../../components/cards/ListRow';
import { RowGroup } from '../../components/cards/RowGroup';
import {
  COMB_COLOUR_LABELS,
  MOULT_STAGE_DESCRIPTIONS,
} from '../../constants/labels';
import { useToday } from '../../context/TodayContext';
import { useWeightUnit } from '../../context/WeightUnitContext';
import { formatDayPhrase } from '../../domain/dates';
import { formatWeight } from '../../domain/weight';
import type { BodySummary } from '../../services/bodyService';
import { CombSwatch } from './CombSwatch';

export function LatestFindings({
  summary: { comb, weight, moult },
}: {
  summary: BodySummary;
}) {
  const today = useToday();
  const unit = useWeightUnit();
  return (
    <RowGroup>
      <ListRow
        icon={Crown}
        surface="moultSurface"
        title={comb ? `${COMB_COLOUR_LABELS[comb.value]} comb` : 'Comb'}
        subtitle={
          comb
            ? `Seen ${formatDayPhrase(comb.date, today)}`
            : 'Not yet recorded'
        }
        accessory={comb && <CombSwatch colour={comb.value} />}
      />
      <ListRow
        icon={Weight}
        surface="moultSurface"
        title={weight ? formatWeight(weight.value, unit) : 'Weight'}
        subtitle={
          weight
            ? `Weighed ${formatDayPhrase(weight.date, today)}`
            : 'Not yet recorded'
        }
      />
      <ListRow
        icon={Feather}
        surface="moultSurface"
        title={moult ? MOULT_STAGE_DESCRIPTIONS[moult.value] : 'Moult'}
        subtitle={
          moult
            ? `Seen ${formatDayPhrase(moult.date, today)}`
            : 'Not yet recorded'
        }
      />
    </RowGroup>
  );
}
