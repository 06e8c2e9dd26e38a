import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { HenPortrait } from '../../components/common/HenPortrait';
import { Tag } from '../../components/common/Tag';
import { QueryView } from '../../components/loading/QueryView';
import { Shimmer } from '../../components/loading/Shimmer';
import {
  ARCHIVE_STATUS_LABELS,
  TEMPERAMENT_LABELS,
} from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { formatHenAge } from '../../domain/age';
import { formatFullDate } from '../../domain/dates';
import { bindNumbersToUnits } from '../../domain/numbers';
import type { HenProfile } from '../../domain/records';
import { useGuideLine } from '../../hooks/useGuide';
import { spacing } from '../../theme';
import { GuideRemark } from './GuideRemark';

const LONG_NAME_LENGTH = 14;

/** The part of Hen Detail that scrolls away: her profile and the guide's line. */
export const HenSummary = memo(function HenSummary({
  hen,
}: {
  hen: HenProfile;
}) {
  const today = useToday();
  const notes = [hen.temperamentNote, hen.note].filter(Boolean).join('\n');
  const navigation = useNavigation();
  return (
    <View style={styles.column}>
      <View style={styles.profile}>
        <HenPortrait hen={hen} size={92} />
        <View style={styles.texts}>
          <AppText
            variant={hen.name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            role="heading"
            isCompact
          >
            {hen.name}
          </AppText>
          <AppText variant="caption">
            {[hen.breed, bindNumbersToUnits(formatHenAge(hen, today))]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <View style={styles.tags}>
            {hen.temperament !== null && (
              <Tag label={TEMPERAMENT_LABELS[hen.temperament]} />
            )}
            {hen.status !== 'active' && (
              <Tag
                tone="neutral"
                label={`${ARCHIVE_STATUS_LABELS[hen.status]} ${formatFullDate(
                  hen.statusDate ?? today,
                )}`}
              />
            )}
          </View>
        </View>
      </View>
      {notes !== '' && (
        <AppText variant="caption" numberOfLines={3}>
          {notes}
        </AppText>
      )}
      <QueryView
        query={useGuideLine(hen)}
        placeholder={<Shimmer heights={[62]} />}
      >
        {line => (
          <GuideRemark
            hen={hen}
            line={line}
            onAddHealthEntry={params =>
              navigation.navigate(Routes.HealthForm, params)
            }
          />
        )}
      </QueryView>
    </View>
  );
});

const styles = StyleSheet.create({
  column: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  profile: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
