import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Stepper } from '../../components/buttons/Stepper';
import { Card } from '../../components/cards/Card';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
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
import { EggCalendar } from './EggCalendar';
import { EggDaySheet } from './EggDaySheet';
import type { MonthSelection } from './monthSelection';

export function EggCalendarCard({
  hen,
  records,
  month,
  firstMonth,
  lastMonth,
  onSelectMonth,
}: MonthSelection & { hen: Hen; records: EggRecord[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const dayOverLimit = findDayOverLimit(records);
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);

  const openDay = useCallback(
    (date: LocalDate, eggCount: number) =>
      eggCount === 0
        ? navigation.navigate(Routes.EggForm, { hen, date })
        : setSheetDate(date),
    [navigation, hen],
  );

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
      <EggCalendar
        hen={hen}
        month={month}
        records={records}
        onPressDay={openDay}
      />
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
          records={records.filter(record => record.date === sheetDate)}
          onClose={() => setSheetDate(null)}
        />
      )}
    </Card>
  );
}
