import Svg, { Circle, G, Path } from 'react-native-svg';
import { plumages } from '../../theme/plumages';
import { buildHenShapes } from '../../drawing/henFigure';
import { Shapes } from './Shapes';

export function YardIllustration({ height }: { height: number }) {
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 340 230">
      <Circle cx="170" cy="120" r="108" fill="#FFF3D6" />
      <Circle cx="262" cy="48" r="19" fill="#F9C74F" />
      <Path d="M10 206c50-22 270-22 320 0-50 22-270 22-320 0Z" fill="#D5E8D6" />
      <Path
        d="M66 160v42M148 160v42"
        stroke="#8D5524"
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Path
        d="M56 96l51-42 51 42v68a4 4 0 0 1-4 4H60a4 4 0 0 1-4-4Z"
        fill="#fff"
      />
      <Path
        d="M56 116h102M56 134h102M56 152h102"
        stroke="#EFEDE7"
        strokeWidth="2"
      />
      <Path
        d="M44 102l63-52 63 52"
        fill="none"
        stroke="#0A285A"
        strokeWidth="11"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M90 168v-30a17 17 0 0 1 34 0v30Z" fill="#0A285A" />
      <Circle cx="107" cy="94" r="8" fill="#F9C74F" />
      <Path d="M90 168h34l22 38h-38Z" fill="#DBA765" />
      <Path
        d="M97 178h30M102 188h31M106 198h32"
        stroke="#8D5524"
        strokeWidth="2.4"
        strokeLinecap="round"
      />
      <G transform="translate(318 92) scale(-.64 .64)">
        <Shapes shapes={buildHenShapes(plumages.buff)} />
      </G>
      <Path
        d="M176 184c7 0 11 9 11 15s-5 10-11 10-11-4-11-10 4-15 11-15Z"
        fill="#fff"
      />
      <Path
        d="M30 202l-3-10m7 10l1-13m4 13l4-9M300 206l-2-9m6 9l3-11"
        stroke="#4F7F5A"
        strokeWidth="2.4"
        strokeLinecap="round"
      />
    </Svg>
  );
}
