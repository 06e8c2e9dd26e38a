import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { buildHenShapes } from '../../drawing/henFigure';
import { colors } from '../../theme';
import { plumages } from '../../theme/plumages';
import { Shapes } from './Shapes';

/** A hen beside a vet's bag and stethoscope. */
export function VetIllustration({ width }: { width: number }) {
  return (
    <Svg width={width} height={width * 0.56} viewBox="0 0 300 168">
      <Rect width={300} height={168} rx={14} fill={colors.vetSurface} />
      <G transform="translate(10 2) scale(0.8)">
        <Shapes shapes={buildHenShapes(plumages.sussex)} />
      </G>
      <Ellipse
        cx={226}
        cy={151}
        rx={54}
        ry={4}
        fill={colors.heading}
        opacity={0.08}
      />
      <Path
        d="M209 88v-8a9 9 0 0 1 9-9h16a9 9 0 0 1 9 9v8"
        fill="none"
        stroke={colors.heading}
        strokeWidth={5}
      />
      <Path
        d="M195 86h62c8 0 12 4 13 11l4 42c1 7-4 12-11 12h-74c-7 0-12-5-11-12l4-42c1-7 5-11 13-11Z"
        fill={colors.vet}
      />
      <Path
        d="M182 102h88"
        stroke={colors.heading}
        strokeWidth={2}
        opacity={0.4}
      />
      <Rect
        x={219}
        y={97}
        width={14}
        height={10}
        rx={3}
        fill={colors.primary}
      />
      <Path
        d="M226 119v20m-10-10h20"
        stroke={colors.card}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <G
        fill="none"
        stroke={colors.heading}
        strokeWidth={3.2}
        strokeLinecap="round"
      >
        <Path d="M188 24c-8 0-8 30 8 30s16-30 8-30" />
        <Path d="M196 54c0 22-20 10-24 26-3 14-10 18-22 17" />
      </G>
      <Circle cx={189} cy={24} r={3.4} fill={colors.primary} />
      <Circle cx={203} cy={24} r={3.4} fill={colors.primary} />
      <Circle
        cx={142}
        cy={96}
        r={8}
        fill={colors.primary}
        stroke={colors.heading}
        strokeWidth={3}
      />
      <Path
        d="M252 54c-16-10-15-22-7-23 4 0 6 2 7 5 1-3 3-5 7-5 8 1 9 13-7 23Z"
        fill={colors.card}
      />
    </Svg>
  );
}
