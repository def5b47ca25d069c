import { ms } from '../../../test/builders';
import { parsed } from '../../../test/words';
import { typedTime } from '../typedTime';

test.each([
  ...['7:42', '07:42', '0742', '742', '7.42', '7,42', ' 7 42 ', '7′42″'].map(
    text => [text, '7:42'],
  ),
  ['105', '1:05'],
  ['1210', '12:10'],
  ['12', '12:00'],
  ['0', '0:00'],
])('"%s" is %s', (text, time) => {
  expect(parsed(typedTime, text).output).toBe(ms(time));
});

test.each(['', '7.5', '7:75', '775', '-3', 'six'])(
  '"%s" is no clear time',
  text => {
    expect(parsed(typedTime, text).problem).toMatch(
      'Enter minutes and seconds',
    );
  },
);
