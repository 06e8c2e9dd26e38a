import { useNavigation } from '@react-navigation/native';
import Egg from 'lucide-react-native/icons/egg';
import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/cards/ListRow';
import { PhotoImage } from '../../components/common/PhotoImage';
import { Tag } from '../../components/common/Tag';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { useWeightUnit } from '../../context/WeightUnitContext';
import { formatDayHeading, formatTime } from '../../domain/dates';
import { describeEntry } from '../../domain/entryText';
import type { Hen, JournalEntry } from '../../domain/records';
import { radii, spacing } from '../../theme';
import { CARE_ICONS } from '../care/careIcons';
import { VetBanner } from '../health/VetBanner';

const ICONS = { eggRecord: Egg, observation: Eye, healthEntry: HeartPulse };

const SURFACES = {
  eggRecord: 'primarySurface',
  observation: 'moultSurface',
  healthEntry: 'vetSurface',
  careEntry: 'careSurface',
} as const;

export interface EntryRowProps {
  hen: Hen;
  entry: JournalEntry;
  showsDate: boolean;
  /** Called before the entry's form opens. */
  onOpen?(): void;
}

export function EntryRow({ hen, entry, showsDate, onOpen }: EntryRowProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { title, details, tags } = describeEntry(entry, useWeightUnit());
  const { type, record } = entry;
  const subtitle = [
    showsDate && formatDayHeading(record.date, today),
    type === 'observation' && formatTime(record.at),
    ...details,
  ]
    .filter(Boolean)
    .join(' · ');

  function openForm(): void {
    onOpen?.();
    switch (type) {
      case 'eggRecord':
        return navigation.navigate(Routes.EggForm, { hen, record });
      case 'observation':
        return navigation.navigate(Routes.ObservationForm, { hen, record });
      case 'healthEntry':
        return navigation.navigate(Routes.HealthForm, { hen, record });
      case 'careEntry':
        return navigation.navigate(Routes.CareForm, { hen, record });
    }
  }

  return (
    <>
      <ListRow
        icon={type === 'careEntry' ? CARE_ICONS[record.type] : ICONS[type]}
        surface={SURFACES[type]}
        title={title}
        subtitle={subtitle}
        subtitleLineCount={3}
        accessory={
          type === 'observation' &&
          record.photoId !== null && (
            <PhotoImage photoId={record.photoId} style={styles.thumbnail} />
          )
        }
        onPress={openForm}
      >
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map(tag => (
              <Tag
                key={tag}
                label={tag}
                tone={type === 'healthEntry' ? 'care' : 'primary'}
              />
            ))}
          </View>
        )}
      </ListRow>
      {type === 'healthEntry' &&
        record.vetFlag &&
        record.status === 'open' &&
        hen.status === 'active' && (
          <VetBanner symptomCode={record.symptomCode} style={styles.banner} />
        )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: radii.field },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  banner: { marginBottom: spacing.gap },
});
