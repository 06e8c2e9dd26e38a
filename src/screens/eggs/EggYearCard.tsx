import { Stepper } from '../../components/buttons/Stepper';
import { Card } from '../../components/cards/Card';
import { EggBarChart } from '../../components/charts/EggBarChart';
import { QueryView } from '../../components/loading/QueryView';
import { Shimmer } from '../../components/loading/Shimmer';
import { getYear, shiftMonth } from '../../domain/dates';
import type { Hen } from '../../domain/records';
import { useEggYear } from '../../hooks/useEggs';
import { clampMonth, type MonthSelection } from './monthSelection';

export function EggYearCard({
  hen,
  month,
  onSelectMonth,
  ...browsable
}: MonthSelection & { hen: Hen }) {
  const year = getYear(month);
  return (
    <Card
      title="Eggs by month"
      accessory={
        <Stepper
          unitName="year"
          valueLabel={String(year)}
          hasPrevious={year > getYear(browsable.firstMonth)}
          hasNext={year < getYear(browsable.lastMonth)}
          onStep={step =>
            onSelectMonth(clampMonth(shiftMonth(month, step * 12), browsable))
          }
        />
      }
    >
      <QueryView
        query={useEggYear(hen, year)}
        placeholder={<Shimmer heights={[146]} />}
      >
        {({ months }) => (
          <EggBarChart
            months={months}
            highlightedMonth={month}
            isMonthSelectable={candidate =>
              clampMonth(candidate, browsable) === candidate
            }
            onSelectMonth={onSelectMonth}
          />
        )}
      </QueryView>
    </Card>
  );
}
