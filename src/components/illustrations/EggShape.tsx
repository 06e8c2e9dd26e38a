import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

const WIDTH_RATIO = 0.82;

interface EggShapeProps {
  /** The height. */
  size?: number;
  color?: string;
  outlineColor?: string;
}

export const EggShape = memo(function EggShape({
  size = 20,
  color = 'none',
  outlineColor,
}: EggShapeProps) {
  return (
    <Svg
      aria-hidden
      width={size * WIDTH_RATIO}
      height={size}
      viewBox="0 0 36 44"
    >
      <Path
        d="M18 2c9 0 16 14 16 24.5C34 36 27 42 18 42S2 36 2 26.5C2 16 9 2 18 2Z"
        fill={color}
        stroke={outlineColor}
        strokeWidth={size < 24 ? 3.5 : 2.2}
      />
    </Svg>
  );
});
