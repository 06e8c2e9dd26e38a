import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/cards/ListRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { CARE_TYPE_LABELS } from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { formatDaysAgo, formatFullDate } from '../../domain/dates';
import type { CareEntry, Hen } from '../../domain/records';
import { useCareSummaries } from '../../hooks/useCare';
import { TabOverview } from '../hen/TabOverview';
import { CARE_ICONS } from './careIcons';

export const CareOverview = memo(function CareOverview({ hen }: { hen: Hen }) {
  const navigation = useNavigation();
  const today = useToday();
  const isActive = hen.status === 'active';

  function describeLatest({ date, item }: CareEntry): string {
    return [
      `Last given ${
        isActive ? formatDaysAgo(date, today) : formatFullDate(date)
      }`,
      item,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <TabOverview query={useCareSummaries(hen.id)}>
      {summaries => (
        <RowGroup>
          {summaries.map(({ type, latest }) => (
            <ListRow
              key={type}
              icon={CARE_ICONS[type]}
              surface="careSurface"
              title={CARE_TYPE_LABELS[type]}
              subtitle={latest ? describeLatest(latest) : 'Not yet recorded'}
              subtitleLineCount={2}
              accessory={
                isActive && (
                  <IconButton
                    icon={Plus}
                    label={`Add a ${CARE_TYPE_LABELS[type].toLowerCase()}`}
                    variant="outline"
                    onPress={() =>
                      navigation.navigate(Routes.CareForm, { hen, type })
                    }
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
    </TabOverview>
  );
});
