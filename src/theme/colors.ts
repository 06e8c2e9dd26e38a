export const colors = {
  /** Always carries `heading` text: white on it has a contrast of 1.6. */
  primary: '#F9C74F',
  primaryStrong: '#ECB212',
  primarySurface: '#FFF3D6',
  primaryTag: '#FCEAC3',

  heading: '#0A285A',
  text: '#1F2937',
  textSecondary: '#5B6472',
  onDark: '#FFFFFF',
  onDarkSecondary: '#CFDFFC',
  onDarkTrack: '#475E83',

  background: '#FCFBF8',
  card: '#FFFFFF',
  tile: '#F3F1EB',
  track: '#EFEDE7',
  divider: '#ECEAE4',
  border: '#CDD1D8',
  inactive: '#9AA1AD',
  emptyEgg: '#DDD8CC',
  scrim: '#0A285A',
  scrimOverlay: 'rgba(10, 40, 90, 0.45)',
  viewfinder: '#0B1220',

  vet: '#6C3B62',
  vetSurface: '#F3E4EE',
  overdue: '#7A5A26',
  overdueBar: '#C9AA78',
  overdueSurface: '#F1E6D2',
  moult: '#7F9BD4',
  moultSurface: '#E6EDFB',
  care: '#7FB088',
  careSurface: '#E3F1E4',

  /** For delete actions only, never for a status. */
  destructive: '#B3261E',
  destructiveSurface: '#FBE4E2',
} as const;

export const combSwatches = {
  brightRed: '#DD4B3E',
  pink: '#F0908C',
  pale: '#F3D3C6',
  purpleDark: '#6C3B62',
  scabbed: '#6B4A32',
} as const;
