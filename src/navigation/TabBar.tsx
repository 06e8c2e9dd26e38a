import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { AppText } from '../components/common/AppText';
import { BottomBar } from '../components/common/BottomBar';
import { HenGlyph } from '../components/illustrations/HenGlyph';
import { Routes } from '../constants/routes';
import { colors, radii } from '../theme';

export function TabBar({ state, navigation }: BottomTabBarProps) {
  function pressTab(key: string, name: string): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <BottomBar role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'heading' : 'textSecondary';
        const Icon = name === Routes.Flock ? HenGlyph : Warehouse;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => pressTab(key, name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon size={22} color={colors[color]} />
            </View>
            <AppText variant="tag" color={color} isCompact>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 8 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 32,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primary },
});
