import Eye from 'lucide-react-native/icons/eye';
import { memo } from 'react';
import { Card } from '../../components/cards/Card';
import { CombPhotoStrip } from '../../components/cards/CombPhotoStrip';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { MoultPatternChart } from '../../components/charts/MoultPatternChart';
import { WeightLineChart } from '../../components/charts/WeightLineChart';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { useWeightUnit } from '../../context/WeightUnitContext';
import {
  formatMonthAndYear,
  formatShortDate,
  getYear,
} from '../../domain/dates';
import { clipBands } from '../../domain/moult';
import type { Hen } from '../../domain/records';
import { useBodySummary } from '../../hooks/useObservations';
import type { BodySummary } from '../../services/bodyService';
import { TabOverview } from '../hen/TabOverview';
import { LatestFindings } from './LatestFindings';

function BodyCards({ summary }: { summary: BodySummary }) {
  const unit = useWeightUnit();
  const { weightHistory, moultBands, combPhotos } = summary;
  return (
    <>
      <LatestFindings summary={summary} />
      {weightHistory && (
        <Card title="Weight">
          <AppText variant="caption">
            {formatMonthAndYear(weightHistory.range.start)} to{' '}
            {formatMonthAndYear(weightHistory.range.end)}
          </AppText>
          <WeightLineChart
            {...weightHistory}
            unit={unit}
            moultBands={moultBands}
          />
          {clipBands(moultBands, weightHistory.range).length > 0 && (
            <ChartLegend items={[{ label: 'Moult', color: 'moultSurface' }]} />
          )}
        </Card>
      )}
      {moultBands.length > 0 && (
        <Card title="Moults, year by year">
          <MoultPatternChart bands={moultBands} />
          {moultBands.some(band => band.isOpen) && (
            <AppText variant="caption">
              A dashed edge marks a moult with no end recorded yet.
            </AppText>
          )}
        </Card>
      )}
      {combPhotos.length > 0 && (
        <Card title="Comb photos">
          <CombPhotoStrip
            photos={combPhotos}
            formatCaption={date => `${formatShortDate(date)} ${getYear(date)}`}
          />
        </Card>
      )}
    </>
  );
}

export const BodyOverview = memo(function BodyOverview({ hen }: { hen: Hen }) {
  const emptyMessage =
    hen.status === 'active'
      ? 'Tap Observation to note her comb, weight or moult. Over the seasons her pattern will show here.'
      : 'Her comb, weight and moult were not recorded.';
  return (
    <TabOverview query={useBodySummary(hen.id)}>
      {summary =>
        summary.hasObservations ? (
          <BodyCards summary={summary} />
        ) : (
          <EmptyState
            icon={Eye}
            surface="moultSurface"
            title="No observations"
            message={emptyMessage}
          />
        )
      }
    </TabOverview>
  );
});
