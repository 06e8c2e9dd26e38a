import { parseCodeInput } from './signInCode';

test.each([
  ['a typed digit', '481', '48', '481'],
  ['a deleted digit', '48', '481', '48'],
  ['a code with spaces', ' 481 516\n', '', '481516'],
  ['a code with a hyphen', '481-516', '', '481516'],
  ['full-width digits', '４８１５１６', '', '481516'],
  ['the text of the e-mail', 'is: 481516 for 10 minutes', '', '481516'],
  ['a code pasted after typed digits', '12481 516', '12', '481516'],
  ['a seventh digit', '4815162', '481516', '481516'],
])('parses %s', (_, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
