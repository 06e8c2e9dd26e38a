import type { Hen } from '../../src/domain/records';

export interface DemoProfile
  extends Pick<Hen, 'name' | 'breed' | 'temperament'> {
  note?: string;
  ageDays: number;
  weightG: number;
  /** Eggs a day at the height of summer. */
  layRate: number;
  rehomedDaysAgo?: number;
  hasSourCrop?: boolean;
}

export const DEMO_PROFILES: DemoProfile[] = [
  {
    name: 'Marigold',
    breed: 'Buff Orpington',
    temperament: 'friendly',
    ageDays: 1280,
    weightG: 3050,
    layRate: 0.8,
  },
  {
    name: 'Pepper',
    breed: 'Barred Plymouth Rock',
    temperament: 'bossy',
    ageDays: 850,
    weightG: 2800,
    layRate: 0.82,
    hasSourCrop: true,
  },
  {
    name: 'Clover',
    breed: 'Light Sussex',
    temperament: 'calm',
    ageDays: 240,
    weightG: 2500,
    layRate: 0.85,
  },
  {
    name: 'Ginger',
    breed: 'Rhode Island Red',
    temperament: 'bossy',
    ageDays: 1300,
    weightG: 2700,
    layRate: 0.88,
    note: 'First out of the door every morning.',
  },
  {
    name: 'Olive',
    breed: 'Australorp',
    temperament: 'calm',
    ageDays: 1000,
    weightG: 2950,
    layRate: 0.84,
  },
  {
    name: 'Violet',
    breed: 'Lavender Araucana',
    temperament: 'flighty',
    ageDays: 620,
    weightG: 2100,
    layRate: 0.7,
    note: 'Lays the blue eggs.',
  },
  {
    name: 'Dot',
    breed: 'Speckled Sussex',
    temperament: 'broody',
    ageDays: 1250,
    weightG: 2850,
    layRate: 0.72,
  },
  {
    name: 'Pearl',
    breed: 'White Leghorn',
    temperament: 'flighty',
    ageDays: 1400,
    weightG: 1900,
    layRate: 0.92,
    rehomedDaysAgo: 200,
  },
];

const EXTRA_NAMES = [
  'Hazel',
  'Bramble',
  'Nutmeg',
  'Poppy',
  'Sage',
  'Willow',
  'Fern',
  'Maple',
  'Juniper',
  'Saffron',
  'Thistle',
  'Plum',
];

/** Up to 20 active hens that laid throughout `yearCount` years. */
export function buildLayerProfiles(
  henCount: number,
  yearCount: number,
): DemoProfile[] {
  return [...DEMO_PROFILES.map(profile => profile.name), ...EXTRA_NAMES]
    .slice(0, henCount)
    .map((name, index) => ({
      ...DEMO_PROFILES[index % DEMO_PROFILES.length],
      name,
      ageDays: yearCount * 365 + 160,
      layRate: 1.05,
      rehomedDaysAgo: undefined,
    }));
}
