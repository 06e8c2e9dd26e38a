import { StyleSheet, View } from 'react-native';
import type { CombColour } from '../../domain/records';
import { combSwatches, radii } from '../../theme';

export function CombSwatch({ colour }: { colour: CombColour }) {
  return (
    <View style={[styles.swatch, { backgroundColor: combSwatches[colour] }]} />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: radii.pill },
});
