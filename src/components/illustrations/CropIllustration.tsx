import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { buildHenShapes } from '../../drawing/henFigure';
import { colors, spacing } from '../../theme';
import { plumages } from '../../theme/plumages';
import { AppText } from '../common/AppText';
import { Shapes } from './Shapes';

const PLUMAGE = plumages.buff;
const GRAINS = [
  [152, 104],
  [163, 102],
  [172, 109],
  [148, 114],
  [160, 113],
  [169, 120],
  [156, 123],
];

interface CropSceneProps extends PropsWithChildren {
  size: number;
  sky: string;
  title: string;
  caption: string;
}

/** `children` are drawn over the hen, in her coordinates. */
function CropScene({ size, sky, title, caption, children }: CropSceneProps) {
  return (
    <View style={styles.scene}>
      <Svg width={size} height={size * 1.1} viewBox="-4 -32 208 229">
        <Rect x={-4} y={-32} width={208} height={229} rx={20} fill={sky} />
        <Shapes shapes={buildHenShapes(PLUMAGE)} />
        {children}
      </Svg>
      <AppText variant="label" isCentered isCompact style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" isCentered isCompact>
        {caption}
      </AppText>
    </View>
  );
}

/** The position of the crop, empty in the morning and full in the evening. */
export function CropIllustration({ width }: { width: number }) {
  const size = (width - spacing.gap) / 2;
  return (
    <View style={styles.row}>
      <CropScene
        size={size}
        sky={colors.moultSurface}
        title="Morning"
        caption="Empty and flat"
      >
        <Circle cx={36} cy={8} r={14} fill={colors.primary} />
        <Path
          d="M36-20v7M36 29v7M8 8h7M57 8h7M16-12l5 5M51 23l5 5M56-12l-5 5M21 23l-5 5"
          stroke={colors.primary}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Ellipse
          cx={156}
          cy={112}
          rx={9}
          ry={16}
          fill={colors.primarySurface}
          stroke={colors.heading}
          strokeWidth={2.5}
          strokeDasharray="4 5"
          strokeLinecap="round"
        />
      </CropScene>
      <CropScene
        size={size}
        sky={colors.heading}
        title="Evening"
        caption="Full and round"
      >
        <G fill={colors.primarySurface}>
          <Path d="M40-12a19 19 0 1 0 14 30 17 17 0 0 1-14-30Z" />
          <Circle cx={84} cy={-8} r={2.2} />
          <Circle cx={98} cy={22} r={1.7} />
          <Circle cx={176} cy={-6} r={2.4} />
          <Circle cx={132} cy={-14} r={1.6} />
        </G>
        <Circle cx={160} cy={113} r={28} fill={PLUMAGE.body} />
        <Circle
          cx={160}
          cy={113}
          r={21}
          fill={colors.primarySurface}
          stroke={colors.heading}
          strokeWidth={2.5}
          strokeDasharray="4 5"
          strokeLinecap="round"
        />
        {GRAINS.map(([cx, cy]) => (
          <Ellipse
            key={cx}
            cx={cx}
            cy={cy}
            rx={3.6}
            ry={2.6}
            fill={PLUMAGE.tail}
          />
        ))}
      </CropScene>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  scene: { flex: 1 },
  title: { marginTop: spacing.sm },
});
