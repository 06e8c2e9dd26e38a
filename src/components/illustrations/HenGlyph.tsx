import Svg, { Circle, G, Path } from 'react-native-svg';

interface HenGlyphProps {
  size?: number;
  color?: string;
}

/** A hen in the stroke style of the lucide icons. */
export function HenGlyph({ size = 24, color }: HenGlyphProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M2.5 7c2.5 2.8 5.5 4.3 8.5 3.8 1.2-.3 1.8-1.5 1.8-3a3.3 3.3 0 0 1 6.6 0c0 1.7.9 2.8.9 4.7 0 4-3.5 6.5-8.3 6.5-5.8 0-9.5-4.5-9.5-12Z" />
        <Path d="M19.6 7l2.4 1.1-2.3 1M14.5 4.7c-.8-2 .9-2.8 1.7-1.5.8-1.3 2.5-.5 1.6 1.6M10 19v3M14 19v3M8.5 14c1.5 1.7 4 1.8 5.5.2" />
      </G>
      <Circle cx={16.5} cy={7.8} r={0.9} fill={color} />
    </Svg>
  );
}
