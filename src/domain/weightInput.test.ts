import fc from 'fast-check';
import { parseWeight, toWeightText } from './weightInput';

const parseGrams = grams =>
  parseWeight({ grams, pounds: '', ounces: '' }, 'g', null);
const parsePounds = (pounds, ounces) =>
  parseWeight({ grams: '', pounds, ounces }, 'lb', null);

test.each([
  ['2100', 2100],
  ['2,100', 2100],
  ['2.100', 2100],
  ['2 100', 2100],
  ['2\u202f100', 2100],
  [' 2100 G ', 2100],
  ['２１００', 2100],
  ['1750,5', 1751],
  ['20', 20],
  ['10,000', 10000],
  ['  ', null],
])('grams %j is %s g', (text, weightG) => {
  expect(parseGrams(text)).toEqual({ weightG });
});

test.each([
  '2.1',
  '2,1',
  '21,00',
  '19',
  '10001',
  '-500',
  '2 kg',
  '1e3',
  'heavy',
])('grams %j is rejected with the unit', text => {
  expect(parseGrams(text).message).toContain('in grams');
});

test.each([
  ['4,5', '', 2041],
  ['4.5', '', 2041],
  ['5', '8', 2495],
  [' 5 LB', '8 oz', 2495],
  ['', '19', 539],
  ['', '', null],
])('%j lb %j oz is %s g', (pounds, ounces, weightG) => {
  expect(parsePounds(pounds, ounces)).toEqual({ weightG });
});

test.each([
  ['2100', '', 'in pounds and ounces'],
  ['2,100', '', 'in pounds and ounces'],
  ['4 5', '', 'in pounds and ounces'],
  ['4', '16', 'Ounces must be under 16'],
  ['4.5', '8', 'whole pounds'],
])('%j lb %j oz is rejected with "%s"', (pounds, ounces, message) => {
  expect(parsePounds(pounds, ounces).message).toContain(message);
});

test('2,495 g reopens as 5 lb 8 oz', () => {
  expect(toWeightText(2495)).toMatchObject({ pounds: '5', ounces: '8' });
});

test('an untouched weight is never rewritten in either unit', () => {
  const property = fc.property(
    fc.integer({ min: 20, max: 10000 }),
    fc.constantFrom('g', 'lb'),
    (weightG, unit) => {
      expect(parseWeight(toWeightText(weightG), unit, weightG)).toEqual({
        weightG,
      });
    },
  );

  fc.assert(property, { seed: 2495, numRuns: 500 });
});
