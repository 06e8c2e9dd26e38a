import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Stepper } from '../../components/buttons/Stepper';
import { Card } from '../../components/cards/Card';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/loading/QueryView';
import { Shimmer } from '../../components/loading/Shimmer';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import {
  formatDayAndMonth,
  formatMonthName,
  shiftMonth,
  type LocalDate,
} from '../../domain/dates';
import {
  DAILY_EGG_LIMIT,
  findDayOverLimit,
  listEggFlags,
  sumEggs,
} from '../../domain/eggs';
import { formatCount } from '../../domain/numbers';
import type { EggRecord, Hen } from '../../domain/records';
import { useEggRecords } from '../../hooks/useEggs';
import { EggCalendar } from './EggCalendar';
import { EggDaySheet } from './EggDaySheet';
import type { MonthSelection } from './monthSelection';

export function EggCalendarCard({
  hen,
  month,
  firstMonth,
  lastMonth,
  onSelectMonth,
}: MonthSelection & { hen: Hen }) {
  const navigation = useNavigation();
  const today = useToday();
  const query = useEggRecords(hen.id, month);
  const records = query.data ?? [];
  const dayOverLimit = findDayOverLimit(records);
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  const listDayRecords = (date: LocalDate): EggRecord[] =>
    records.filter(record => record.date === date);

  function openDay(date: LocalDate): void {
    if (listDayRecords(date).length === 0) {
      navigation.navigate(Routes.EggForm, { hen, date });
    } else {
      setSheetDate(date);
    }
  }

  return (
    <Card
      title={`${formatMonthName(month)} · ${formatCount(
        sumEggs(records),
        'egg',
      )}`}
      accessory={
        <Stepper
          unitName="month"
          hasPrevious={month > firstMonth}
          hasNext={month < lastMonth}
          onStep={step => onSelectMonth(shiftMonth(month, step))}
        />
      }
    >
      <QueryView query={query} placeholder={<Shimmer heights={[258]} />}>
        {() => (
          <EggCalendar
            hen={hen}
            month={month}
            records={records}
            onPressDay={openDay}
          />
        )}
      </QueryView>
      {dayOverLimit !== null && (
        <Notice
          message={`${formatDayAndMonth(
            dayOverLimit,
            today,
          )} has more than ${DAILY_EGG_LIMIT} eggs, written on different phones. Tap the day to correct it.`}
        />
      )}
      <AppText variant="caption" isCentered>
        Tap a day to {hen.status === 'active' && 'add or '}correct its eggs.
        {records.some(record => listEggFlags(record).length > 0) &&
          '\nA dot marks an unusual one.'}
      </AppText>
      {sheetDate !== null && (
        <EggDaySheet
          hen={hen}
          date={sheetDate}
          records={listDayRecords(sheetDate)}
          onClose={() => setSheetDate(null)}
        />
      )}
    </Card>
  );
}
