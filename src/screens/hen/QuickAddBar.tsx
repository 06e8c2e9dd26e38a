import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Wheat from 'lucide-react-native/icons/wheat';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AddEggButton } from '../../components/buttons/AddEggButton';
import { Touchable } from '../../components/buttons/Touchable';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { EggShape } from '../../components/illustrations/EggShape';
import { Routes } from '../../constants/routes';
import type { Hen } from '../../domain/records';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';

const FORM_ACTIONS = [
  { label: 'Observation', Icon: Eye, route: Routes.ObservationForm },
  { label: 'Health', Icon: HeartPulse, route: Routes.HealthForm },
  { label: 'Care', Icon: Wheat, route: Routes.CareForm },
];

export const QuickAddBar = memo(function QuickAddBar({ hen }: { hen: Hen }) {
  const navigation = useNavigation();
  return (
    <BottomBar style={styles.bar}>
      <AddEggButton hen={hen} label="Egg +1" style={styles.addEgg}>
        <EggShape color={colors.heading} />
        <AppText variant="heading" maxFontSizeMultiplier={1.15}>
          Egg +1
        </AppText>
      </AddEggButton>
      {FORM_ACTIONS.map(({ label, Icon, route }) => (
        <Touchable
          key={label}
          onPress={() => navigation.navigate(route, { hen })}
          style={styles.action}
        >
          <Icon size={22} color={colors.heading} />
          <AppText variant="tag" maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, paddingRight: spacing.sm },
  addEgg: { flexGrow: 1.5, flexBasis: 104, height: 52 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: MIN_TOUCH_SIZE,
  },
});
