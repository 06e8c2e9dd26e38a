import { intervalFormSchema } from './chores';

test.each([
  ['1', 1],
  [' 7 ', 7],
  ['14 Days', 14],
  ['90', 90],
])('the interval %j is %i days', (text, expected) => {
  expect(intervalFormSchema.parse({ intervalDays: text }).intervalDays).toBe(
    expected,
  );
});

test.each(['', '0', '91', '1,5', '1.5', '-3', '1e1', 'weekly'])(
  'the interval %j is rejected with the range',
  text => {
    expect(
      intervalFormSchema.safeParse({ intervalDays: text }).error.issues[0]
        .message,
    ).toBe('Enter a whole number of days, from 1 to 90.');
  },
);
