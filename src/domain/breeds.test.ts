import { BREEDS } from '../constants/breeds';
import { suggestBreeds } from './breeds';
import { choosePlumage } from './plumage';

test('the built-in list has at least 60 distinct breeds', () => {
  expect(new Set(BREEDS).size).toBeGreaterThanOrEqual(60);
});

test.each(['buff orp', '  ORPINGTON  buff', 'buff orpington'])(
  '%j suggests Buff Orpington',
  text => {
    expect(suggestBreeds(text)).toEqual(['Buff Orpington']);
  },
);

test('a chosen breed has no suggestions', () => {
  expect(suggestBreeds('Buff Orpington')).toEqual([]);
});

test.each([
  [' light  SUSSEX', 'sussex'],
  ['Black Pekin cross', 'black'],
])('the breed %j is drawn in the %s plumage', (breed, expected) => {
  expect(choosePlumage({ id: 'a', breed })).toBe(expected);
});

test('hens without a breed are drawn by id', () => {
  expect(choosePlumage({ id: 'a', breed: null })).not.toBe(
    choosePlumage({ id: 'b', breed: null }),
  );
});
