import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddEggButton } from '../../components/buttons/AddEggButton';
import { Touchable } from '../../components/buttons/Touchable';
import { AppText } from '../../components/common/AppText';
import { HenPortrait } from '../../components/common/HenPortrait';
import { Tag } from '../../components/common/Tag';
import { EggShape } from '../../components/illustrations/EggShape';
import { ARCHIVE_STATUS_LABELS, VET_FLAG_LABEL } from '../../constants/labels';
import { Routes } from '../../constants/routes';
import { useToday } from '../../context/TodayContext';
import { formatHenAge } from '../../domain/age';
import { DAILY_EGG_LIMIT } from '../../domain/eggs';
import { bindNumbersToUnits, formatCount } from '../../domain/numbers';
import type { FlockHen } from '../../domain/flock';
import { colors, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';

function EggMarkers({ count }: { count: number }) {
  return (
    <View style={styles.markers}>
      {Array.from({ length: Math.max(count, DAILY_EGG_LIMIT) }, (_, index) =>
        index < count ? (
          <EggShape
            key={index}
            size={15}
            color={colors.primaryStrong}
            outlineColor={colors.primaryStrong}
          />
        ) : (
          <EggShape key={index} size={15} outlineColor={colors.border} />
        ),
      )}
    </View>
  );
}

/** Memoised on `hen`, whose identity the query cache preserves, so that Egg +1 renders one card. */
export const HenCard = memo(function HenCard({ hen }: { hen: FlockHen }) {
  const navigation = useNavigation();
  const age = formatHenAge(hen, useToday());
  const status =
    hen.status === 'active'
      ? `${formatCount(hen.todayEggCount, 'egg')} today`
      : ARCHIVE_STATUS_LABELS[hen.status];
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Open ${hen.name}`}
        accessibilityHint={[
          hen.breed,
          age,
          status,
          hen.hasOpenVetFlag && VET_FLAG_LABEL,
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate(Routes.HenDetail, { henId: hen.id })}
        style={styles.content}
      >
        <HenPortrait hen={hen} size={118} style={styles.portrait} />
        <View style={styles.badge}>
          {hen.hasOpenVetFlag && (
            <Tag label="Vet" tone="vet" icon={Stethoscope} />
          )}
        </View>
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={2}>
            {hen.name}
          </AppText>
          {hen.breed !== null && (
            <AppText variant="caption" numberOfLines={1}>
              {hen.breed}
            </AppText>
          )}
        </View>
        <View
          style={[
            styles.footer,
            hen.status === 'active' && styles.footerBesideButton,
          ]}
        >
          <AppText variant="caption">{bindNumbersToUnits(age)}</AppText>
          {hen.status === 'active' ? (
            <EggMarkers count={hen.todayEggCount} />
          ) : (
            <Tag label={status} tone="neutral" />
          )}
        </View>
      </Touchable>
      {hen.status === 'active' && (
        <AddEggButton
          hen={hen}
          label={`Egg +1 for ${hen.name}`}
          style={styles.addEgg}
        >
          <AppText variant="heading" isCompact>
            +1
          </AppText>
        </AddEggButton>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { flexGrow: 1 },
  portrait: {
    width: '100%',
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  names: {
    flexGrow: 1,
    paddingHorizontal: spacing.gap,
    paddingTop: spacing.sm,
  },
  footer: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 3,
    minHeight: MIN_TOUCH_SIZE + 10,
    paddingLeft: spacing.gap,
    paddingBottom: 10,
  },
  footerBesideButton: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  markers: { flexDirection: 'row', gap: 3 },
  addEgg: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
