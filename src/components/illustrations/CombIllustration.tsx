import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COMB_COLOUR_LABELS } from '../../constants/labels';
import type { CombColour } from '../../domain/records';
import { buildHenShapes } from '../../drawing/henFigure';
import { colors, combSwatches, radii, spacing } from '../../theme';
import { plumages } from '../../theme/plumages';
import { AppText } from '../common/AppText';
import { Shapes } from './Shapes';

const HEAD_VIEW_BOX = '94 7 92 92';
const OTHER_COLOURS = ['pink', 'pale', 'scabbed', 'purpleDark'] as const;
const SCABS = [
  { cx: 124, cy: 33, r: 2.4 },
  { cx: 138, cy: 26, r: 2.2 },
  { cx: 141, cy: 33, r: 1.7 },
  { cx: 152, cy: 35, r: 2.3 },
];

function HenHead({ colour, size }: { colour: CombColour; size: number }) {
  const fill = combSwatches[colour === 'scabbed' ? 'brightRed' : colour];
  // The outline keeps the pale comb distinct from the backdrop.
  const stroke = colour === 'pale' ? combSwatches.pink : undefined;
  // The comb and the wattle are the figure's only bright red shapes.
  const shapes = buildHenShapes(plumages.red).map(shape =>
    shape.fill === combSwatches.brightRed ? { ...shape, fill, stroke } : shape,
  );
  return (
    <View style={styles.portrait}>
      <Svg width={size} height={size} viewBox={HEAD_VIEW_BOX}>
        <Shapes shapes={shapes} />
        {colour === 'scabbed' &&
          SCABS.map(scab => (
            <Circle key={scab.cx} {...scab} fill={colors.text} />
          ))}
      </Svg>
    </View>
  );
}

/** A healthy comb above the four other comb colours. */
export function CombIllustration({ width }: { width: number }) {
  return (
    <View style={styles.illustration}>
      <View style={styles.healthy}>
        <HenHead colour="brightRed" size={width * 0.4} />
        <View style={styles.healthyLabel}>
          <AppText variant="title" isCompact>
            {COMB_COLOUR_LABELS.brightRed}
          </AppText>
          <AppText variant="caption" isCompact>
            A hen in lay
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        {OTHER_COLOURS.map(colour => (
          <View key={colour} style={styles.sample}>
            <HenHead colour={colour} size={width / 4 - spacing.sm} />
            <AppText variant="tag" isCentered isCompact>
              {COMB_COLOUR_LABELS[colour]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { gap: spacing.gap },
  healthy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
  },
  healthyLabel: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  sample: { flex: 1, alignItems: 'center', gap: spacing.xs },
  portrait: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: plumages.sussex.backdrop,
  },
});
