import { Stepper } from '../../components/buttons/Stepper';
import { Card } from '../../components/cards/Card';
import { EggBarChart } from '../../components/charts/EggBarChart';
import { getYear, shiftMonth } from '../../domain/dates';
import type { EggMonth } from '../../domain/eggStatistics';
import { clampMonth, type MonthSelection } from './monthSelection';

export function EggYearCard({
  months,
  month,
  onSelectMonth,
  ...browsable
}: MonthSelection & { months: EggMonth[] }) {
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
      <EggBarChart
        months={months}
        highlightedMonth={month}
        isMonthSelectable={candidate =>
          clampMonth(candidate, browsable) === candidate
        }
        onSelectMonth={onSelectMonth}
      />
    </Card>
  );
}
