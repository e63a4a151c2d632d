import { getInitials } from './initials';

it.each([
  ['Meera Kulkarni', 'MK'],
  ['a. p. j. abdul kalam', 'AK'],
  ['Ravi', 'R'],
  ['Ravi (workshop) 2', 'RW'],
  ['श्रीकृष्ण द्विवेदी', 'श'],
  ['123', ''],
])('abbreviates %s as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
