import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { AppText } from '../../components/common/AppText';
import { VET_FLAG_LABEL } from '../../constants/labels';
import { findSymptom } from '../../constants/symptoms';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

interface VetBannerProps {
  symptomCode: string | null;
  isInitiallyExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VetBanner({
  symptomCode,
  isInitiallyExpanded = false,
  style,
}: VetBannerProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const symptom = findSymptom(symptomCode);
  return (
    <View style={[styles.banner, style]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Stethoscope size={18} color={colors.vet} />
        <AppText variant="label" color="vet" style={styles.title}>
          {VET_FLAG_LABEL}
        </AppText>
        <AppText color="vet" isCompact style={styles.toggle}>
          {isExpanded ? 'Hide' : 'Why'}
        </AppText>
      </Touchable>
      {isExpanded && symptom && (
        <AppText style={styles.reason}>
          {symptom.plainText}
          {symptom.sameDay && (
            <AppText variant="label" color="vet">
              {' '}
              She should see a vet the same day.
            </AppText>
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.gap,
    borderRadius: radii.field,
    backgroundColor: colors.vetSurface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
  toggle: { textDecorationLine: 'underline' },
  reason: { paddingBottom: spacing.gap },
});
