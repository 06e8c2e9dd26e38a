import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow } from '../../components/cards/ListRow';
import { RowSegment, type RowPosition } from '../../components/cards/RowGroup';
import { CHORE_LABELS } from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { formatDayHeading } from '../../domain/dates';
import type { CoopLog } from '../../domain/records';
import { CHORE_ICONS } from './choreIcons';

export const CoopLogRow = memo(function CoopLogRow({
  log,
  ...position
}: RowPosition & { log: CoopLog }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <RowSegment {...position}>
      <ListRow
        icon={CHORE_ICONS[log.kind]}
        surface="careSurface"
        title={CHORE_LABELS[log.kind]}
        subtitle={[formatDayHeading(log.date, today), log.note]
          .filter(Boolean)
          .join(' · ')}
        subtitleLineCount={3}
        onPress={() =>
          navigation.navigate(Routes.CoopLogForm, {
            kind: log.kind,
            record: log,
          })
        }
      />
    </RowSegment>
  );
});
