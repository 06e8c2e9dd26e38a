import { choosePlumage } from '../../src/domain/plumage';
import type { CombColour, Hen } from '../../src/domain/records';
import { buildHenShapes } from '../../src/drawing/henFigure';
import type { Shape } from '../../src/drawing/shapes';
import { combSwatches } from '../../src/theme';
import { plumages } from '../../src/theme/plumages';

const IMAGE_SIZE = 480;
const GRASS_COLOR = '#9CBF8B';

interface SampleImageOptions {
  hen?: Pick<Hen, 'id' | 'breed'>;
  combColour?: CombColour;
  isCloseUp?: boolean;
}

function createPath(shape: Shape): Path2D {
  const path = new Path2D(shape.kind === 'path' ? shape.d : undefined);
  if (shape.kind === 'circle') {
    path.arc(shape.cx, shape.cy, shape.r, 0, 2 * Math.PI);
  }
  return path;
}

/** Draws a stand-in for a photograph. Returns a data URI. */
export function drawHenImage({
  hen = { id: '', breed: 'Welsummer' },
  combColour = 'brightRed',
  isCloseUp = false,
}: SampleImageOptions = {}): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
  });
  const context = canvas.getContext('2d')!;
  context.fillStyle = GRASS_COLOR;
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  const view = isCloseUp
    ? { x: 96, y: 10, size: 90 }
    : { x: -30, y: -30, size: 260 };
  context.scale(IMAGE_SIZE / view.size, IMAGE_SIZE / view.size);
  context.translate(-view.x, -view.y);
  for (const shape of buildHenShapes(plumages[choosePlumage(hen)])) {
    if (shape.fill !== 'none' && shape.fill !== undefined) {
      context.fillStyle =
        shape.fill === combSwatches.brightRed
          ? combSwatches[combColour]
          : shape.fill;
      context.fill(createPath(shape));
    }
    if (shape.stroke !== 'none' && shape.stroke !== undefined) {
      context.strokeStyle = shape.stroke;
      context.lineWidth = shape.strokeWidth ?? 1;
      context.stroke(createPath(shape));
    }
  }
  return canvas.toDataURL('image/jpeg');
}
