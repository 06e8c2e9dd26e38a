import { formatAge, formatHenAge } from './age';

test.each([
  [null, '2026-06-10', 'Age not known'],
  ['2026-06-08', '2026-06-10', 'Under a week'],
  ['2026-06-03', '2026-06-10', '1 week'],
  ['2025-06-11', '2026-06-10', '52 weeks'],
  ['2025-06-10', '2026-06-10', '1 year'],
  ['2024-02-29', '2025-03-01', '1 year'],
  ['2024-04-20', '2026-12-30', '2 years 8 months'],
])('hatched %s, on %s her age is "%s"', (hatchDate, date, expected) => {
  expect(formatAge(hatchDate, date)).toBe(expected);
});

test('an archived hen stops ageing on the day she left', () => {
  expect(
    formatHenAge(
      { hatchDate: '2020-01-01', statusDate: '2023-02-01' },
      '2026-06-10',
    ),
  ).toBe('3 years 1 month');
});
