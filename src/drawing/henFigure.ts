import type { Plumage } from '../theme/plumages';
import type { Shape } from './shapes';

export const HEN_VIEW_BOX = '0 0 200 200';

/** A standing hen inside `HEN_VIEW_BOX`. */
export function buildHenShapes(plumage: Plumage): Shape[] {
  return [
    {
      kind: 'ellipse',
      cx: 104,
      cy: 186,
      rx: 52,
      ry: 5,
      fill: '#0A285A',
      opacity: 0.08,
    },
    {
      kind: 'path',
      d: 'M94 160v23m-7 1h17M118 160v23m-6 1h17',
      stroke: '#E39B2D',
      strokeWidth: 4.5,
      strokeLinecap: 'round',
      fill: 'none',
    },
    {
      kind: 'path',
      d: 'M62 112C30 112 14 94 14 76c22 0 42 12 48 36Z',
      fill: plumage.tail,
    },
    {
      kind: 'path',
      d: 'M66 108C34 98 22 70 28 50c22 10 38 32 38 58Z',
      fill: plumage.wing,
    },
    {
      kind: 'path',
      d: 'M72 104C50 88 44 62 54 44c16 14 24 38 18 60Z',
      fill: plumage.tail,
    },
    {
      kind: 'path',
      d: 'M122 44c-7-6-5-17 3-17 3 0 5 2 6 5 0-7 3-12 8-12s8 5 6 12c2-3 5-4 8-3 6 3 4 13-1 18Z',
      fill: '#DD4B3E',
    },
    {
      kind: 'path',
      d: 'M159 55l17 7-17 8Z',
      fill: '#F2A62B',
      stroke: '#F2A62B',
      strokeWidth: 2,
      strokeLinejoin: 'round',
    },
    {
      kind: 'path',
      d: 'M40 82c18 10 44 20 62 9 8-6 10-17 11-29 2-15 12-24 25-24 14 0 23 11 23 25 0 12 10 26 10 48 0 33-28 54-64 54-42 0-70-30-70-78 0-4 1-6 3-5Z',
      fill: plumage.body,
    },
    {
      kind: 'path',
      d: 'M103 90c7-6 9-16 10-28 2-15 12-24 25-24 14 0 23 11 23 25 0 9 5 18 8 31-2 7-9 8-13 2-2 9-12 10-15 2-4 8-14 7-15-2-5 6-13 4-13-3-4 2-8 1-10-3Z',
      fill: plumage.neck,
    },
    {
      kind: 'path',
      d: 'M70 114c18-8 50-12 62 2 9 14-6 31-28 30-12-1-20-5-25-11 3 0 5-1 6-2-6-1-11-5-13-9 3 0 5 0 7-1-4-2-7-5-9-9Z',
      fill: plumage.wing,
    },
    {
      kind: 'path',
      d: 'M54.5 118q3.5 4 7 0M62.5 138q3.5 4 7 0M80.5 152q3.5 4 7 0M104.5 156q3.5 4 7 0M128.5 149q3.5 4 7 0M146.5 134q3.5 4 7 0M154.5 116q3.5 4 7 0M142.5 112q3.5 4 7 0M46.5 102q3.5 4 7 0M88.5 118q3.5 4 7 0M104.5 115q3.5 4 7 0M118.5 120q3.5 4 7 0M96.5 132q3.5 4 7 0M112.5 134q3.5 4 7 0',
      stroke: plumage.marks ?? 'none',
      strokeWidth: 2.2,
      strokeLinecap: 'round',
      fill: 'none',
    },
    {
      kind: 'path',
      d: 'M158 69c7 5 8 16 1 18-8 1-9-11-1-18Z',
      fill: '#DD4B3E',
    },
    { kind: 'circle', cx: 146, cy: 57, r: 5.6, fill: '#FFF6E6' },
    { kind: 'circle', cx: 146.6, cy: 57, r: 3.8, fill: '#1B2233' },
    { kind: 'circle', cx: 148, cy: 55.6, r: 1.2, fill: '#fff' },
  ];
}
