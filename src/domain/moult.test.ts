import { getYearRange } from './dates';
import { clipBands, findMoultBands } from './moult';

const findBands = stagesByDate =>
  findMoultBands(
    Object.entries(stagesByDate).map(([date, moultStage]) => ({
      date,
      moultStage,
    })),
  );

test('a band runs from the first moulting stage to the next stage none', () => {
  const bands = findBands({
    '2025-08-01': 'none',
    '2025-09-01': 'starting',
    '2025-10-01': 'heavy',
    '2025-11-01': 'none',
    '2025-12-01': 'none',
  });

  expect(bands).toEqual([
    { start: '2025-09-01', end: '2025-11-01', isOpen: false },
  ]);
});

test('a blank stage neither starts nor ends a band', () => {
  const bands = findBands({
    '2025-08-01': null,
    '2025-09-01': 'heavy',
    '2025-10-01': null,
    '2025-11-01': 'none',
  });

  expect(bands).toEqual([
    { start: '2025-09-01', end: '2025-11-01', isOpen: false },
  ]);
});

test('a band without an end is open and stops at its last moulting observation', () => {
  const bands = findBands({
    '2025-09-01': 'starting',
    '2025-10-01': 'regrowing',
    '2025-11-01': null,
  });

  expect(bands).toEqual([
    { start: '2025-09-01', end: '2025-10-01', isOpen: true },
  ]);
});

test.each([
  [2024, []],
  [2025, [{ start: '2025-11-20', end: '2025-12-31', isOpen: false }]],
  [2026, [{ start: '2026-01-01', end: '2026-01-25', isOpen: false }]],
])('a band over New Year is clipped to %i', (year, expected) => {
  expect(
    clipBands(
      findBands({ '2025-11-20': 'heavy', '2026-01-25': 'none' }),
      getYearRange(year),
    ),
  ).toEqual(expected);
});
