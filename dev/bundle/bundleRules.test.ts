import { findViolations, MAX_BUNDLE_BYTES } from './bundleRules';

function findViolationsIn(summary) {
  return findViolations(
    { hermesBytes: 1, sourcePaths: [], ...summary },
    '/home/dev/app',
  );
}

test.each(['dev/standIns/camera.tsx', 'test/support/records.ts'])(
  'rejects a bundle that contains %s',
  file => {
    expect(
      findViolationsIn({ sourcePaths: [`/home/dev/app/${file}`] }),
    ).toEqual([expect.stringContaining(file)]);
  },
);

test.each(['src/domain/age.ts', 'node_modules/library/dev/index.js'])(
  'accepts a bundle that contains %s',
  file => {
    expect(
      findViolationsIn({ sourcePaths: [`/home/dev/app/${file}`] }),
    ).toEqual([]);
  },
);

test('accepts a bundle one byte under the size limit', () => {
  expect(findViolationsIn({ hermesBytes: MAX_BUNDLE_BYTES - 1 })).toEqual([]);
});

test('rejects a bundle at the size limit', () => {
  expect(findViolationsIn({ hermesBytes: MAX_BUNDLE_BYTES })).toEqual([
    expect.stringContaining('must be under'),
  ]);
});
