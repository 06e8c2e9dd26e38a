import type { ElementType } from 'react';
import { Circle, Ellipse, Path, Rect, Text } from 'react-native-svg';
import type { Shape } from '../../drawing/shapes';

const ELEMENTS = {
  rect: Rect,
  circle: Circle,
  ellipse: Ellipse,
  path: Path,
  text: Text,
};

/** Renders shapes inside an `<Svg>`. */
export function Shapes({ shapes }: { shapes: Shape[] }) {
  return shapes.map(
    ({ kind, text, ...attributes }: Shape & { text?: string }, index) => {
      const Element: ElementType = ELEMENTS[kind];
      return (
        <Element key={index} {...attributes}>
          {text}
        </Element>
      );
    },
  );
}
