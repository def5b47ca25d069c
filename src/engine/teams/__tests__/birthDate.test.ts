import { parsed } from '../../../../test/words';
import { ageOn, typedBirthDate } from '../birthDate';

const JUST_AFTER_MIDNIGHT = new Date(2027, 0, 9, 0, 1).getTime();

function read(text) {
  const [day, month, year] = text.split('/');
  const { output, problem } = parsed(typedBirthDate(JUST_AFTER_MIDNIGHT), {
    day,
    month,
    year,
  });
  return problem ?? output;
}

test.each([
  ['9/3/2001', '2001-03-09'],
  [' 09/03 /2001 ', '2001-03-09'],
  ['９/３/２００１', '2001-03-09'],
  ['29/2/2000', '2000-02-29'],
  ['1/1/1900', '1900-01-01'],
  ['9/1/2027', '2027-01-09'],
  ['/ /', undefined],
])('"%s" is stored as %s', (text, stored) => {
  expect(read(text)).toBe(stored);
});

test.each([
  ['29/2/2001', 'Enter a date that exists'],
  ['31/4/2001', 'Enter a date that exists'],
  ['3/25/2001', 'Enter a date that exists'],
  ['0/1/2001', 'Enter a date that exists'],
  ['x/1/2001', 'Enter a date that exists'],
  ['9/3/01', 'Write the year with four digits'],
  ['9/3/1001', 'Enter a year from 1900 on'],
  ['10/1/2027', 'A birth date cannot be in the future'],
  ['9/3/', 'Enter the day, month and year, or leave all three blank'],
  ['//2001', 'Enter the day, month and year, or leave all three blank'],
])('"%s" is refused: %s', (text, message) => {
  expect(read(text)).toBe(message);
});

test('an age turns at local midnight on the birthday', () => {
  expect(ageOn(JUST_AFTER_MIDNIGHT - 120_000, '2002-01-09')).toBe(24);
  expect(ageOn(JUST_AFTER_MIDNIGHT, '2002-01-09')).toBe(25);
});
