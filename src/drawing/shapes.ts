interface Paint {
  fill?: string;
  opacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
}

interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fontFamily: string;
  fontSize: number;
  textAnchor: 'start' | 'middle' | 'end';
}

/** An SVG element as data, so that screens and the PDF draw the same geometry. Keys are SVG attributes in camel case. */
export type Shape = Paint &
  (
    | {
        kind: 'rect';
        x: number;
        y: number;
        width: number;
        height: number;
        rx?: number;
      }
    | { kind: 'circle'; cx: number; cy: number; r: number }
    | { kind: 'ellipse'; cx: number; cy: number; rx: number; ry: number }
    | { kind: 'path'; d: string }
    | TextShape
  );
