import Svg, { Circle, G, Path } from 'react-native-svg';
import { buildHenShapes } from '../../drawing/henFigure';
import { colors } from '../../theme';
import { plumages } from '../../theme/plumages';
import { Shapes } from './Shapes';

interface BackupIllustrationProps {
  height: number;
  /** Leaves the eggs out. */
  isEmpty?: boolean;
}

/** A hen looking at a cloud that holds three eggs. */
export function BackupIllustration({
  height,
  isEmpty,
}: BackupIllustrationProps) {
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 300 190">
      <Circle cx="150" cy="95" r="92" fill={colors.moultSurface} />
      <Path d="M26 172c40-17 208-17 248 0-40 17-208 17-248 0Z" fill="#D5E8D6" />
      <Path
        d="M188 84a21 21 0 0 1-3-42 30 30 0 0 1 57-10 26 26 0 0 1 20 52Z"
        fill={colors.card}
        stroke={colors.heading}
        strokeWidth="4"
        strokeLinejoin="round"
      />
      {(isEmpty ? [] : [202, 224, 246]).map(x => (
        <Path
          key={x}
          d={`M${x} 48c5.5 0 9 7.5 9 13a9 9 0 0 1-18 0c0-5.5 3.5-13 9-13Z`}
          fill={colors.primary}
        />
      ))}
      <Path
        d="M178 138c28 0 46-14 46-42"
        fill="none"
        stroke={colors.moult}
        strokeWidth="4"
        strokeLinecap="round"
        strokeDasharray="0.1 10"
      />
      <G transform="translate(40 46) scale(.68)">
        <Shapes shapes={buildHenShapes(plumages.buff)} />
      </G>
    </Svg>
  );
}
