import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { AppText } from '../../components/common/AppText';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Routes } from '../../constants/routes';
import type { HenProfile } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routeParams';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { HenJournal } from './HenJournal';
import { HenMenuSheet } from './HenMenuSheet';
import { HenQueryView } from './HenQueryView';
import { QuickAddBar } from './QuickAddBar';

function HenDetail({ hen }: { hen: HenProfile }) {
  const navigation = useNavigation();
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ScreenHeader title={isNameHidden ? hen.name : undefined}>
        <Touchable
          onPress={() =>
            navigation.navigate(Routes.Lookback, { henId: hen.id })
          }
          style={styles.lookback}
        >
          <CalendarHeart size={17} color={colors.heading} />
          <AppText variant="label" maxFontSizeMultiplier={1.15}>
            Lookback
          </AppText>
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          label="More options"
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      <HenJournal hen={hen} onNameHiddenChange={setIsNameHidden} />
      {hen.status === 'active' && <QuickAddBar hen={hen} />}
      {isMenuOpen && (
        <HenMenuSheet hen={hen} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

export function HenDetailScreen({ route }: ScreenProps<'HenDetail'>) {
  return (
    <HenQueryView henId={route.params.henId}>
      {hen => <HenDetail hen={hen} />}
    </HenQueryView>
  );
}

const styles = StyleSheet.create({
  lookback: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
