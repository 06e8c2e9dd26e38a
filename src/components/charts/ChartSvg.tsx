import Svg from 'react-native-svg';
import type { Chart } from '../../drawing/timeAxis';
import { Shapes } from '../illustrations/Shapes';

/** Hidden from screen readers: the enclosing view describes the chart. */
export function ChartSvg({ width, height, shapes }: Chart) {
  return (
    <Svg aria-hidden width={width} height={height}>
      <Shapes shapes={shapes} />
    </Svg>
  );
}
