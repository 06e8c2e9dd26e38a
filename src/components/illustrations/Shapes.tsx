import { Circle, Ellipse, Path, Rect, Text } from 'react-native-svg';
import type { Shape } from '../../drawing/shapes';

const ELEMENTS = { rect: Rect, circle: Circle, ellipse: Ellipse, path: Path };

/** Renders shapes inside an `<Svg>`. */
export function Shapes({ shapes }: { shapes: Shape[] }) {
  return shapes.map((shape, index) => {
    if (shape.kind === 'text') {
      const { kind: _, text, ...attributes } = shape;
      return (
        <Text key={index} {...attributes}>
          {text}
        </Text>
      );
    }
    const { kind, ...attributes } = shape;
    const Element = ELEMENTS[kind];
    return <Element key={index} {...attributes} />;
  });
}
