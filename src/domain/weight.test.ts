import { formatWeight, getWeightChange } from './weight';

const compareWeights = (
  previousWeightG,
  weightG,
  previousWeightDate = '2026-05-31',
) =>
  getWeightChange({
    date: '2026-06-10',
    weightG,
    previousWeightG,
    previousWeightDate,
  });

test.each([
  [2495, 'g', '2,495 g'],
  [2495, 'lb', '5 lb 8 oz'],
  [2267, 'lb', '5 lb'],
  [40, 'lb', '1.4 oz'],
])('%i g in unit %s reads "%s"', (weightG, unit, expected) => {
  expect(formatWeight(weightG, unit)).toBe(expected);
});

test.each([
  [2000, 1750, -12.5, true],
  [2000, 2200, 10, true],
  [2000, 1802, -9.9, false],
  [1984, 1786, -10, true],
  [2000, 2000, 0, false],
])(
  '%i g to %i g is a change of %d percent, flagged: %s',
  (previousWeightG, weightG, percent, isFlagged) => {
    expect(compareWeights(previousWeightG, weightG)).toMatchObject({
      percent,
      isFlagged,
    });
  },
);

test('a weighing 30 days earlier is compared', () => {
  expect(compareWeights(2000, 1750, '2026-05-11').dayCount).toBe(30);
});

test('a weighing 31 days earlier is not compared', () => {
  expect(compareWeights(2000, 1750, '2026-05-10')).toBeNull();
});
