import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { ColorName } from '../common/AppText';
import type { IconComponent } from '../common/icon';

interface IconTileProps {
  icon: IconComponent;
  surface: ColorName;
  size?: number;
}

export function IconTile({ icon: Icon, surface, size = 38 }: IconTileProps) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[surface] },
      ]}
    >
      <Icon size={size / 2} color={colors.heading} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
