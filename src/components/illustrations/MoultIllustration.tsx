import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { buildHenShapes } from '../../drawing/henFigure';
import { colors, fonts, spacing } from '../../theme';
import { plumages } from '../../theme/plumages';
import { AppText } from '../common/AppText';
import { Shapes } from './Shapes';

const PLUMAGE = plumages.red;

/** In the order that the feathers fall, in the hen's coordinates. */
const BODY_PARTS = [
  { name: 'Head', x: 127, y: 52 },
  { name: 'Neck', x: 134, y: 83 },
  { name: 'Breast', x: 154, y: 117 },
  { name: 'Body', x: 124, y: 151 },
  { name: 'Wings', x: 105, y: 125 },
  { name: 'Tail', x: 45, y: 78 },
];

const FEATHER_TRANSFORMS = [
  'translate(-24 46) rotate(-30)',
  'translate(-8 122) rotate(35) scale(0.85)',
  'translate(22 178) rotate(80)',
  'translate(88 28) rotate(40) scale(0.7)',
  'translate(214 52) rotate(25) scale(0.85)',
  'translate(224 122) rotate(-40)',
  'translate(190 180) rotate(-82) scale(0.9)',
];

function Feather({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M7-22c4 6 4 12 2 18l-5 2 4 2C6 5 3 9-2 11-6 7-7 2-6-3l4 2-3-6C-3-14 1-19 7-22Z"
        fill={plumages.buff.body}
      />
      <Path
        d="M5-15C1-5-2 6-3 20"
        fill="none"
        stroke={PLUMAGE.wing}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A hen numbered in the order of her moult. */
export function MoultIllustration({ width }: { width: number }) {
  return (
    <View style={styles.illustration}>
      <Svg width={width} height={(width * 2) / 3} viewBox="-50 2 300 200">
        <Rect
          x={-50}
          y={2}
          width={300}
          height={200}
          rx={14}
          fill={colors.moultSurface}
        />
        <Shapes shapes={buildHenShapes(PLUMAGE)} />
        {FEATHER_TRANSFORMS.map(transform => (
          <Feather key={transform} transform={transform} />
        ))}
        {BODY_PARTS.map(({ name, x, y }, index) => (
          <G key={name}>
            <Circle
              cx={x}
              cy={y}
              r={9.5}
              fill={colors.primary}
              stroke={colors.card}
              strokeWidth={1.5}
            />
            <Text
              x={x}
              y={y + 4.3}
              textAnchor="middle"
              fontFamily={fonts.extraBold}
              fontSize={12}
              fill={colors.heading}
            >
              {index + 1}
            </Text>
          </G>
        ))}
      </Svg>
      <View style={styles.legend}>
        {BODY_PARTS.map(({ name }, index) => (
          <AppText
            key={name}
            variant="label"
            isCentered
            isCompact
            style={styles.legendItem}
          >
            {`${index + 1} ${name}`}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { gap: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  legendItem: { width: '33%' },
});
