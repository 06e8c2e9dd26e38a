import { BREEDS_BY_PLUMAGE, type PlumageName } from '../constants/breeds';
import { normaliseBreed } from './breeds';
import { sumValues } from './numbers';
import type { Hen } from './records';

const PLUMAGE_NAMES = Object.keys(BREEDS_BY_PLUMAGE) as PlumageName[];

const PLUMAGE_BY_BREED = new Map(
  PLUMAGE_NAMES.flatMap(name =>
    BREEDS_BY_PLUMAGE[name].map(
      breed => [normaliseBreed(breed), name] as const,
    ),
  ),
);

/** Uses her breed, else a plumage that her breed names ("Black Pekin"), else her id. */
export function choosePlumage({
  id,
  breed,
}: Pick<Hen, 'id' | 'breed'>): PlumageName {
  const normalisedBreed = normaliseBreed(breed ?? '');
  const idChecksum = sumValues(
    Array.from(id, character => character.charCodeAt(0)),
  );
  return (
    PLUMAGE_BY_BREED.get(normalisedBreed) ??
    PLUMAGE_NAMES.find(name => normalisedBreed.split(' ').includes(name)) ??
    PLUMAGE_NAMES[idChecksum % PLUMAGE_NAMES.length]
  );
}
