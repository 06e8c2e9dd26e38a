import { listMonths } from '../domain/dates';
import { summariseEggYear } from '../domain/eggStatistics';
import { describeYear } from './yearSummary';

const TODAY = '2026-06-10';
const HEN = {
  name: 'Marigold',
  status: 'active',
  statusDate: null,
  hatchDate: null,
};

/** `counts` holds one total per month from January, with null for a month before her first egg. */
function buildEggYear(year, counts) {
  const days = counts
    .map((count, index) => ({ date: `${listMonths(year)[index]}-01`, count }))
    .filter(({ count }) => count !== null);
  const range = days.length > 0 ? { start: days[0].date, end: TODAY } : null;
  return summariseEggYear(days, year, range);
}

function describeTestYear({
  year = 2025,
  counts = [],
  previousCounts = [],
  ...facts
}) {
  return describeYear({
    hen: HEN,
    year,
    today: TODAY,
    unit: 'g',
    eggs: buildEggYear(year, counts),
    previousYearEggs: buildEggYear(year - 1, previousCounts),
    moultBands: [],
    weighings: [],
    healthEntryCount: 0,
    ...facts,
  });
}

const fillYear = count => Array(12).fill(count);

it('compares two whole years', () => {
  expect(
    describeTestYear({ counts: [10, 30, 20], previousCounts: fillYear(4) }),
  ).toBe(
    'Marigold laid 60 eggs in 2025, with February her best month. That was 12 more than in 2024.',
  );
});

it('compares the current year by its finished months only', () => {
  expect(
    describeTestYear({
      year: 2026,
      counts: [10, 10, 10, 10, 20, 7],
      previousCounts: fillYear(15),
    }),
  ).toBe(
    'Marigold has laid 67 eggs so far in 2026, with May her best month. By the end of May she had laid 15 fewer than by then in 2025.',
  );
});

it('makes no comparison with a partly recorded year', () => {
  expect(
    describeTestYear({ counts: fillYear(20), previousCounts: [null, null, 5] }),
  ).not.toContain('2024');
});

it('makes no comparison in January', () => {
  expect(
    describeTestYear({
      year: 2026,
      today: '2026-01-20',
      counts: [9],
      previousCounts: fillYear(20),
    }),
  ).not.toContain('2025');
});

it('uses the past tense and her finished months for the year that she left', () => {
  expect(
    describeTestYear({
      hen: { ...HEN, status: 'rehomed', statusDate: '2026-03-05' },
      year: 2026,
      counts: [10, 20, 2],
      previousCounts: fillYear(15),
    }),
  ).toBe(
    'Marigold laid 32 eggs in 2026, with February her best month. By the end of February she had laid just as many as by then in 2025.',
  );
});

it.each([
  [{ year: 2025 }, 'It was a quiet year in her journal.'],
  [{ year: 2026 }, 'This page will fill as you write.'],
  [{ hen: { ...HEN, hatchDate: '2026-02-01' } }, 'did not hatch until 2026'],
])('describes an empty year for %j', (facts, expected) => {
  expect(describeTestYear(facts)).toContain(expected);
});

it.each([
  ['2025-09-10', '2025-11-20', false, 'moulted from September to November'],
  ['2025-10-02', '2025-10-20', true, 'went into moult in October'],
  ['2025-11-20', '2025-12-31', false, 'went into moult in November'],
  ['2025-01-01', '2025-01-25', false, 'began the year in moult'],
])('describes a moult from %s to %s', (start, end, isOpen, expected) => {
  expect(describeTestYear({ moultBands: [{ start, end, isOpen }] })).toContain(
    expected,
  );
});

it('gives her weight range in the chosen unit', () => {
  const weighings = [
    { date: '2025-03-01', weightG: 2495 },
    { date: '2025-10-01', weightG: 2041 },
  ];
  expect(describeTestYear({ weighings, unit: 'lb' })).toContain(
    'from 4 lb 8 oz to 5 lb 8 oz',
  );
});

it('counts her health notes', () => {
  expect(describeTestYear({ healthEntryCount: 2 })).toContain(
    'You made 2 health notes.',
  );
});
