import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/buttons/Button';
import { RowGroup } from '../../components/cards/RowGroup';
import { Sheet } from '../../components/popups/Sheet';
import { SheetIntro } from '../../components/popups/SheetIntro';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { formatDayHeading, type LocalDate } from '../../domain/dates';
import { DAILY_EGG_LIMIT, sumEggs } from '../../domain/eggs';
import type { EggRecord, Hen } from '../../domain/records';
import { EntryRow } from '../hen/EntryRow';

interface EggDaySheetProps {
  hen: Hen;
  date: LocalDate;
  records: EggRecord[];
  onClose(): void;
}

export function EggDaySheet({ hen, date, records, onClose }: EggDaySheetProps) {
  const navigation = useNavigation();
  const today = useToday();

  function openNewRecord(): void {
    onClose();
    navigation.navigate(Routes.EggForm, { hen, date });
  }

  return (
    <Sheet onClose={onClose}>
      <SheetIntro
        title={formatDayHeading(date, today)}
        message="Choose a record to correct or delete it."
      />
      <RowGroup>
        {records.map(record => (
          <EntryRow
            key={record.id}
            hen={hen}
            entry={{ type: 'eggRecord', record }}
            showsDate={false}
            onOpen={onClose}
          />
        ))}
      </RowGroup>
      {hen.status === 'active' && sumEggs(records) < DAILY_EGG_LIMIT && (
        <Button
          label="Add another egg"
          icon={Plus}
          variant="secondary"
          onPress={openNewRecord}
        />
      )}
    </Sheet>
  );
}
