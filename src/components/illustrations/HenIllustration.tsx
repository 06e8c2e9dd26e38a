import { memo } from 'react';
import Svg from 'react-native-svg';
import { buildHenShapes, HEN_VIEW_BOX } from '../../drawing/henFigure';
import type { Plumage } from '../../theme/plumages';
import { Shapes } from './Shapes';

interface HenIllustrationProps {
  plumage: Plumage;
  size: number;
}

export const HenIllustration = memo(function HenIllustration({
  plumage,
  size,
}: HenIllustrationProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={HEN_VIEW_BOX}>
      <Shapes shapes={buildHenShapes(plumage)} />
    </Svg>
  );
});
