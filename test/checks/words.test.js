/** @jest-environment node */
import { Linter } from 'eslint';
import lintConfig from '../../eslint.config';
import { locales } from '../../lingui.config';
import { faultsOf } from '../../scripts/checkWords';
import { LANGUAGES } from '../../src/domain/languages';

test('every language has a catalogue', () => {
  expect(locales).toEqual(LANGUAGES);
});

const GOALS = '{n, plural, one {{who}: # goal} other {{who}: # goals}}';
const PLACE = '{n, selectordinal, one {#st} two {#nd} other {#th}}';

test.each([
  [GOALS, '{n, plural, one {# gol de {who}} other {# goles de {who}}}', []],
  [PLACE, '{n, selectordinal, other {#.º}}', []],
  ['Goal', '', ['is missing']],
  ['By {who}', 'De {quien}', ['lacks {who}', 'should not have {quien}']],
  ['By {who}', 'De {who', ['is not valid ICU']],
  ['By {who}', 'De {who}}', ['is not valid ICU']],
  [
    GOALS,
    '{n, plural, other {{who}: # goles}}',
    ['lacks the case "one" of {n}'],
  ],
  [GOALS, '{n, plural, one {{who}: gol} other {goles}}', ['lacks # for {n}']],
  [
    PLACE,
    '{n, selectordinal, two {#.ª} other {#.º}}',
    ['should not have the case "two" of {n}'],
  ],
])('%s as "%s" has the faults %j', (message, translation, faults) => {
  expect(faultsOf({ message, translation }, 'es')).toEqual(faults);
});

const strayWordsIn = (code, file = 'src/screens/Any/index.tsx') =>
  new Linter()
    .verify(code, lintConfig, file)
    .filter(({ ruleId }) => /^(lingui|rombo)\/|no-literals/.test(ruleId));

test.each([
  "const words = () => 'Start the clock';",
  '<Text>goal</Text>;',
  "<Text>{isOn ? 'on' : undefined}</Text>;",
  '<Button label="undo" />;',
  '<Row detail={`${minutes}min`} />;',
  "const ask = { title: 'sure?' };",
  "const Row = ({ label = 'more' }) => label;",
  "const TITLE = 'Match rules';",
  "const TITLE = 'Match rules' as const;",
  "const NAMES = { GK: 'Goalkeeper' };",
  "const UNIT = 'min'; <Text>{UNIT}</Text>;",
  "spokenList(name, isCaptain && 'captain');",
  "const words = () => t`${name} is ${isOn ? 'on' : ''}`;",
  'html`<h2>Goals</h2>`;',
  'html`<td>${minutes} min</td>`;',
  "html`<td>${isGuest && 'guest'}</td>`;",
  'html`<svg aria-label="chart"></svg>`;',
])('lint refuses %s', code => {
  expect(strayWordsIn(code)).not.toEqual([]);
});

test.each([
  'src/design-system/pickers/Any.tsx',
  'src/navigation/Tabs.tsx',
  'src/i18n/any.ts',
  'src/platform/any.ts',
  'App.tsx',
])('lint refuses words in %s', file => {
  expect(strayWordsIn("ask({ title: 'Share' });", file)).not.toEqual([]);
});

test.each([
  '<Button label={t`Undo`} icon="undo" tone="plain" testID="undo" />;',
  "t({ message: 'Save', context: 'by a goalkeeper' });",
  "html`<td class=\"${isOurs ? 'for' : 'against'}\">${t`Goal`}&nbsp;</td>`;",
])('lint accepts %s', code => {
  expect(strayWordsIn(`() => ${code}`)).toEqual([]);
});
