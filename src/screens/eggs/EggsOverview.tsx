import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatTiles } from '../../components/cards/StatTiles';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import type { YearMonth } from '../../domain/dates';
import { formatNumber } from '../../domain/numbers';
import type { Hen } from '../../domain/records';
import { useEggOverview } from '../../hooks/useEggs';
import { TabOverview } from '../hen/TabOverview';
import { EggCalendarCard } from './EggCalendarCard';
import { EggHistoryCard } from './EggHistoryCard';
import { EggYearCard } from './EggYearCard';
import { getBrowsableMonths } from './monthSelection';

interface EggsOverviewProps {
  hen: Hen;
  month: YearMonth;
  onSelectMonth(month: YearMonth): void;
}

export const EggsOverview = memo(function EggsOverview({
  hen,
  month,
  onSelectMonth,
}: EggsOverviewProps) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <TabOverview query={useEggOverview(hen, month)}>
      {({ month: loadedMonth, totals, months, records }) => {
        const selection = {
          month: loadedMonth,
          onSelectMonth,
          ...getBrowsableMonths(hen, totals, today),
        };
        return (
          <>
            <StatTiles
              statistics={[
                { label: 'Today', value: formatNumber(totals.todayCount) },
                {
                  label: 'Last 7 days',
                  value: formatNumber(totals.lastSevenDaysCount),
                },
                {
                  label: 'This year',
                  value: formatNumber(totals.thisYearCount),
                },
                {
                  label: 'Lifetime',
                  value: formatNumber(totals.lifetimeCount),
                },
              ]}
            />
            {totals.lifetimeCount > 0 && (
              <EggYearCard months={months} {...selection} />
            )}
            <EggCalendarCard hen={hen} records={records} {...selection} />
            {hen.status === 'active' && (
              <Button
                label="Add eggs with details"
                icon={Plus}
                variant="secondary"
                onPress={() => navigation.navigate(Routes.EggForm, { hen })}
              />
            )}
            <EggHistoryCard hen={hen} totals={totals} />
          </>
        );
      }}
    </TabOverview>
  );
});
