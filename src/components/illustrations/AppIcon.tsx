import Svg, { G, Path, Rect } from 'react-native-svg';
import { buildHenShapes } from '../../drawing/henFigure';
import { colors } from '../../theme';
import { plumages } from '../../theme/plumages';
import { Shapes } from './Shapes';

export function AppIcon({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Rect width="200" height="200" rx="45" fill={colors.heading} />
      <Path
        d="M100 18c38 0 66 54 66 96 0 40-29 68-66 68s-66-28-66-68c0-42 28-96 66-96Z"
        fill={colors.primary}
      />
      <G transform="translate(45 54) scale(.58)">
        <Shapes shapes={buildHenShapes(plumages.white)} />
      </G>
    </Svg>
  );
}
