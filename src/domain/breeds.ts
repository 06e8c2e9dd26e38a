import { BREEDS } from '../constants/breeds';

const MAX_SUGGESTION_COUNT = 4;

export function normaliseBreed(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, ' ');
}

/** Returns built-in breeds in which every typed word starts a word. */
export function suggestBreeds(text: string): string[] {
  const query = normaliseBreed(text);
  if (query === '' || BREEDS.includes(text)) {
    return [];
  }
  const isMatch = (breed: string): boolean =>
    query
      .split(' ')
      .every(word => ` ${normaliseBreed(breed)}`.includes(` ${word}`));
  return BREEDS.filter(isMatch).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the built-in spelling of `text`, or `text` if it is not a built-in breed. */
export function resolveBreed(text: string): string {
  return (
    BREEDS.find(breed => normaliseBreed(breed) === normaliseBreed(text)) ?? text
  );
}
