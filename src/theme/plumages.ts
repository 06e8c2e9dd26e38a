import type { PlumageName } from '../constants/breeds';

export interface Plumage {
  body: string;
  neck: string;
  wing: string;
  tail: string;
  backdrop: string;
  marks?: string;
}

export const plumages: Record<PlumageName, Plumage> = {
  buff: {
    body: '#EDB35A',
    neck: '#F6CD85',
    wing: '#DB9838',
    tail: '#C9822A',
    backdrop: '#FFF3D6',
  },
  red: {
    body: '#A94F2B',
    neck: '#C4683A',
    wing: '#8A3C20',
    tail: '#4A2A22',
    backdrop: '#FCE8DA',
  },
  black: {
    body: '#2C3445',
    neck: '#3C465C',
    wing: '#1D2433',
    tail: '#1F4A4A',
    backdrop: '#E1ECF7',
  },
  white: {
    body: '#FFFFFF',
    neck: '#F4F0E6',
    wing: '#E9E3D5',
    tail: '#DAD2C0',
    backdrop: '#D5E8D6',
  },
  sussex: {
    body: '#FFFFFF',
    neck: '#39415A',
    wing: '#E9E3D5',
    tail: '#2C3445',
    backdrop: '#DCE4F7',
  },
  barred: {
    body: '#6F7787',
    neck: '#8B93A3',
    wing: '#545C6C',
    tail: '#434A59',
    backdrop: '#F3EDDF',
    marks: '#EEF0F4',
  },
  speckled: {
    body: '#7A4030',
    neck: '#95543C',
    wing: '#5F3025',
    tail: '#33262A',
    backdrop: '#EAF1DC',
    marks: '#FFF6E6',
  },
  lavender: {
    body: '#B4B4C9',
    neck: '#CBCBDC',
    wing: '#9999B3',
    tail: '#8585A1',
    backdrop: '#F7E9EA',
  },
};
